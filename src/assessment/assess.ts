import { counterAllowanceKm, toleranceKm } from './allowances';
import { openPointSchema, RULES_VERSION } from './assessment';
import type { Assessment, AssessmentInput, OpenPoint, WeighedValue } from './assessment';
import { collectClaims } from './claims';
import { findDashboard } from './dashboard';
import { findDifferences, findDifferentVins } from './findings';
import { bandOf, scoreOf } from './score';
import { weigh } from './weigh';

export function isUnconfirmedAbove(
  { km, kind, use }: WeighedValue,
  dashboardKm: number,
  tolerance: number,
): boolean {
  if (km === null || (use !== 'unconfirmed' && use !== 'unsteady')) return false;
  return km > dashboardKm + (kind === 'counter' ? counterAllowanceKm(dashboardKm) : tolerance);
}

export function assess(input: AssessmentInput): Assessment {
  const dashboard = findDashboard(input.modules, input.typed);
  const shown = dashboard.value;
  const tolerance = toleranceKm(shown?.km ?? 0, dashboard.showsMiles);
  const { values, readings } = weigh(collectClaims(input, dashboard), shown, tolerance);

  const score = scoreOf(readings, tolerance);
  const differentVins = findDifferentVins(input);
  const findings = [...findDifferences(readings, tolerance, differentVins), ...differentVins];
  const isOpen: Record<OpenPoint, boolean> = {
    finding: findings.length > 0,
    typed_differs: dashboard.typedDiffers,
    unconfirmed_above: !!shown && values.some((v) => isUnconfirmedAbove(v, shown.km, tolerance)),
    dashboard_not_compared: !shown || score === null,
    partial: input.isPartial,
  };

  return {
    rulesVersion: RULES_VERSION,
    score,
    band: bandOf(score),
    toleranceKm: tolerance,
    readings,
    values,
    findings,
    openPoints: openPointSchema.options.filter((point) => isOpen[point]),
    question: dashboard.question,
  };
}
