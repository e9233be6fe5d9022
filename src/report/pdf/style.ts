import type { Content, CustomTableLayout } from 'pdfmake/interfaces';

import type { Tone } from '../summary';

// Every colour is dark enough to print as a clear grey, and none carries meaning alone.
export const INK = '#0B141B';
export const MUTED = '#4E5F6B';
export const RULE = '#C9D3D9';
export const WASH = '#EEF3F6';
export const BAR = '#9DB0BC';
export const ACCENT = '#00657D';
export const TONE_COLOUR: Record<Tone, string> = {
  consistent: '#0B6B3F',
  minor: '#845200',
  significant: '#B3261E',
  neutral: MUTED,
};

export const MARGIN = 40;
export const WIDTH = 595.28 - 2 * MARGIN;

export function heading(text: string): Content {
  return {
    text,
    bold: true,
    fontSize: 10.5,
    color: ACCENT,
    margin: [0, 11, 0, 3],
    headlineLevel: 1,
  };
}

/** Hairlines between rows, and no padding at the table's sides. */
export function ruled(paddingY: number, paddingX = 4): CustomTableLayout {
  return {
    hLineWidth: (line) => (line === 0 ? 0 : 0.5),
    hLineColor: () => RULE,
    vLineWidth: () => 0,
    paddingLeft: () => paddingX,
    paddingRight: () => paddingX,
    paddingTop: () => paddingY,
    paddingBottom: () => paddingY,
  };
}

export function columnHead(text: string, alignment: 'left' | 'right' = 'left'): Content {
  return { text, alignment, color: MUTED, fontSize: 7.5 };
}
