import type { MileageValue } from '../vehicles/moduleReading';
import type { Kind } from '../vehicles/profileSchema';
import { toKm } from '../vehicles/units';
import type { AssessmentInput, WeighedValue } from './assessment';
import type { Dashboard } from './dashboard';

/** A figure that a module or a record puts forward, before it is weighed. */
export interface Claim extends Omit<WeighedValue, 'use'> {
  isInferred: boolean;
  isUnsteady: boolean;
  otherOrder: MileageValue['otherOrder'];
}

function outsideClaim(
  record: 'earlier_scan' | 'inspection',
  km: number,
  date: string,
  isInferred: boolean,
): Claim {
  const place = { moduleId: null, role: null, valueIndex: null };
  const reading = { km, kind: 'floor', otherOrder: null, isUnsteady: false } as const;
  return { ...place, ...reading, record, date, isInferred };
}

export function collectClaims(input: AssessmentInput, dashboard: Dashboard): Claim[] {
  const { modules, typed, earlierScans } = input;
  const fromModules = modules.flatMap(({ id, role, values }) =>
    values.map((value, valueIndex): Claim => {
      const inCluster = role === 'cluster';
      const isDashboard = inCluster && valueIndex === dashboard.value?.valueIndex;
      const kind: Kind =
        inCluster && !isDashboard && value.kind === 'odometer' ? 'floor' : value.kind;
      const unit = value.unit === 'dashboard' ? (typed.dashboardUnit ?? 'km') : 'km';
      return {
        moduleId: id,
        role,
        valueIndex,
        record: value.record,
        date: null,
        km: value.km && toKm(value.km, unit),
        kind,
        otherOrder: value.otherOrder,
        isInferred:
          value.evidence === 'inferred' || (inCluster && valueIndex === dashboard.heldIndex),
        isUnsteady: value.reads === 'unsteady',
      };
    }),
  );
  const { inspection } = typed;
  return [
    ...fromModules,
    ...earlierScans.map(({ km, at, isInferred }) =>
      outsideClaim('earlier_scan', km, at, isInferred),
    ),
    ...(inspection ? [outsideClaim('inspection', inspection.km, inspection.date, false)] : []),
  ];
}
