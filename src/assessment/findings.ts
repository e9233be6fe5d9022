import { dashboardOf } from './assessment';
import type { AssessmentInput, MileageFinding, Reading, Reason, VinFinding } from './assessment';

/** Up to here, a difference is more likely a matter of storage steps than of history. */
const SMALL_DIFFERENCE_KM = 1000;

const REASONS: Reason[] = ['odometer_change', 'module_replaced', 'coarse_steps'];

const reasonsLedBy = (first: Reason): Reason[] => [first, ...REASONS.filter((r) => r !== first)];

export function findDifferentVins(input: AssessmentInput): VinFinding[] {
  const { modules, readVin, chosenVin } = input;
  // A typed VIN that no module holds is more likely a slip than a car made of other cars' parts.
  const own = chosenVin && modules.some(({ vin }) => vin === chosenVin) ? chosenVin : readVin;
  return modules.flatMap(({ id, role, vin }) =>
    vin && vin !== own
      ? [
          {
            type: 'different_vin',
            moduleId: id,
            role,
            vin,
            reasons: reasonsLedBy('module_replaced'),
          },
        ]
      : [],
  );
}

/** One finding per difference. `readings` holds two or more. */
export function findDifferences(
  readings: Reading[],
  toleranceKm: number,
  differentVins: VinFinding[],
): MileageFinding[] {
  const differ = (a: Reading, b: Reading): boolean => Math.abs(a.km - b.km) > toleranceKm;
  const finding = (
    type: MileageFinding['type'],
    subject: Reading,
    against: Reading,
  ): MileageFinding => {
    const differenceKm = Math.abs(subject.km - against.km);
    const replacedModuleId =
      [subject, against].find(({ moduleId }) => differentVins.some((v) => v.moduleId === moduleId))
        ?.moduleId ?? null;
    const isDashboardLow = type === 'cluster_lower';
    let first: Reason =
      isDashboardLow || subject.stands === 'record' ? 'odometer_change' : 'module_replaced';
    if (differenceKm <= SMALL_DIFFERENCE_KM) first = 'coarse_steps';
    if (replacedModuleId) first = 'module_replaced';
    return { type, subject, against, differenceKm, reasons: reasonsLedBy(first), replacedModuleId };
  };

  // Among equals the dashboard, which comes first, ends up outermost on the high side.
  const descending = [...readings].sort((a, b) => b.km - a.km);
  const [highest, secondHighest] = descending;
  const [secondLowest, lowest] = descending.slice(-2);
  if (!highest || !secondHighest || !secondLowest || !lowest || !differ(highest, lowest)) return [];

  const dashboard = dashboardOf(readings);
  if (dashboard && differ(dashboard, highest)) {
    const below = differ(dashboard, lowest) ? [finding('spread', lowest, dashboard)] : [];
    return [finding('cluster_lower', dashboard, highest), ...below];
  }
  if (readings.length >= 3 && !differ(highest, secondLowest) && differ(secondLowest, lowest)) {
    return [finding('single_outlier', lowest, highest)];
  }
  if (readings.length >= 3 && !differ(secondHighest, lowest) && differ(highest, secondHighest)) {
    return [finding('single_outlier', highest, lowest)];
  }
  return [finding('spread', lowest, highest)];
}
