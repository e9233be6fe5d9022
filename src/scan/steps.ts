import type { ModuleReading } from '../vehicles/moduleReading';

/** The engine and gearbox come first among the modules: they need the fewest adapter settings. */
export const STEP_NAMES = [
  'ignition',
  'vin',
  'engine',
  'transmission',
  'cluster',
  'abs',
  'airbag',
  'other',
  'codes',
] as const;
export type StepName = (typeof STEP_NAMES)[number];

export type StepStatus = 'pending' | 'running' | ModuleReading['status'];
export type Steps = Record<StepName, StepStatus>;

export const PENDING_STEPS = Object.fromEntries(
  STEP_NAMES.map((name) => [name, 'pending']),
) as Steps;

export function stepOf(role: ModuleReading['role']): StepName {
  return STEP_NAMES.find((name) => name === role) ?? 'other';
}

/** The best result among the modules of one step. */
export function moduleStepStatus(step: StepName, modules: ModuleReading[]): StepStatus {
  const statuses = modules.filter(({ role }) => stepOf(role) === step).map(({ status }) => status);
  return (['ok', 'no_response'] as const).find((best) => statuses.includes(best)) ?? 'unsupported';
}

export function progressOf(steps: Steps): number {
  const weights = STEP_NAMES.map(
    (name) => ({ pending: 0, running: 0.4 })[steps[name] as string] ?? 1,
  );
  return weights.reduce((sum, weight) => sum + weight, 0) / STEP_NAMES.length;
}
