import type { CanvasElement, Content, TableCell } from 'pdfmake/interfaces';

import type { Locale } from '../../i18n/locale';
import type { MileageRow } from '../view/mileageRows';
import type { ReportView } from '../view/reportView';
import {
  ACCENT,
  BAR,
  columnHead,
  heading,
  INK,
  MUTED,
  RULE,
  ruled,
  TONE_COLOUR,
  WASH,
} from './style';

const BAR_WIDTH = 215;
const HISTORY = { width: 230, height: 52, inset: 5 };

function bar({ bar: compared, isDashboard }: MileageRow, view: ReportView): Content {
  if (!compared) return [];
  const { dashboardShare } = view.mileage;
  const plain = isDashboard ? ACCENT : BAR;
  const color = compared.standsOut ? TONE_COLOUR[view.badge.tone] : plain;
  const shapes: CanvasElement[] = [
    { type: 'rect', x: 0, y: 2, w: Math.max(2, compared.share * BAR_WIDTH), h: 7, r: 1.5, color },
  ];
  if (dashboardShare !== null) {
    const x = dashboardShare * BAR_WIDTH;
    // The white edge keeps the line visible on a dark bar in black and white.
    shapes.push({ type: 'line', x1: x, y1: 1.5, x2: x, y2: 9.5, lineWidth: 3, lineColor: 'white' });
    shapes.push({ type: 'line', x1: x, y1: 0, x2: x, y2: 11, lineWidth: 1, lineColor: INK });
  }
  return { canvas: shapes };
}

export function mileageBlock(view: ReportView, { t }: Locale): Content {
  const rows = view.mileage.rows.map((row): TableCell[] => {
    const style = {
      fillColor: row.isDashboard ? WASH : undefined,
      bold: row.isDashboard || row.bar?.standsOut,
    };
    return [
      { ...style, text: row.label },
      {
        ...style,
        stack: [
          bar(row, view),
          row.note
            ? { text: row.note, bold: false, fontSize: 7.5, color: MUTED, margin: [0, 1, 0, 0] }
            : [],
        ],
      },
      { ...style, text: row.figure, alignment: 'right', color: row.bar ? INK : MUTED },
      { ...style, text: row.bar?.difference ?? '', alignment: 'right', bold: false },
    ];
  });
  const head = [
    columnHead(t('report.column.module')),
    columnHead(view.mileage.dashboardShare === null ? '' : t('report.row.dashboardLine')),
    columnHead(t('report.column.reading'), 'right'),
    columnHead(t('report.column.difference'), 'right'),
  ];
  return [
    heading(t('report.section.mileage')),
    {
      table: {
        headerRows: 1,
        dontBreakRows: true,
        widths: [108, BAR_WIDTH + 2, '*', 70],
        body: [head, ...rows],
      },
      layout: ruled(2.2),
    },
  ];
}

export function historyBlock({ history }: ReportView, { t }: Locale): Content {
  if (history.length === 0) return [];
  const { width, height, inset } = HISTORY;
  const points = history.map(({ x, y }) => ({
    x: inset + x * (width - 2 * inset),
    y: inset + (1 - y) * (height - inset),
  }));
  const shapes: CanvasElement[] = [
    { type: 'line', x1: 0, y1: height, x2: width, y2: height, lineWidth: 0.5, lineColor: RULE },
    ...points.map(({ x, y }): CanvasElement => ({
      type: 'line',
      x1: x,
      y1: y,
      x2: x,
      y2: height,
      lineWidth: 0.5,
      lineColor: RULE,
    })),
    { type: 'polyline', points, lineWidth: 1.5, lineColor: ACCENT },
    ...points.map(({ x, y }, index): CanvasElement => ({
      type: 'ellipse',
      x,
      y,
      r1: 3,
      color: history[index]?.isDrop ? TONE_COLOUR.significant : ACCENT,
    })),
  ];
  const body = history.map(({ date, label, figure, isDrop }): TableCell[] => [
    date,
    { text: label, color: MUTED },
    { text: figure, alignment: 'right', bold: isDrop },
  ]);
  const list: Content = { table: { widths: [70, '*', 70], body }, layout: ruled(2) };
  return {
    unbreakable: true,
    stack: [
      heading(t('report.section.history')),
      // The row needs its height: pdfmake would take only the list's.
      {
        table: {
          widths: [width + 12, '*'],
          heights: [height + 2],
          body: [[{ canvas: shapes }, list]],
        },
        layout: 'noBorders',
      },
    ],
  };
}
