import {
  dashboardOf,
  readingOf,
  weighedValueAt,
  type Reading,
  type WeighedValue,
} from '../../assessment/assessment';
import type { ModuleReading } from '../../vehicles/moduleReading';
import type { Report } from '../report';
import { adapterShortfall } from './notices';
import type { Wording } from './wording';

export interface MileageRow {
  key: string;
  label: string;
  /** The reading, or why there is none. */
  figure: string;
  note: string | null;
  isDashboard: boolean;
  /** Only a row that was compared has these. */
  bar: { share: number; difference: string; differenceInWords: string; standsOut: boolean } | null;
}

export interface MileageTable {
  rows: MileageRow[];
  /** Where the dashboard value lies on the bars' common scale, from 0 to 1. */
  dashboardShare: number | null;
}

const SHOWN_FIRST: WeighedValue['use'][] = [
  'unconfirmed',
  'unsteady',
  'at_least',
  'shown',
  'lower_counter',
  'agrees',
];

function unscored(
  module: ModuleReading,
  values: WeighedValue[],
  isClone: boolean,
  words: Wording,
): Pick<MileageRow, 'figure' | 'note'> {
  const { t } = words;
  const [best] = values
    .filter(({ use }) => SHOWN_FIRST.includes(use))
    .sort(
      (a, b) =>
        SHOWN_FIRST.indexOf(a.use) - SHOWN_FIRST.indexOf(b.use) || (b.km ?? 0) - (a.km ?? 0),
    );
  if (best?.km) {
    const distance = words.distance(best.km);
    if (best.use === 'at_least')
      return { figure: t('report.row.atLeast', { distance }), note: words.record(best) };
    const isDoubted = best.use === 'unconfirmed' || best.use === 'unsteady';
    return isDoubted
      ? { figure: distance, note: words.locale.sentence(t(`report.use.${best.use}`)) }
      : { figure: t('report.row.notCompared'), note: `${words.record(best)}: ${distance}` };
  }
  if (module.status === 'ok') return { figure: t('report.row.noValue'), note: null };
  const isAdapterAtFault = module.failure === 'unreachable' || isClone;
  const cause = isAdapterAtFault ? 'unreachable' : module.status;
  return { figure: t('report.row.notRead'), note: t(`report.row.${cause}`) };
}

export function mileageTable({ scan, assessment }: Report, words: Wording): MileageTable {
  const { readings, values, findings, toleranceKm } = assessment;
  const highestKm = Math.max(0, ...readings.map(({ km }) => km));
  const dashboard = dashboardOf(readings);
  const keyOf = (reading: Reading): string =>
    `${reading.stands}:${reading.moduleId ?? reading.record}`;
  const standsOut = (reading: Reading): boolean =>
    findings.some((finding) => {
      if (finding.type === 'different_vin') return false;
      if (finding.type === 'cluster_lower') return reading.km - finding.subject.km > toleranceKm;
      return keyOf(finding.subject) === keyOf(reading);
    });

  const noteOf = (reading: Reading): string | null => {
    if (!reading.isAtReference) return reading.record === 'odometer' ? null : words.record(reading);
    const own = weighedValueAt(assessment, reading);
    return words.t('report.row.counterAgrees', { distance: words.distance(own?.km ?? reading.km) });
  };
  const isTied = readings.filter(({ km }) => km === highestKm).length > 1;
  const highest = readings.length > 1 && !isTied ? words.t('report.row.highest') : '';
  const scored = (reading: Reading): MileageRow => {
    const distance = words.distance(highestKm - reading.km);
    const isBelow = reading.km < highestKm;
    return {
      key: keyOf(reading),
      label: words.sourceName(reading),
      figure: words.distance(reading.km),
      note: noteOf(reading),
      isDashboard: reading === dashboard,
      bar: {
        share: reading.km / highestKm,
        difference: isBelow ? `−${distance}` : isTied ? distance : highest,
        differenceInWords: isBelow ? words.t('report.row.belowHighest', { distance }) : highest,
        standsOut: standsOut(reading),
      },
    };
  };

  const isClone = adapterShortfall(scan) === 'clone';
  const moduleRows = scan.modules.map((module): MileageRow => {
    const reading = readingOf(assessment, module.id);
    if (reading) return scored(reading);
    const own = values.filter(({ moduleId }) => moduleId === module.id);
    const isDashboard = module.role === 'cluster';
    return {
      key: module.id,
      label: words.moduleName(module),
      isDashboard,
      bar: null,
      ...unscored(module, own, isClone, words),
    };
  });
  const rows = [...moduleRows, ...readings.filter(({ stands }) => stands === 'record').map(scored)];
  // What stands out comes right under the dashboard, and what was not compared last.
  const rank = (row: MileageRow): number =>
    [row.isDashboard, row.bar?.standsOut, row.bar, true].findIndex(Boolean);
  return {
    rows: rows.sort((a, b) => rank(a) - rank(b)),
    dashboardShare: dashboard && readings.length > 1 ? dashboard.km / highestKm : null,
  };
}
