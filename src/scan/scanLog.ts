import { z } from 'zod';

import { exchangeSchema, type Exchange } from '../obd/link';
import type { ScanRecord } from './scanRecord';

export const MAX_LOG_FILE_BYTES = 5_000_000;

/** One scan's dialogue with the adapter: what `--record` writes and `--replay` reads. */
export const scanLogSchema = z.object({
  format: z.literal('odometer-checker-log'),
  version: z.literal(1),
  demo: z.boolean(),
  /** What the scan went by, for a car that gave no VIN. */
  make: z.string().max(60).nullable(),
  family: z.string().max(60).nullable(),
  firmware: z.string().max(60).nullable(),
  exchanges: z.array(exchangeSchema).max(20_000),
});
export type ScanLog = z.infer<typeof scanLogSchema>;

export function writeScanLog(
  { make, family, firmware }: Pick<ScanRecord, 'make' | 'family' | 'firmware'>,
  demo: boolean,
  exchanges: Exchange[],
): string {
  const log: ScanLog = {
    format: 'odometer-checker-log',
    version: 1,
    demo,
    make,
    family,
    firmware,
    exchanges,
  };
  return `${JSON.stringify(log, null, 1)}\n`;
}
