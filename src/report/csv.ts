import Papa from 'papaparse';

import type { Locale } from '../i18n/locale';
import { fromKm, type Unit } from '../vehicles/units';
import { localDay } from './fileName';
import { reportNumber } from './report';
import { badgeOf, shortMarks, type ReportSummary } from './summary';

/** Without it Excel reads the file in the Windows code page. */
const BYTE_ORDER_MARK = '\uFEFF';

// What a spreadsheet would run as a formula, or turn into another number or a date.
const NOT_PLAIN_TEXT = /^[=+\-@\t\r]|^0\d+$|^\d{12,}$|^\d+ ?[.,/:%E-][\d .,/:%E+-]*$/i;

export interface CsvRow extends ReportSummary {
  notes: string;
}

/** Semicolons, since the comma is Turkish Excel's decimal mark. */
export function writeCsv(rows: CsvRow[], locale: Locale, unit: Unit): string {
  const { t } = locale;
  const fields = [
    t('report.fact.number'),
    t('report.fact.date'),
    t('report.fact.plate'),
    t('report.fact.vin'),
    t('report.csv.make'),
    t('report.csv.model'),
    t('report.csv.year'),
    t('report.csv.dashboard', { unit: t(`app.unit.${unit}`) }),
    t('report.csv.score'),
    t('report.csv.result'),
    t('report.csv.marks'),
    t('report.section.notes'),
  ];
  const asText = (text: string | null): string =>
    text && NOT_PLAIN_TEXT.test(text) ? `'${text}` : (text ?? '');
  const data = rows.map((row) => [
    reportNumber(row.id),
    `${localDay(row.startedAt)} ${new Date(row.startedAt).toTimeString().slice(0, 5)}`,
    ...[row.plate, row.vin, row.make, row.model].map(asText),
    row.year,
    row.dashboardKm && fromKm(row.dashboardKm, unit),
    row.score,
    badgeOf(row, locale).label,
    shortMarks(row, locale).join(', '),
    asText(row.notes),
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { delimiter: ';' })}\r\n`;
}
