import { SCAN_CAP_MS } from '../../scan/session';
import { LASTING_FAULTS, PASSING_FAULTS } from '../faults';
import { randomCar, seeded } from './randomCars';
import { scanSimulated } from './scanSimulated';

/** Clones with which every reading can still be had. */
const HARMLESS_QUIRKS = [
  { echoStaysOn: true },
  { countDigit: 'no_data' },
  { countDigit: 'refused' },
  { countDigit: 'ignored' },
  { countDigit: 'counts_frames' },
  { lacks: ['ATWS', 'ATS0', 'ATTP'] },
  { lacks: ['ATCRA'] },
  { lacks: ['ATCRA$', 'ATAR'] },
];
const CRIPPLING_QUIRKS = [
  { twoByteRequests: true },
  { lacks: ['ATFC'] },
  { lacks: ['ATCRA', 'ATCF', 'ATAR', 'ATCEA'] },
  { lacks: ['ATAT'] },
];
const FAULT_DISTANCE = 20;
const ENDINGS = {
  link_gone: 'link_lost',
  ignition_off: 'ignition_off',
  adapter_mute: 'adapter_fault',
};

/** Everything that a report would show as said by the car, one line per fact. */
export function factsOf(record): string[] {
  if (!record) return [];
  const perModule = record.modules.flatMap(({ id, role, vin, values, codes }) => {
    // A unit with two ids is listed under whichever gave a mileage.
    const name = role === 'other' ? id : role;
    return [
      ...(vin ? [`${name} VIN ${vin}`] : []),
      ...values.map(({ request, km }) => `${name} ${request} ${km}`),
      ...(codes ?? []).map(({ code }) => `${name} ${code}`),
    ];
  });
  return [...(record.vin ? [`VIN ${record.vin}`] : []), ...perModule];
}

/** Scans one seeded car with a good adapter and then a faulty one, and names what went wrong. */
export async function faultTrial(seed: number) {
  const random = seeded(seed * 7 + 3);
  const { car, dashboardKm } = randomCar(seed, { lowered: random.chance(0.4) });
  const typed = { dashboard: dashboardKm };
  const clean = await scanSimulated({ car }, { typed });

  const isCrippled = random.chance(0.08);
  const quirks = isCrippled
    ? random.oneOf(CRIPPLING_QUIRKS)
    : random.chance(0.35)
      ? random.oneOf(HARMLESS_QUIRKS)
      : {};
  // Command 0 identifies the adapter, before the scan.
  const faultOf = (kinds) => ({
    kind: random.oneOf(kinds),
    atCommand: random.between(1, clean.log.length),
    where: random.next(),
  });
  // Faults that pile up on one request are a lasting fault, so passing ones keep their distance.
  const faults = Array.from({ length: random.between(1, 3) }, () => faultOf(PASSING_FAULTS))
    .sort((a, b) => a.atCommand - b.atCommand)
    .filter(
      ({ atCommand }, index, all) =>
        index === 0 || atCommand - all[index - 1].atCommand >= FAULT_DISTANCE,
    );
  const lasting = random.chance(0.15) ? faultOf(LASTING_FAULTS) : null;
  const faulty = await scanSimulated(
    { car, quirks, faults: lasting ? [...faults, lasting] : faults },
    { typed },
  );

  const [truth, shown] = [factsOf(clean.record), factsOf(faulty.record)];
  const ending = faulty.error ?? faulty.record.cutShortBy;
  const missing = truth.filter((fact) => !shown.includes(fact));
  const endsAsItShould = lasting && ending === ENDINGS[lasting.kind];
  return {
    setup: { seed, quirks, faults, lasting },
    log: faulty.log,
    ms: faulty.ms,
    wrong: shown.filter((fact) => !truth.includes(fact)),
    overran: faulty.ms > SCAN_CAP_MS,
    unrecovered: endsAsItShould || isCrippled ? [] : [...(ending ? [ending] : []), ...missing],
  };
}
