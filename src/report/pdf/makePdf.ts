import pdfmake from 'pdfmake/build/pdfmake';
import fonts from 'pdfmake/build/vfs_fonts';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';

import type { Locale } from '../../i18n/locale';
import type { ReportView } from '../view/reportView';
import { historyBlock, mileageBlock } from './charts';
import {
  appendixBlock,
  codesBlock,
  findingsBlock,
  notesBlock,
  noticesBlock,
  signatureBlock,
} from './details';
import { INK, MARGIN, MUTED } from './style';
import { letterheadBlock, marksBlock, verdictBlock, type Letterhead } from './top';

// Import this file on first use: the library and its fonts are larger than the rest of the app.

const FOOTER_HEIGHT = 58;

// Decoding the italics, which the report never uses, would slow the first PDF.
pdfmake.addVirtualFileSystem(
  Object.fromEntries(Object.entries(fonts).filter(([name]) => !name.includes('Italic'))),
);
// Users' text must never make the library fetch or open anything.
pdfmake.setUrlAccessPolicy(() => false);
Object.assign(pdfmake, { localAccessPolicy: () => false });

function documentOf(
  view: ReportView,
  letterhead: Letterhead,
  locale: Locale,
): TDocumentDefinitions {
  const { t } = locale;
  return {
    pageSize: 'A4',
    pageMargins: [MARGIN, 34, MARGIN, FOOTER_HEIGHT],
    language: locale.language,
    info: {
      title: `${t('report.title')} ${view.number}`,
      author: letterhead.businessName ?? '',
      creator: t('app.name'),
    },
    // The fi ligature drops the dot that tells Turkish i from ı.
    defaultStyle: {
      fontSize: 9,
      color: INK,
      lineHeight: 1.08,
      fontFeatures: { liga: false } as never,
    },
    footer: (page, pages) => ({
      margin: [MARGIN, 8, MARGIN, 0],
      fontSize: 7,
      color: MUTED,
      stack: [
        t('report.disclaimer'),
        {
          margin: [0, 3, 0, 0],
          columns: [
            { text: [view.number, ...view.marks].join('  ·  '), bold: true },
            { text: t('report.page', { page, pages }), alignment: 'right', width: 80 },
          ],
        },
      ],
    }),
    content: [
      letterheadBlock(view, letterhead, locale),
      marksBlock(view),
      verdictBlock(view, locale),
      ...[mileageBlock, findingsBlock, historyBlock, noticesBlock, codesBlock, notesBlock].map(
        (block) => block(view, locale),
      ),
      signatureBlock(letterhead, locale),
      appendixBlock(view, locale),
    ],
  };
}

export function makePdf(
  view: ReportView,
  letterhead: Letterhead,
  locale: Locale,
): Promise<Uint8Array> {
  return pdfmake.createPdf(documentOf(view, letterhead, locale)).getBuffer();
}
