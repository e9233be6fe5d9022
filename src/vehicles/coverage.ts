import type { Make } from './makes';
import { EVIDENCE_LEVELS, MODULE_ROLES, type Family, type ModuleRole } from './profileSchema';

export interface ModuleCoverage {
  role: ModuleRole;
  /** Best evidence first; empty where we know only its address. */
  rows: Family['rows'];
  /** Found on most of the family's cars, not only on electric or older ones. */
  isUsual: boolean;
}

export interface Coverage {
  modules: ModuleCoverage[];
  /** Whether a typed dashboard figure is what makes a comparison possible. */
  dashboard: 'read' | 'maybe' | 'type';
}

/** What a scan can expect to read on cars of these families. */
export function coverageOf(families: Family[]): Coverage {
  const allRows = families
    .flatMap((family) => family.rows)
    .sort((a, b) => EVIDENCE_LEVELS.indexOf(a.evidence) - EVIDENCE_LEVELS.indexOf(b.evidence));
  const addresses = families.flatMap((family) => family.addresses);
  const modules = MODULE_ROLES.map((role) => ({
    role,
    rows: allRows.filter((row) => row.module === role),
    isUsual: addresses.some((address) => address.module === role),
  })).filter(({ rows, isUsual }) => isUsual || rows.length > 0);

  const cluster = allRows.find((row) => row.module === 'cluster')?.evidence;
  if (!cluster || cluster === 'inferred') return { modules, dashboard: 'type' };
  return { modules, dashboard: cluster === 'family' || families.length > 1 ? 'maybe' : 'read' };
}

export function coverageOfMake(make: Make | null): Coverage {
  return coverageOf(make?.candidates.map(({ family }) => family) ?? []);
}
