import { assess } from '../assessment/assess';
import { dashboardOf, type AssessmentInput, type Witness } from '../assessment/assessment';
import type { MileageValue } from '../vehicles/moduleReading';
import type { Notebook } from './notebook';

function readOnce(
  input: AssessmentInput,
  witnesses: Pick<Witness, 'moduleId' | 'valueIndex'>[],
): MileageValue[] {
  const values = witnesses.flatMap(
    ({ moduleId, valueIndex }) =>
      input.modules.find(({ id }) => id === moduleId)?.values[valueIndex ?? -1] ?? [],
  );
  return [...new Set(values)].filter(({ reads }) => reads === 'once');
}

/** Values, read only once so far, that take part in a finding. */
function causesOfFindings(input: AssessmentInput): MileageValue[] {
  const { findings, readings, toleranceKm } = assess(input);
  const parties = findings.flatMap((finding) =>
    finding.type === 'different_vin' ? [] : [finding.subject, finding.against],
  );
  const dashboardKm = dashboardOf(readings)?.km;
  const differing = readings.filter(
    ({ km }) => dashboardKm && Math.abs(km - dashboardKm) > toleranceKm,
  );
  return readOnce(input, [...parties, ...differing]);
}

/** A figure typed later, or an earlier scan, would be held against these. */
function futureWitnesses(input: AssessmentInput, isLastCall: boolean): MileageValue[] {
  const { values, readings } = assess(input);
  const inCluster = values.filter(
    ({ role, km, record }) => role === 'cluster' && km && record === 'odometer',
  );
  const isDashboardRead = (dashboardOf(readings)?.valueIndex ?? null) !== null;
  const [highest] = values
    .filter(({ use, km }) => km !== null && use !== 'unconfirmed' && use !== 'unsteady')
    .sort((a, b) => (b.km ?? 0) - (a.km ?? 0));
  return readOnce(input, [
    ...inCluster,
    ...(isLastCall && !isDashboardRead && highest ? [highest] : []),
  ]);
}

async function confirm(notebook: Notebook, value: MileageValue): Promise<void> {
  const agree = (a: MileageValue, b: MileageValue | null): b is MileageValue =>
    b !== null && Math.abs((a.km ?? 0) - (b.km ?? 0)) <= 1;
  const second = await notebook.reread(value);
  if (agree(value, second)) value.reads = 'confirmed';
  // One garbled read should not cost the reading, so a third may side with the second.
  else if (second && agree(second, await notebook.reread(value))) {
    Object.assign(value, second, { reads: 'confirmed' });
  } else value.reads = 'unsteady';
}

/** Reads again whatever would cause a finding. A value that fails may promote the next one. */
export async function confirmValues(
  notebook: Notebook,
  currentInput: () => AssessmentInput,
  isLastCall: boolean,
): Promise<void> {
  for (;;) {
    const input = currentInput();
    const [value] = [...futureWitnesses(input, isLastCall), ...causesOfFindings(input)];
    if (!value) return;
    await confirm(notebook, value);
  }
}

/** For a scan cut short: a value that there was no time to read again must not cause a finding. */
export function withholdUnconfirmed(input: AssessmentInput): void {
  for (let causes = causesOfFindings(input); causes.length; causes = causesOfFindings(input)) {
    for (const value of causes) value.reads = 'unsteady';
  }
}
