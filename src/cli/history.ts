import { existsSync } from 'node:fs';

import { z } from 'zod';

import { earlierScanSchema, type EarlierScan } from '../assessment/assessment';
import type { Locale } from '../i18n/locale';
import {
  asEarlierScan,
  MAX_EARLIER_SCANS,
  vinOf,
  type Report,
  type UnscoredReport,
} from '../report/report';
import { CliError } from './cliError';
import { readJson, writeOutput } from './files';

const historySchema = z.object({
  format: z.literal('odometer-checker-history'),
  version: z.literal(1),
  scans: z.array(earlierScanSchema.extend({ vin: z.string(), isDemo: z.boolean() })),
});

/** The terminal's memory of earlier scans, in place of the app's database. */
export class HistoryFile {
  private readonly content: z.infer<typeof historySchema>;

  constructor(
    private readonly file: string,
    private readonly locale: Locale,
  ) {
    const empty = { format: 'odometer-checker-history', version: 1, scans: [] };
    const { data } = historySchema.safeParse(existsSync(file) ? readJson(file, locale) : empty);
    if (!data) throw new CliError('bad_file', locale.t('terminal.notAHistory', { file }));
    this.content = data;
  }

  scansBefore(report: UnscoredReport): EarlierScan[] {
    return this.content.scans
      .filter(({ vin, isDemo }) => vin === vinOf(report) && isDemo === report.isDemo)
      .slice(-MAX_EARLIER_SCANS)
      .map(({ at, km, isInferred }) => ({ at, km, isInferred }));
  }

  add(report: Report): void {
    const [scan, vin] = [asEarlierScan(report), vinOf(report)];
    if (!scan || !vin) return;
    this.content.scans.push({ ...scan, vin, isDemo: report.isDemo });
    writeOutput(this.file, `${JSON.stringify(this.content, null, 1)}\n`, this.locale);
  }
}
