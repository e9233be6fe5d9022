import { isUnconfirmedAbove } from '../../assessment/assess';
import { dashboardOf } from '../../assessment/assessment';
import { busOf } from '../../obd/target';
import { toKm } from '../../vehicles/units';
import type { Report } from '../report';
import type { Wording } from './wording';

const RECENTLY_CLEARED_KM = 100;

export interface Notice {
  kind:
    | 'cut_short'
    | 'clone'
    | 'why_insufficient'
    | 'type_dashboard'
    | 'typed_differs'
    | 'unconfirmed_above'
    | 'bad_replies'
    | 'recently_cleared';
  text: string;
}

/** It matters only on a make whose modules we would have asked. */
export function adapterShortfall(scan: Report['scan']): 'clone' | 'lacksCommands' | null {
  if (scan.family === null) return null;
  if (scan.sendsLongRequests === false) return 'clone';
  return scan.modules.some(({ failure }) => failure === 'unreachable') ? 'lacksCommands' : null;
}

function whyInsufficient({
  scan,
  assessment,
}: Report): 'legacy' | 'unknownMake' | 'fewModules' | null {
  const isExplained = adapterShortfall(scan) ?? scan.cutShortBy ?? assessment.question;
  if (assessment.band !== 'insufficient' || isExplained) return null;
  if (busOf(scan.protocol) === 'legacy') return 'legacy';
  return scan.family === null ? 'unknownMake' : 'fewModules';
}

/** What a reader should know beside the findings, and what would help. */
export function noticesOf(report: Report, words: Wording): Notice[] {
  const { scan, typed, assessment } = report;
  const { t } = words;
  const notices: Notice[] = [];
  const add = (kind: Notice['kind'], text: string): void => void notices.push({ kind, text });
  const dashboard = dashboardOf(assessment.readings);

  if (scan.cutShortBy) add('cut_short', t(`report.cutShort.${scan.cutShortBy}`));
  const shortfall = adapterShortfall(scan);
  if (shortfall)
    add('clone', `${t(`report.notice.${shortfall}`)} ${t('report.notice.goodAdapters')}`);
  const why = whyInsufficient(report);
  if (why) add('why_insufficient', t(`report.notice.${why}`));
  if (!dashboard && !assessment.question) add('type_dashboard', t('report.notice.typeDashboard'));

  if (dashboard && typed.dashboard && assessment.openPoints.includes('typed_differs')) {
    const typedKm = toKm(typed.dashboard, typed.dashboardUnit ?? 'km');
    const figures = { typed: words.distance(typedKm), read: words.distance(dashboard.km) };
    add('typed_differs', t('report.notice.typedDiffers', figures));
  }
  const [above] = assessment.values
    .filter((value) => dashboard && isUnconfirmedAbove(value, dashboard.km, assessment.toleranceKm))
    .sort((a, b) => (b.km ?? 0) - (a.km ?? 0));
  if (above?.km) {
    const named = { name: words.sourceName(above), distance: words.distance(above.km) };
    add('unconfirmed_above', t('report.notice.unconfirmedAbove', named));
  }

  const troubled = scan.modules.filter(
    ({ failure }) => failure === 'garbled' || failure === 'endless',
  );
  if (troubled.length > 0) {
    const modules = troubled.map((module) => words.moduleName(module)).join(', ');
    add('bad_replies', t('report.notice.badReplies', { modules }));
  }
  const clearedKm = scan.kmSinceCodesCleared;
  if (clearedKm !== null && clearedKm < RECENTLY_CLEARED_KM) {
    add(
      'recently_cleared',
      t('report.notice.recentlyCleared', { distance: words.distance(clearedKm) }),
    );
  }
  return notices;
}
