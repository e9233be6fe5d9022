import { dashboardOf } from '../../assessment/assessment';
import type { Report } from '../report';
import type { Wording } from './wording';

const MAX_POINTS = 8;
/** The share of the width that follows the calendar; the rest keeps points of one day apart. */
const CALENDAR_SHARE = 0.6;

export interface HistoryPoint {
  date: string;
  label: string;
  figure: string;
  /** From 0 to 1, rightward and upward. */
  x: number;
  y: number;
  /** Lower than a point before it. */
  isDrop: boolean;
}

/** Mileage over time, oldest first. Empty with fewer than two points. */
export function historyPoints({ scan, assessment }: Report, words: Wording): HistoryPoint[] {
  const outside = assessment.values.flatMap((value) =>
    value.role === null && value.date && value.km
      ? [{ at: value.date, km: value.km, label: words.sourceName(value) }]
      : [],
  );
  const highestKm = Math.max(...outside.map(({ km }) => km));
  const dashboard = dashboardOf(assessment.readings);
  const now = dashboard
    ? [{ at: scan.startedAt, km: dashboard.km, label: words.t('report.history.now') }]
    : [];
  const all = [...outside.sort((a, b) => a.at.localeCompare(b.at)), ...now];
  const highest = all.findIndex(({ km }) => km === highestKm);
  const points = all.filter((_, index) => index === highest || index >= all.length - MAX_POINTS);
  if (points.length < 2) return [];

  const times = points.map(({ at }) => Date.parse(at));
  const [first, last] = [Math.min(...times), Math.max(...times)];
  const topKm = Math.max(...points.map(({ km }) => km));
  return points.map(({ at, km, label }, index) => {
    const byOrder = index / (points.length - 1);
    const byCalendar = last > first ? (Date.parse(at) - first) / (last - first) : byOrder;
    return {
      date: words.locale.date(at),
      label,
      figure: words.distance(km),
      x: byCalendar * CALENDAR_SHARE + byOrder * (1 - CALENDAR_SHARE),
      y: km / topKm,
      isDrop: points.slice(0, index).some((earlier) => earlier.km - km > assessment.toleranceKm),
    };
  });
}
