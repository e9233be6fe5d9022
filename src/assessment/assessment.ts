import { z } from 'zod';

import { kmSchema, vinSchema, type ModuleReading } from '../vehicles/moduleReading';
import { kindSchema, recordSchema, roleSchema } from '../vehicles/profileSchema';
import { unitSchema } from '../vehicles/units';

/** Raise it with any change to the scoring. Saved reports keep the score and version they have. */
export const RULES_VERSION = 1;

export const typedFiguresSchema = z.object({
  /** As the dashboard shows it, in `dashboardUnit`. */
  dashboard: kmSchema.nullable(),
  /** Null until the user says; taken as km. */
  dashboardUnit: unitSchema.nullable(),
  /** The user has checked a figure that differs from the cluster's. */
  dashboardConfirmed: z.boolean(),
  inspection: z.object({ km: kmSchema, date: z.iso.date() }).nullable(),
});
export type TypedFigures = z.infer<typeof typedFiguresSchema>;

export const NOTHING_TYPED: TypedFigures = {
  dashboard: null,
  dashboardUnit: null,
  dashboardConfirmed: false,
  inspection: null,
};

export const earlierScanSchema = z.object({
  at: z.iso.datetime(),
  km: z.int().positive(),
  /** Its dashboard value was typed, or it was restored from a file. */
  isInferred: z.boolean(),
});
export type EarlierScan = z.infer<typeof earlierScanSchema>;

export interface AssessmentInput {
  modules: ModuleReading[];
  /** The VIN that the car gave, and the one that the report goes by. */
  readVin: string | null;
  chosenVin: string | null;
  isPartial: boolean;
  typed: TypedFigures;
  earlierScans: EarlierScan[];
}

const witnessSchema = z.object({
  /** Null for a record from outside the car, and for a typed figure with no cluster. */
  moduleId: z.string().max(20).nullable(),
  /** Null for a record from outside the car. */
  role: roleSchema.nullable(),
  /** Its place among the module's values. */
  valueIndex: z.int().nullable(),
  record: z.enum([...recordSchema.options, 'typed', 'earlier_scan', 'inspection']),
  date: z.union([z.iso.date(), z.iso.datetime()]).nullable(),
  km: z.int(),
});
/** Where a figure came from. */
export type Witness = z.infer<typeof witnessSchema>;

const weighedValueSchema = witnessSchema.extend({
  km: z.int().nullable(),
  kind: kindSchema,
  use: z.enum([
    'scored',
    /** A counter within its allowance of the reference. */
    'agrees',
    'lower_counter',
    'at_least',
    /** A counter with no reference to be held against. */
    'shown',
    'unconfirmed',
    'unsteady',
    'no_value',
  ]),
});
export type WeighedValue = z.infer<typeof weighedValueSchema>;

const readingSchema = witnessSchema.extend({
  /** `record`: a higher floor from the cluster or from outside the car, a reading of its own. */
  stands: z.enum(['dashboard', 'module', 'record']),
  /** Scored at the reference because its counter agrees. */
  isAtReference: z.boolean(),
});
export type Reading = z.infer<typeof readingSchema>;

export const reasonSchema = z.enum(['odometer_change', 'module_replaced', 'coarse_steps']);
export type Reason = z.infer<typeof reasonSchema>;

const mileageFindingSchema = z.object({
  type: z.enum(['cluster_lower', 'single_outlier', 'spread']),
  /** The reading that stands out, and the one that it is held against. */
  subject: readingSchema,
  against: readingSchema,
  differenceKm: z.int(),
  reasons: z.array(reasonSchema),
  /** The side, if any, whose module holds another VIN. */
  replacedModuleId: z.string().max(20).nullable(),
});
export type MileageFinding = z.infer<typeof mileageFindingSchema>;

const vinFindingSchema = z.object({
  type: z.literal('different_vin'),
  moduleId: z.string().max(20),
  role: roleSchema,
  vin: vinSchema,
  reasons: z.array(reasonSchema),
});
export type VinFinding = z.infer<typeof vinFindingSchema>;
export type Finding = MileageFinding | VinFinding;

export const BANDS = ['consistent', 'minor', 'significant', 'insufficient'] as const;
export type Band = (typeof BANDS)[number];

export const openPointSchema = z.enum([
  'finding',
  'typed_differs',
  'unconfirmed_above',
  'dashboard_not_compared',
  'partial',
]);
export type OpenPoint = z.infer<typeof openPointSchema>;

export const assessmentSchema = z.object({
  rulesVersion: z.int(),
  score: z.int().min(0).max(100).nullable(),
  band: z.enum(BANDS),
  toleranceKm: z.int(),
  /** The valid readings, one per module. */
  readings: z.array(readingSchema),
  values: z.array(weighedValueSchema),
  findings: z.array(z.union([mileageFindingSchema, vinFindingSchema])),
  /** What keeps a `consistent` badge from being green, the weightiest first. */
  openPoints: z.array(openPointSchema),
  /** What the user must answer before the dashboard value is settled. */
  question: z.enum(['miles', 'check_typed']).nullable(),
});
export type Assessment = z.infer<typeof assessmentSchema>;

export function dashboardOf(readings: Reading[]): Reading | null {
  return readings.find(({ stands }) => stands === 'dashboard') ?? null;
}

/** A record from the cluster's memory is a reading of its own, and not the module's. */
export function readingOf({ readings }: Assessment, moduleId: string): Reading | undefined {
  return readings.find((reading) => reading.moduleId === moduleId && reading.stands !== 'record');
}

export function weighedValueAt(
  { values }: Assessment,
  { moduleId, valueIndex }: Pick<Witness, 'moduleId' | 'valueIndex'>,
): WeighedValue | undefined {
  return values.find((value) => value.moduleId === moduleId && value.valueIndex === valueIndex);
}
