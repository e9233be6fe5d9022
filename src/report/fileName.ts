import type { Locale } from '../i18n/locale';
import { foldText } from '../vehicles/foldText';
import { reportNumber } from './report';
import type { ReportSummary } from './summary';

/** The calendar day on this device, as 2027-01-06. */
export function localDay(iso: string): string {
  const date = new Date(iso);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function pdfFileName(summary: ReportSummary, { t }: Locale): string {
  const plate = foldText(summary.plate ?? '')
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, 20);
  const car = plate || (summary.vin ?? reportNumber(summary.id));
  const parts = [summary.isDemo && 'DEMO', t('report.fileName'), car, localDay(summary.startedAt)];
  return `${parts.filter(Boolean).join('_')}.pdf`;
}

/** Without the plate or VIN, since the log is meant for strangers. */
export function logFileName({ isDemo, startedAt }: ReportSummary): string {
  return `${isDemo ? 'DEMO_' : ''}scan-log_${localDay(startedAt)}.json`;
}
