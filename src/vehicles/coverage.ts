import type { Make } from './makes';
import { EVIDENCE_LEVELS, MODULE_ROLES } from './profileSchema';
import type { Evidence, Family, Kind, ModuleRole } from './profileSchema';

export interface ModuleCoverage {
  role: ModuleRole;
  /** The best row for this module; null where we know only its address. */
  best: { kind: Kind; evidence: Evidence } | null;
  /** Found on most of the family's cars, not only on electric or older ones. */
  isUsual: boolean;
}

export interface Coverage {
  modules: ModuleCoverage[];
  /** Whether a typed dashboard figure is what makes a comparison possible. */
  dashboard: 'read' | 'maybe' | 'type';
}

const rank = (evidence: Evidence): number => EVIDENCE_LEVELS.indexOf(evidence);

/** What a scan can expect to read on cars of these families. */
export function coverageOf(families: Family[]): Coverage {
  const rows = families.flatMap((family) => family.rows);
  const addresses = families.flatMap((family) => family.addresses);
  const modules = MODULE_ROLES.flatMap((role) => {
    const [best] = rows
      .filter((row) => row.module === role)
      .sort(
        (a, b) =>
          Number(b.kind === 'odometer') - Number(a.kind === 'odometer') ||
          rank(a.evidence) - rank(b.evidence),
      );
    const isUsual = addresses.some((address) => address.module === role);
    if (!best && !isUsual) return [];
    return [{ role, isUsual, best: best ? { kind: best.kind, evidence: best.evidence } : null }];
  });

  const cluster = modules.find(({ role }) => role === 'cluster')?.best?.evidence;
  if (!cluster || cluster === 'inferred') return { modules, dashboard: 'type' };
  return { modules, dashboard: cluster === 'family' || families.length > 1 ? 'maybe' : 'read' };
}

export function coverageOfMake(make: Make | null): Coverage {
  return coverageOf(make?.candidates.map(({ family }) => family) ?? []);
}
