import { z } from 'zod';

import type { AssessmentInput } from '../assessment/assessment';
import { moduleReadingSchema, vinSchema } from '../vehicles/moduleReading';

export const cutShortSchema = z.enum([
  'link_lost',
  'time_limit',
  'ignition_off',
  'adapter_fault',
  /** The app was closed. */
  'interrupted',
]);
export type CutShort = z.infer<typeof cutShortSchema>;

/** What the car reported in one scan. Nothing in it is ever edited. */
export const scanRecordSchema = z.object({
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime(),
  /** Null for a completed scan. */
  cutShortBy: cutShortSchema.nullable(),
  firmware: z.string().max(60).nullable(),
  protocol: z.int().min(0).max(9),
  /** False names a clone that sends only two request bytes; null means that we could not tell. */
  sendsLongRequests: z.boolean().nullable(),
  vin: vinSchema.nullable(),
  /** The make that the scan went by, and the family whose requests it sent. */
  make: z.string().max(60).nullable(),
  family: z.string().max(60).nullable(),
  modules: z.array(moduleReadingSchema).max(60),
  warningLamp: z.boolean().nullable(),
  kmSinceCodesCleared: z.int().min(0).nullable(),
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;

export function statusOf(record: ScanRecord): 'completed' | 'partial' {
  return record.cutShortBy ? 'partial' : 'completed';
}

export function assessmentInput(
  record: ScanRecord,
  known: Pick<AssessmentInput, 'typed' | 'earlierScans' | 'chosenVin'>,
): AssessmentInput {
  const isPartial = record.cutShortBy !== null;
  return { ...known, modules: record.modules, readVin: record.vin, isPartial };
}
