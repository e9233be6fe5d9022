import { z } from 'zod';

import { isReadRequest, isSteeringModule } from '../obd/safety';

export const MODULE_ROLES = [
  'cluster',
  'engine',
  'transmission',
  'abs',
  'airbag',
  'body',
  'gateway',
  'battery',
  'drive',
  'other',
] as const;
export const roleSchema = z.enum(MODULE_ROLES);
export type ModuleRole = z.infer<typeof roleSchema>;

/** The modules that every report lists, read or not. */
export const MAIN_ROLES = ['cluster', 'engine', 'transmission', 'abs', 'airbag'] as const;

export const kindSchema = z.enum(['odometer', 'counter', 'floor']);
export type Kind = z.infer<typeof kindSchema>;

/** From most to least trusted. */
export const EVIDENCE_LEVELS = ['logged', 'reported', 'family', 'inferred'] as const;
export const evidenceSchema = z.enum(EVIDENCE_LEVELS);

/** What a value is a record of, where its kind alone does not say. */
export const recordSchema = z.enum([
  ...kindSchema.options,
  'since_codes_cleared',
  'lifetime_distance',
  'tyre_pressure_event',
  'brake_drying',
  'last_programming',
  'last_oil_change',
  'fault_stamp',
]);

const hex = z.string().regex(/^([0-9A-F]{2})+$/);
const canId = z.string().regex(/^([0-7][0-9A-F]{2}|[01][0-9A-F]{7})$/);

const addressShape = {
  module: roleSchema,
  requestHeader: canId,
  replyId: canId,
  extendedAddress: hex.length(2).optional(),
};

const DECODE_RULES = {
  uint24_km: { bytes: 3, scale: 1 },
  uint32_km: { bytes: 4, scale: 1 },
  uint32_0_1km: { bytes: 4, scale: 0.1 },
  bcd_km: { bytes: 3, scale: 1 },
  /** Any other whole number; the row gives `bytes` and `scale`. */
  uint: { bytes: 0, scale: 1 },
} as const;

const layoutSchema = z.strictObject({
  requestHex: hex.refine(isReadRequest, 'Only read services may be listed'),
  /** Payload bytes after the echoed service and identifier. */
  length: z.int().positive(),
  orLonger: z.boolean().default(false),
  offset: z.int().min(0).default(0),
  decode: z.enum(Object.keys(DECODE_RULES) as (keyof typeof DECODE_RULES)[]),
  bytes: z.int().min(1).max(4).optional(),
  scale: z.number().positive().optional(),
  byteOrder: z.enum(['big', 'little']).default('big'),
  /** Values that stand in a row; the highest counts. */
  repeat: z.int().positive().default(1),
  unitMiles: z.boolean().default(false),
  /** `dashboard`: whichever the dashboard shows. `flag`: byte 0 is 01 for km, 02 for miles. */
  unitFrom: z.enum(['dashboard', 'flag']).optional(),
  noValue: z.array(hex).default([]),
  kind: kindSchema,
  record: recordSchema.optional(),
  evidence: evidenceSchema,
  source: z.string().min(1),
});

function withDecodeRule<Row extends z.infer<typeof layoutSchema>>(
  row: Row,
): Row & { bytes: number; scale: number } {
  const rule = DECODE_RULES[row.decode];
  return { ...row, bytes: row.bytes ?? rule.bytes, scale: row.scale ?? rule.scale };
}

const fitsPayload = (row: Layout): boolean =>
  row.bytes > 0 && row.offset + row.bytes * row.repeat <= row.length;
const FITS = 'The value needs a size, and must lie inside the payload';
const NOT_STEERING = 'Nothing may be sent to a steering module';

export type Layout = z.infer<typeof layoutSchema> & { bytes: number; scale: number };

export const familySchema = z.strictObject({
  key: z.string(),
  makes: z.array(
    z.strictObject({
      name: z.string(),
      aliases: z.array(z.string()).default([]),
      /** `?` stands for any character. */
      vinPrefixes: z.array(z.string().regex(/^[A-Z0-9?]{2,8}$/)),
      /** For a make that belongs to this family only on one kind of bus. */
      bus: z.enum(['can11', 'can29']).optional(),
    }),
  ),
  addresses: z.array(
    z.strictObject(addressShape).refine((at) => !isSteeringModule(at), NOT_STEERING),
  ),
  addressSource: z.string().optional(),
  /** Where the km stands in the records stored with a fault, counted from the status byte. */
  faultStamps: z
    .strictObject({
      offset: z.int(),
      noValue: z.array(hex),
      evidence: evidenceSchema,
      source: z.string(),
    })
    .optional(),
  rows: z.array(
    layoutSchema
      .extend(addressShape)
      .transform(withDecodeRule)
      .refine(fitsPayload, FITS)
      .refine((row) => !isSteeringModule(row), NOT_STEERING),
  ),
});
export type Family = z.infer<typeof familySchema>;

export const profileFileSchema = z.strictObject({
  /** Broadcast to every car. */
  standardRows: z.array(layoutSchema.transform(withDecodeRule).refine(fitsPayload, FITS)),
  families: z.array(familySchema),
});

export function mainRoleOf(role: ModuleRole | null): (typeof MAIN_ROLES)[number] | 'other' {
  return MAIN_ROLES.find((main) => main === role) ?? 'other';
}
