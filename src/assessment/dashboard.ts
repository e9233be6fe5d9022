import type { MileageValue, ModuleReading } from '../vehicles/moduleReading';
import { toKm } from '../vehicles/units';
import { TOLERANCE_KM, toleranceKm } from './allowances';
import type { Assessment, TypedFigures, Witness } from './assessment';

const MILES_MATCH = 0.01;

export interface Dashboard {
  value: Witness | null;
  /** The cluster's row that waits for the answer to the miles question. */
  heldIndex: number | null;
  showsMiles: boolean;
  question: Assessment['question'];
  /** A typed figure differs from the cluster's, and is not the dashboard value. */
  typedDiffers: boolean;
}

const isTrusted = (value: MileageValue): value is MileageValue & { km: number } =>
  value.km !== null && value.evidence !== 'inferred' && value.reads !== 'unsteady';

const matchesAsMiles = (figure: number, km: number): boolean =>
  Math.abs(figure - km) > TOLERANCE_KM && Math.abs(toKm(figure, 'mi') - km) <= km * MILES_MATCH;

function looksLikeMiles(figure: number, others: ModuleReading[]): boolean {
  const witnesses = others
    .flatMap(({ values }) => values)
    .filter(isTrusted)
    .filter(({ kind }) => kind !== 'floor');
  const agreesAsKm = witnesses.some(
    ({ km, kind }) => kind === 'odometer' && Math.abs(km - figure) <= TOLERANCE_KM,
  );
  return !agreesAsKm && witnesses.some(({ km }) => matchesAsMiles(figure, km));
}

/** The cluster's first valid row that is not inferred, else the typed figure. */
export function findDashboard(modules: ModuleReading[], typed: TypedFigures): Dashboard {
  const cluster = modules.find(({ role }) => role === 'cluster');
  const row = cluster?.values
    .filter(isTrusted)
    .find(({ kind, isStandard }) => kind === 'odometer' && !isStandard);
  const rowIndex = row && cluster ? cluster.values.indexOf(row) : null;
  const unit = typed.dashboardUnit ?? (row?.unit === 'mi' ? 'mi' : 'km');
  const result: Dashboard = {
    value: null,
    heldIndex: null,
    showsMiles: unit === 'mi' || row?.unit === 'mi',
    question: null,
    typedDiffers: false,
  };

  const unitlessFigure = row ? (row.unit === 'dashboard' ? row.km : null) : typed.dashboard;
  const others = modules.filter((module) => module !== cluster);
  if (!typed.dashboardUnit && unitlessFigure && looksLikeMiles(unitlessFigure, others)) {
    // Scoring it as km until the user answers would cast doubt on an honest car.
    return { ...result, heldIndex: rowIndex, question: 'miles' };
  }

  const origin = { moduleId: cluster?.id ?? null, role: 'cluster', date: null } as const;
  const typedValue: Witness | null = typed.dashboard
    ? { ...origin, valueIndex: null, record: 'typed', km: toKm(typed.dashboard, unit) }
    : null;
  if (!row) return { ...result, value: typedValue };

  const km = row.unit === 'dashboard' ? toKm(row.km, unit) : row.km;
  result.value = { ...origin, valueIndex: rowIndex, record: row.record, km };
  if (!typedValue || Math.abs(typedValue.km - km) <= toleranceKm(km, result.showsMiles)) {
    return result;
  }
  if (!typed.dashboardUnit && unit === 'km' && matchesAsMiles(typedValue.km, km)) {
    return { ...result, question: 'miles', typedDiffers: true };
  }
  if (!typed.dashboardConfirmed) return { ...result, question: 'check_typed', typedDiffers: true };
  return typedValue.km < km ? { ...result, value: typedValue } : { ...result, typedDiffers: true };
}
