import { counterAllowanceKm } from './allowances';
import type { Reading, WeighedValue, Witness } from './assessment';
import type { Claim } from './claims';

interface Scale {
  dashboard: Witness | null;
  referenceKm: number | null;
  toleranceKm: number;
}

function allowanceKm(kind: Claim['kind'], aroundKm: number, scale: Scale): number {
  return kind === 'counter' ? counterAllowanceKm(aroundKm) : scale.toleranceKm;
}

/** Where both byte orders are plausible, the one near the reference; with none, no value. */
function settleByteOrder(claim: Claim, scale: Scale): Claim {
  const { referenceKm } = scale;
  if (!claim.otherOrder || claim.km === null) return claim;
  if (referenceKm === null) return { ...claim, km: null };
  const near = [{ km: claim.km, kind: claim.kind }, claim.otherOrder].filter(
    ({ km }) => Math.abs(km - referenceKm) <= counterAllowanceKm(referenceKm),
  );
  // If chance puts both near, the one that agrees on its own terms is the likelier.
  const chosen =
    near.find(
      ({ km, kind }) => Math.abs(km - referenceKm) <= allowanceKm(kind, referenceKm, scale),
    ) ?? near[0];
  if (!chosen) return { ...claim, km: null };
  return { ...claim, ...chosen, record: chosen.kind };
}

function useOf({ km, kind, isUnsteady }: Claim, scale: Scale): WeighedValue['use'] {
  const { referenceKm } = scale;
  if (km === null) return 'no_value';
  if (isUnsteady) return 'unsteady';
  if (kind === 'odometer') return 'scored';
  if (referenceKm === null) return kind === 'floor' ? 'at_least' : 'shown';
  const allowance = allowanceKm(kind, referenceKm, scale);
  if (km > referenceKm + allowance) return 'scored';
  if (kind === 'floor') return 'at_least';
  return km >= referenceKm - allowance ? 'agrees' : 'lower_counter';
}

function toValue(claim: Claim, use: WeighedValue['use']): WeighedValue {
  const { moduleId, role, valueIndex, record, date, km, kind } = claim;
  return { moduleId, role, valueIndex, record, date, km, kind, use };
}

function toReadings(values: WeighedValue[], scale: Scale): Reading[] {
  const { dashboard, referenceKm } = scale;
  const readings = new Map<string, Reading>();
  const isDashboard = (value: WeighedValue): boolean =>
    value.role === 'cluster' && value.valueIndex === dashboard?.valueIndex;
  const put = (value: WeighedValue, km: number, isAtReference: boolean): void => {
    const { moduleId, role, valueIndex, record, date } = value;
    const stands = role === null || role === 'cluster' ? 'record' : 'module';
    const key = moduleId ?? record;
    const held = readings.get(key);
    if (held && (isAtReference || held.km >= km)) return;
    readings.set(key, { moduleId, role, valueIndex, record, date, km, stands, isAtReference });
  };

  for (const value of values) {
    if (value.use === 'scored' && value.km && !isDashboard(value)) put(value, value.km, false);
  }
  // An agreeing counter speaks only for a module that has nothing better.
  for (const value of values) {
    if (value.use === 'agrees' && referenceKm && value.role !== 'cluster') {
      put(value, referenceKm, true);
    }
  }
  const first: Reading[] = dashboard
    ? [{ ...dashboard, stands: 'dashboard', isAtReference: false }]
    : [];
  return [...first, ...readings.values()];
}

function highestOdometerKm(claims: Claim[]): number | null {
  const odometers = claims.filter(
    (claim) =>
      claim.kind === 'odometer' && !claim.isInferred && !claim.isUnsteady && !claim.otherOrder,
  );
  return Math.max(0, ...odometers.map(({ km }) => km ?? 0)) || null;
}

/** Decides what each figure is worth, and from that each module's one reading. */
export function weigh(
  rawClaims: Claim[],
  dashboard: Witness | null,
  toleranceKm: number,
): { values: WeighedValue[]; readings: Reading[] } {
  const referenceKm = dashboard?.km ?? highestOdometerKm(rawClaims);
  const scale: Scale = { dashboard, referenceKm, toleranceKm };
  const claims = rawClaims.map((claim) => settleByteOrder(claim, scale));

  // Two guesses do not vouch for each other, so only trusted readings confirm an inferred value.
  const trusted = toReadings(
    claims.filter(({ isInferred }) => !isInferred).map((each) => toValue(each, useOf(each, scale))),
    scale,
  );
  const isConfirmed = ({ km, kind, moduleId }: Claim): boolean =>
    trusted.some(
      (reading) =>
        (moduleId === null || reading.moduleId !== moduleId) &&
        Math.abs(reading.km - (km ?? 0)) <= allowanceKm(kind, reading.km, scale),
    );

  const values = claims.map((claim) => {
    const use = useOf(claim, scale);
    const isGuess = claim.isInferred && use !== 'no_value' && use !== 'unsteady';
    return toValue(claim, isGuess && !isConfirmed(claim) ? 'unconfirmed' : use);
  });
  return { values, readings: toReadings(values, scale) };
}
