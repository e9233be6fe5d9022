import type { Locale } from '../i18n/locale';
import type { Report } from '../report/report';
import type { ReportView } from '../report/view/reportView';

const LINE_WIDTH = 96;
const BAR_WIDTH = 16;

/** Wraps prose under its own indent. */
function paragraph(text: string, indent = ''): string {
  const lines =
    text.match(new RegExp(`\\S.{0,${LINE_WIDTH - indent.length}}(?= |$)|\\S+`, 'g')) ?? [];
  return lines.map((line) => indent + line).join('\n');
}

function table(rows: string[][], rightAligned: number[] = []): string[] {
  const widthOf = (column: number): number =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0));
  const pad = (cell: string, column: number): string =>
    rightAligned.includes(column) ? cell.padStart(widthOf(column)) : cell.padEnd(widthOf(column));
  return rows.map((row) => `  ${row.map(pad).join('  ')}`.trimEnd());
}

export function reportText(report: Report, view: ReportView, { t }: Locale): string {
  const section = (
    name: 'mileage' | 'findings' | 'history' | 'notices' | 'codes',
    lines: string[],
  ): string[] => (lines.length > 0 ? ['', t(`report.section.${name}`), ...lines] : []);
  const mileage = view.mileage.rows.map(({ label, figure, bar, note }) => [
    label,
    figure,
    bar?.difference ?? '',
    bar ? '█'.repeat(Math.max(1, Math.round(bar.share * BAR_WIDTH))) : '',
    note ?? '',
  ]);
  const mileageHead = [
    t('report.column.module'),
    t('report.column.reading'),
    t('report.column.difference'),
  ];
  const findings = view.findings.flatMap(({ sentence, evidence, reasons, question }) => [
    paragraph(sentence, '  '),
    ...[
      ...evidence,
      `${t('report.finding.reasons')}: ${reasons.join('; ')}`,
      `${t('report.finding.ask')}: ${question}`,
    ].map((line) => paragraph(line, '    ')),
  ]);
  const notices = [
    ...view.notices.map(({ kind, text }) =>
      kind === 'type_dashboard' ? `${text} ${t('terminal.addDashboard')}` : text,
    ),
    ...(report.assessment.question === 'miles'
      ? [`${t('app.detail.askMiles')} ${t('terminal.addUnit')}`]
      : []),
  ];
  const codes = view.codes.groups.flatMap(({ module, codes: own }) =>
    own.map(({ code, status, description }) => [module, code, status, description]),
  );

  return [
    [t('report.title'), view.date, ...view.marks].join(' · '),
    ...view.vehicleFacts.map(({ label, value }) => `${label}: ${value}`),
    '',
    `${t('report.score')}: ${view.score ?? '–'} · ${view.badge.label} · ${view.compared}`,
    paragraph([view.headline, view.caveat].filter(Boolean).join(' ')),
    ...section('mileage', table([mileageHead, ...mileage], [1, 2])),
    ...section('findings', findings),
    ...section(
      'history',
      table(
        view.history.map(({ date, label, figure }) => [date, label, figure]),
        [2],
      ),
    ),
    ...section(
      'notices',
      notices.map((text) => paragraph(text, '  ')),
    ),
    ...section('codes', [
      ...table(codes),
      ...view.codes.remarks.map((text) => paragraph(text, '  ')),
    ]),
    '',
    paragraph(t('report.disclaimer')),
  ].join('\n');
}
