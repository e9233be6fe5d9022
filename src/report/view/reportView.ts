import type { Locale } from '../../i18n/locale';
import type { Unit } from '../../vehicles/units';
import { reportNumber, vinsDiffer, type Report } from '../report';
import { badgeOf, carName, modelLine, summarize, type Badge } from '../summary';
import { appendixOf, type Appendix, type Fact } from './appendix';
import { codeList, type CodeList } from './codeList';
import { findingText, type FindingText } from './findingTexts';
import { historyPoints, type HistoryPoint } from './history';
import { mileageTable, type MileageTable } from './mileageRows';
import { noticesOf, type Notice } from './notices';
import { Wording } from './wording';

/** A report in words and shares: the one thing that the screen, the PDF and the terminal draw. */
export interface ReportView {
  number: string;
  date: string;
  carName: string;
  modelLine: string;
  vehicleFacts: Fact[];
  /** Demo, restored, partial. Shown wherever the report is. */
  marks: string[];
  score: number | null;
  badge: Badge;
  headline: string;
  compared: string;
  caveat: string | null;
  mileage: MileageTable;
  findings: FindingText[];
  notices: Notice[];
  history: HistoryPoint[];
  codes: CodeList;
  notes: string;
  appendix: Appendix;
}

function vehicleFacts(report: Report, { t }: Locale): Fact[] {
  const summary = summarize(report);
  const isTypedChosen = summary.vin !== report.scan.vin;
  const otherVin = isTypedChosen
    ? { label: t('report.fact.readVin'), value: report.scan.vin }
    : { label: t('report.fact.typedVin'), value: report.vehicle.typedVin };
  return [
    { label: t('report.fact.plate'), value: summary.plate },
    { label: t('report.fact.vehicle'), value: modelLine(summary) },
    { label: t(isTypedChosen ? 'report.fact.typedVin' : 'report.fact.vin'), value: summary.vin },
    ...(vinsDiffer(report) ? [otherVin] : []),
  ].filter((fact): fact is Fact => Boolean(fact.value));
}

function comparedText({ assessment: { readings } }: Report, { t }: Locale): string {
  const records = readings.filter(({ stands }) => stands === 'record').length;
  const counts = { modules: readings.length - records, records };
  if (readings.length < 2) return t('report.comparedFew', counts);
  return t(records > 0 ? 'report.comparedWithRecords' : 'report.compared', counts);
}

function headlineOf({ assessment }: Report, findings: FindingText[], { t }: Locale): string {
  if (findings[0] && assessment.findings[0]?.type !== 'different_vin') return findings[0].sentence;
  if (assessment.question === 'miles' && !assessment.openPoints.includes('typed_differs')) {
    return t('report.headline.miles');
  }
  const verdict = t(
    assessment.score === null ? 'report.headline.insufficient' : 'report.headline.same',
  );
  return [verdict, findings[0]?.sentence].filter(Boolean).join(' ');
}

export function viewOf(report: Report, locale: Locale, unit: Unit): ReportView {
  const { t } = locale;
  const { scan, assessment } = report;
  const words = new Wording(locale, unit, scan.modules);
  const summary = summarize(report);
  const findings = assessment.findings.map((finding) => findingText(finding, words));
  const marks = [
    report.isDemo && t('report.demo'),
    report.isRestored && t('report.restored'),
    summary.status === 'partial' && t('report.partialShort'),
  ];
  return {
    number: reportNumber(report.id),
    date: locale.dateTime(scan.startedAt),
    carName: carName(summary, locale),
    modelLine: modelLine(summary),
    vehicleFacts: vehicleFacts(report, locale),
    marks: marks.filter((mark) => mark !== false),
    score: assessment.score,
    badge: badgeOf(summary, locale),
    headline: headlineOf(report, findings, locale),
    compared: comparedText(report, locale),
    caveat: assessment.band === 'consistent' ? t('report.noProof') : null,
    mileage: mileageTable(report, words),
    findings,
    notices: noticesOf(report, words),
    history: historyPoints(report, words),
    codes: codeList(scan, words),
    notes: report.notes,
    appendix: appendixOf(report, words),
  };
}
