import type { Column, Content } from 'pdfmake/interfaces';

import type { Locale } from '../../i18n/locale';
import { DIAL_TICKS, dialArc } from '../dial';
import type { Tone } from '../summary';
import type { ReportView } from '../view/reportView';
import { BAR, INK, MUTED, RULE, TONE_COLOUR, WASH, WIDTH } from './style';

export interface Letterhead {
  businessName: string | null;
  displayName: string | null;
  phone: string | null;
  /** A PNG as a data URL. */
  logo: string | null;
}

const LOGO_BOX: [number, number] = [84, 40];
const TITLE_WIDTH = 215;
const DIAL_SIZE = 84;
const FACTS_WIDTH = 135;
const GAP = 14;

const TONE_ICON: Record<Tone, string> = {
  consistent: '<circle cx="8" cy="8" r="7"/><path d="M4.8 8.2 7 10.4 11.2 5.8"/>',
  minor: '<circle cx="8" cy="8" r="7"/><path d="M8 4.4V8.8M8 11.2V11.4"/>',
  significant: '<path d="M8 1.6 15 14.2H1ZM8 6V9.6M8 11.8V12"/>',
  neutral: '<circle cx="8" cy="8" r="7"/><path d="M5 8H11"/>',
};

export function letterheadBlock(
  view: ReportView,
  { businessName, phone, logo }: Letterhead,
  { t }: Locale,
): Content {
  const isBranded = Boolean(businessName ?? phone ?? logo);
  const title: Column = {
    width: '*',
    alignment: isBranded ? 'right' : 'left',
    stack: [
      { text: t('report.title'), bold: true, fontSize: 15 },
      { text: `${t('report.fact.number')} ${view.number}  ·  ${view.date}`, color: MUTED },
    ],
  };
  const business: Column = {
    width: WIDTH - TITLE_WIDTH - GAP - (logo ? LOGO_BOX[0] + GAP : 0),
    stack: [
      { text: businessName ?? '', bold: true, fontSize: 13 },
      { text: phone ?? '', color: MUTED },
    ],
  };
  const logoColumn: Column[] = logo
    ? [{ width: 'auto', stack: [{ image: logo, fit: LOGO_BOX }] }]
    : [];
  return [
    { columns: isBranded ? [...logoColumn, business, title] : [title], columnGap: GAP },
    { canvas: [{ type: 'line', x1: 0, y1: 7, x2: WIDTH, y2: 7, lineWidth: 1.2, lineColor: INK }] },
  ];
}

export function marksBlock({ marks }: ReportView): Content {
  if (marks.length === 0) return [];
  const cell = {
    text: marks.join('  ·  '),
    bold: true,
    alignment: 'center',
    fillColor: WASH,
    margin: [0, 2, 0, 2],
  };
  return {
    table: { widths: ['*'], body: [[cell as Content]] },
    layout: 'noBorders',
    margin: [0, 6, 0, 0],
  };
}

function dial({ score, badge }: ReportView, { t }: Locale): Content {
  const arc = (share: number, colour: string): string =>
    `<path d="${dialArc(share)}" stroke="${colour}" stroke-width="6"/>`;
  const paths = arc(1, RULE) + (score === null ? '' : arc(score / 100, TONE_COLOUR[badge.tone]));
  const ticks = `<path d="${DIAL_TICKS}" stroke="${BAR}" stroke-width="0.8"/>`;
  return [
    {
      svg: `<svg viewBox="0 0 100 100" fill="none" stroke-linecap="round">${paths}${ticks}</svg>`,
      width: DIAL_SIZE,
    },
    {
      text: `${score ?? '–'}`,
      bold: true,
      fontSize: 23,
      alignment: 'center',
      margin: [0, -57, 0, 17],
    },
    { text: t('report.score'), fontSize: 7.5, color: MUTED, alignment: 'center' },
  ];
}

export function verdictBlock(view: ReportView, locale: Locale): Content {
  const { tone, label } = view.badge;
  const colour = TONE_COLOUR[tone];
  const icon = `<svg viewBox="0 0 16 16" fill="none" stroke="${colour}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round">${TONE_ICON[tone]}</svg>`;
  return {
    margin: [0, 12, 0, 0],
    columnGap: GAP,
    columns: [
      { width: DIAL_SIZE, stack: [dial(view, locale)] },
      {
        width: WIDTH - DIAL_SIZE - FACTS_WIDTH - 2 * GAP,
        stack: [
          {
            columnGap: 5,
            margin: [0, 3, 0, 0],
            columns: [
              { svg: icon, width: 13 },
              { text: label, bold: true, fontSize: 11, color: colour },
            ],
          },
          { text: view.headline, bold: true, fontSize: 13, margin: [0, 4, 0, 3] },
          { text: view.compared },
          { text: view.caveat ?? '', color: MUTED, fontSize: 8 },
        ],
      },
      {
        width: FACTS_WIDTH,
        stack: view.vehicleFacts.flatMap(({ label: name, value }): Content[] => [
          { text: name, color: MUTED, fontSize: 7.5, margin: [0, 3, 0, 0] },
          { text: value, bold: true, fontSize: 10 },
        ]),
      },
    ],
  };
}
