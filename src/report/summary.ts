import type { Band, OpenPoint } from '../assessment/assessment';
import type { Locale } from '../i18n/locale';
import { statusOf } from '../scan/scanRecord';
import { asEarlierScan, vinOf, type Report } from './report';

/** The little that a list needs of a report. */
export interface ReportSummary {
  id: string;
  startedAt: string;
  status: 'completed' | 'partial';
  plate: string | null;
  vin: string | null;
  make: string | null;
  model: string | null;
  year: number | null;
  score: number | null;
  band: Band;
  openPoint: OpenPoint | null;
  dashboardKm: number | null;
  isDemo: boolean;
  isRestored: boolean;
}

export type Tone = Exclude<Band, 'insufficient'> | 'neutral';

export interface Badge {
  tone: Tone;
  label: string;
}

export function summarize(report: Report): ReportSummary {
  const { id, isDemo, isRestored, scan, vehicle, assessment } = report;
  return {
    id,
    startedAt: scan.startedAt,
    status: statusOf(scan),
    plate: vehicle.plate,
    vin: vinOf(report),
    make: vehicle.make ?? scan.make,
    model: vehicle.model,
    year: vehicle.year,
    score: assessment.score,
    band: assessment.band,
    openPoint: assessment.openPoints[0] ?? null,
    dashboardKm: asEarlierScan(report)?.km ?? null,
    isDemo,
    isRestored,
  };
}

/** `consistent` is green only when nothing is left open. */
export function badgeOf({ band, openPoint }: ReportSummary, { t }: Locale): Badge {
  if (band === 'consistent' && openPoint)
    return { tone: 'neutral', label: t(`report.open.${openPoint}`) };
  return { tone: band === 'insufficient' ? 'neutral' : band, label: t(`report.band.${band}`) };
}

export function modelLine({ make, model, year }: ReportSummary): string {
  return [make, model, year].filter(Boolean).join(' ');
}

export function carName(summary: ReportSummary, { t }: Locale): string {
  return summary.plate ?? summary.vin ?? (modelLine(summary) || t('report.unnamed'));
}

export function shortMarks(summary: ReportSummary, locale: Locale): string[] {
  const { t } = locale;
  const partial = t('report.partialShort');
  return [
    ...(summary.isDemo ? [t('report.demoShort')] : []),
    ...(summary.isRestored ? [t('report.restoredShort')] : []),
    ...(summary.status === 'partial' && badgeOf(summary, locale).label !== partial
      ? [partial]
      : []),
  ];
}
