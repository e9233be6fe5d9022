import { z } from 'zod';

import { fieldSchema, reportSchema } from '../report/report';
import { scanLogSchema } from '../scan/scanLog';

// A backup is gzipped JSON Lines: a header, then one report a line. Lines let it be written and
// read a piece at a time, and gzip's checksum shows any damage.

export const BACKUP_FORMAT = 'odometer-checker-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 200_000_000;
export const MAX_BACKUP_REPORTS = 200_000;
export const MAX_LINE_CHARS = 5_000_000;

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  reports: z.int().min(0),
  letterhead: z.object({
    displayName: fieldSchema,
    businessName: fieldSchema,
    phone: fieldSchema,
    logo: z
      .string()
      .regex(/^data:image\/png;base64,[A-Za-z0-9+/=]+$/)
      .nullable(),
  }),
});

export const lineSchema = z.object({ report: reportSchema, log: scanLogSchema.shape.exchanges });

export class BackupRefused extends Error {
  constructor(readonly reason: 'too_large' | 'foreign' | 'newer' | 'damaged') {
    super(reason);
  }
}
