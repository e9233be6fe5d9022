import type { Content, TableCell } from 'pdfmake/interfaces';

import type { Locale } from '../../i18n/locale';
import type { ReportView } from '../view/reportView';
import { columnHead, heading, INK, MUTED, ruled, WIDTH } from './style';
import type { Letterhead } from './top';

const SIGNATURE_WIDTH = 170;
/** Up to here the appendix is kept in one piece; a longer one could not fit any page. */
const UNBROKEN_REPLIES = 30;

/** Keeps a heading on the page of what follows it. */
function section(title: string, [first, ...rest]: Content[]): Content {
  return first ? [{ unbreakable: true, stack: [heading(title), first] }, ...rest] : [];
}

export function findingsBlock({ findings }: ReportView, { t }: Locale): Content {
  const labelled = (label: string, text: string): Content => ({
    text: [{ text: `${label}: `, bold: true }, text],
    margin: [0, 1.5, 0, 0],
  });
  return section(
    t('report.section.findings'),
    findings.map(({ sentence, evidence, reasons, question }, index) => ({
      unbreakable: true,
      margin: [0, index ? 6 : 0, 0, 0],
      stack: [
        { text: sentence, bold: true, fontSize: 10 },
        ...evidence.map((text) => ({ text, color: MUTED })),
        labelled(
          t('report.finding.reasons'),
          reasons.map((reason, at) => `${at + 1}.\u00A0${reason}`).join('   '),
        ),
        labelled(t('report.finding.ask'), question),
      ],
    })),
  );
}

export function noticesBlock({ notices }: ReportView, { t }: Locale): Content {
  return section(
    t('report.section.notices'),
    notices.map(({ text }) => ({ text, margin: [0, 0, 0, 2] })),
  );
}

export function codesBlock({ codes }: ReportView, { t }: Locale): Content {
  const head = (['module', 'code', 'description', 'status'] as const).map((name) =>
    columnHead(t(`report.column.${name}`)),
  );
  const rows = codes.groups.flatMap(({ module, codes: own }) =>
    own.map(({ code, description, status }): TableCell[] => [
      module,
      { text: code, bold: true },
      description,
      status,
    ]),
  );
  const table: Content = {
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: [100, 36, '*', 50],
      body: [head, ...rows],
    },
    layout: ruled(2),
  };
  return section(t('report.section.codes'), [
    { text: codes.remarks.join(' '), margin: [0, 0, 0, 2] },
    ...(rows.length ? [table] : []),
  ]);
}

export function notesBlock({ notes }: ReportView, { t }: Locale): Content {
  if (!notes.trim()) return [];
  // Runs of blank lines would push the signature pages away.
  const [first = '', ...rest] = notes
    .trim()
    .replace(/\r/g, '')
    .replace(/\n\s*\n/g, '\n \n')
    .split('\n');
  return section(t('report.section.notes'), [{ text: first }, ...rest.map((text) => ({ text }))]);
}

export function signatureBlock({ displayName }: Letterhead, { t }: Locale): Content {
  const line = (above: string, label: string): Content => [
    { text: above || ' ', margin: [0, 0, 0, 2] },
    {
      canvas: [
        { type: 'line', x1: 0, y1: 0, x2: SIGNATURE_WIDTH, y2: 0, lineWidth: 0.6, lineColor: INK },
      ],
    },
    { text: label, color: MUTED, fontSize: 7.5, margin: [0, 2, 0, 0] },
  ];
  return {
    unbreakable: true,
    margin: [0, 22, 0, 4],
    columnGap: WIDTH - 2 * SIGNATURE_WIDTH,
    columns: [
      { width: SIGNATURE_WIDTH, stack: [line(displayName ?? '', t('report.preparedBy'))] },
      { width: SIGNATURE_WIDTH, stack: [line('', t('report.signature'))] },
    ],
  };
}

export function appendixBlock(
  { appendix: { facts, replies } }: ReportView,
  { t }: Locale,
): Content {
  const head = (['module', 'request', 'reply', 'value', 'source'] as const).map((name) => ({
    text: t(`report.column.${name}`),
    color: MUTED,
  }));
  const rows = replies.map(({ module, request, reply, value, source }) => [
    module,
    request,
    reply,
    value,
    source,
  ]);
  const table: Content = {
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: [76, 44, 132, 88, 155],
      body: [head, ...rows],
    },
    layout: ruled(1, 2),
  };
  const isLong = replies.length > UNBROKEN_REPLIES;
  return {
    unbreakable: !isLong,
    pageBreak: isLong ? 'before' : undefined,
    fontSize: 6.5,
    stack: [
      heading(t('report.section.appendix')),
      {
        text: facts.map(({ label, value }) => `${label}: ${value}`).join('  ·  '),
        margin: [0, 0, 0, 3],
      },
      rows.length ? table : [],
    ],
  };
}
