import { answerPrefix } from '../../obd/answers';
import { PROTOCOL } from '../../obd/target';
import { decodeMileage } from '../../vehicles/decode';
import { families, groupByRequest, modulesOf, standardRows } from '../../vehicles/profiles';
import { buildCar } from '../buildCar';
import { encodeMileage } from '../encode';

/** A linear congruential generator: the same seed gives the same car on every machine. */
export function seeded(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  return {
    next,
    between,
    chance: (odds) => next() < odds,
    oneOf: (items) => items[between(0, items.length - 1)],
  };
}

const CODES = ['P0133', 'P0171', 'P0299', 'P0401', 'P2002', 'P226D', 'C0031', 'B0020', 'U0121'];

function honestValue(random, row, trueKm) {
  if (random.chance(0.08)) return null;
  if (random.chance(0.08)) return 'no_value';
  if (row.kind === 'odometer') return trueKm - random.between(0, 60);
  if (row.kind === 'floor' || random.chance(0.3)) return random.between(1, trueKm);
  return Math.round(trueKm * (0.96 + random.next() * 0.08));
}

/**
 * A car of any family, with no-value markers, coarse steps, drifting and reset counters and silent
 * modules. With `lowered`, the same car with its dashboard, and some copies, set back by 10 to 70%.
 */
export function randomCar(seed: number, { lowered = false } = {}) {
  const random = seeded(seed);
  const family = families[seed % families.length];
  const make = random.oneOf(family.makes.filter(({ vinPrefixes }) => vinPrefixes.length));
  const isWide = make.bus
    ? make.bus === 'can29'
    : random.chance(['fiat', 'honda'].includes(family.key) ? 1 : 0.15);
  const vin =
    random.oneOf(make.vinPrefixes).replace('?', 'R').padEnd(7, 'Z') +
    `DEM0${random.between(100_000, 999_999)}`;
  const trueKm = random.between(8_000, 450_000);
  const loweredKm = Math.floor(trueKm * (0.3 + random.next() * 0.6));
  const known = modulesOf(family);
  const roles = [...new Set(['engine', ...known.map(({ role }) => role)])];
  const slowRole = random.oneOf(roles);
  const modules = {};
  const witnesses = [];

  for (const role of roles) {
    const own = random.oneOf(known.filter((module) => module.role === role));
    if (role !== 'engine' && random.chance(own.isUsual ? 0.2 : 0.6)) continue;
    const variant = random.between(0, 1);
    const requests = [
      ...(own?.requests ?? []),
      ...(role === 'engine' ? groupByRequest(standardRows) : []),
    ];
    const values = {};
    for (const [request, variants] of requests) {
      const row = variants[variant] ?? variants[0];
      const isRewritten = random.chance(0.5) || role === 'cluster';
      let km = honestValue(random, row, trueKm);
      if (typeof km === 'number' && lowered && isRewritten && row.kind === 'odometer')
        km = loweredKm;
      values[request] = km;
      const held =
        km === null
          ? null
          : decodeMileage(variants, encodeMileage(row, km).slice(answerPrefix(request).length));
      if (held?.km && !held.otherOrder && row.evidence !== 'inferred')
        witnesses.push({ km: held.km, kind: row.kind });
    }
    const codes = CODES.filter(() => random.chance(0.06)).map((code) => ({
      code,
      status: random.oneOf(
        role === 'engine' ? ['active', 'pending', 'permanent'] : ['active', 'stored'],
      ),
      stampKm: random.chance(0.2) ? 'no_value' : random.between(1, trueKm),
    }));
    const isObd =
      role === 'engine' ||
      (role === 'transmission' &&
        own.isUsual &&
        !own.address.extendedAddress &&
        own.address.replyId.length === (isWide ? 8 : 3));
    modules[role] = {
      values,
      variant,
      codes,
      isObd,
      isSlow: role === slowRole,
      replyId: own?.address.replyId,
      waitsOn: random.chance(0.2) ? Object.keys(values).slice(0, 1) : [],
    };
  }
  const car = buildCar({
    vin,
    family,
    protocol: isWide ? PROTOCOL.can29 : PROTOCOL.can11,
    modules,
  });
  return { car, family: family.key, dashboardKm: lowered ? loweredKm : trueKm, witnesses };
}
