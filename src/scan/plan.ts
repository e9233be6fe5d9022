import type { Permit } from '../obd/safety';
import { passesDefaultFilter } from '../obd/target';
import { modulesOf, standardRows, type KnownModule } from '../vehicles/profiles';
import type { Family } from '../vehicles/profileSchema';
import { STEP_NAMES, stepOf, type StepName } from './steps';

export interface Plan {
  /** In the order that needs the fewest changes of adapter settings. */
  modules: (KnownModule & { step: StepName })[];
  permit: Permit;
}

export function planFor(family: Family | null): Plan {
  const modules = (family ? modulesOf(family) : [])
    .map((module) => ({
      ...module,
      step: module.isUsual ? stepOf(module.role) : ('other' as const),
    }))
    .sort(
      (a, b) =>
        STEP_NAMES.indexOf(a.step) - STEP_NAMES.indexOf(b.step) ||
        Number(passesDefaultFilter(a.address)) - Number(passesDefaultFilter(b.address)) ||
        a.address.requestHeader.length - b.address.requestHeader.length,
    );
  const requests: Permit['requests'] = [
    ...standardRows.map((row) => ({ target: 'broadcast' as const, request: row.requestHex })),
    ...modules.flatMap(({ address, requests: own }) =>
      [...own.keys()].map((request) => ({ target: address, request })),
    ),
  ];
  const faultRecords = family?.faultStamps !== undefined;
  return {
    modules,
    permit: { requests, modules: modules.map(({ address }) => address), faultRecords },
  };
}
