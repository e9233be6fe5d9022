import { z } from 'zod';

import { troubleCodeSchema } from '../obd/troubleCodes';
import { isVin } from '../obd/vin';
import { evidenceSchema, kindSchema, recordSchema, roleSchema } from './profileSchema';
import { MAX_PLAUSIBLE_KM } from './units';

export const kmSchema = z.int().min(1).max(MAX_PLAUSIBLE_KM);
export const vinSchema = z.string().refine(isVin);
const hex = z.string().regex(/^[0-9A-F]*$/);

/** One answer to one mileage request. */
export const mileageValueSchema = z.object({
  request: hex,
  /** The whole answer, echo included. */
  rawHex: hex,
  /** Null for a no-value marker or an implausible number. A `dashboard` unit is taken as km. */
  km: kmSchema.nullable(),
  unit: z.enum(['km', 'mi', 'dashboard']),
  kind: kindSchema,
  /** The other reading of the same bytes, where both byte orders are plausible. */
  otherOrder: z.object({ km: kmSchema, kind: kindSchema }).nullable(),
  record: recordSchema,
  evidence: evidenceSchema,
  source: z.string().max(200),
  /** It answered a standard broadcast, so it is never the dashboard's own figure. */
  isStandard: z.boolean(),
  /** `unsteady`: a second read was needed, and differed or never came. */
  reads: z.enum(['once', 'confirmed', 'unsteady']),
});
export type MileageValue = z.infer<typeof mileageValueSchema>;

/** All that one module said in one scan. */
export const moduleReadingSchema = z.object({
  /** Its reply id; for a main module with no known address, its role. */
  id: z.string().max(20),
  role: roleSchema,
  status: z.enum(['ok', 'no_response', 'unsupported']),
  /** What went wrong, where it was more than silence. */
  failure: z.enum(['garbled', 'endless', 'unreachable']).nullable(),
  values: z.array(mileageValueSchema).max(100),
  vin: vinSchema.nullable(),
  /** Null: its codes were not read. */
  codes: z.array(troubleCodeSchema).max(2000).nullable(),
  readAt: z.iso.datetime(),
});
export type ModuleReading = z.infer<typeof moduleReadingSchema>;
