'use dom';

import { toByteArray } from 'base64-js';
import type { DOMProps } from 'expo/dom';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker runs it on this thread: a phone's web view cannot load one from a file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useRef, type ReactElement } from 'react';

const A4_WIDTH_PT = 595;
/** Twice the screen's own pixels, so that it stays sharp when pinched larger. */
const OVERSAMPLING = 2;
const LARGEST_SCALE = 3;
const PAGE_STYLE =
  'display:block;width:100%;margin-bottom:12px;border-radius:4px;box-shadow:0 1px 6px #0004';

interface Props {
  base64: string;
  label: string;
  background: string;
  onFailed(): Promise<void>;
  dom?: DOMProps;
}

/** Shows only our own PDFs. On a phone it runs in a web view. */
export default function PdfPages({ base64, label, background, onFailed }: Props): ReactElement {
  const pages = useRef<HTMLDivElement>(null);
  useEffect(() => {
    let isCurrent = true;
    const loading = getDocument({ data: toByteArray(base64), isEvalSupported: false });
    const draw = async (): Promise<void> => {
      const pdf = await loading.promise;
      pages.current?.replaceChildren();
      const pixels = (pages.current?.clientWidth || A4_WIDTH_PT) * devicePixelRatio * OVERSAMPLING;
      const scale = Math.min(LARGEST_SCALE, pixels / A4_WIDTH_PT);
      for (let number = 1; number <= pdf.numPages; number++) {
        const page = await pdf.getPage(number);
        const viewport = page.getViewport({ scale });
        const { width, height } = viewport;
        const canvas = Object.assign(document.createElement('canvas'), {
          width,
          height,
          role: 'img',
          ariaLabel: `${label} ${number}`,
        });
        canvas.style.cssText = PAGE_STYLE;
        await page.render({ canvas, viewport }).promise;
        pages.current?.append(canvas);
      }
    };
    draw().catch(() => (isCurrent ? onFailed() : undefined));
    return () => {
      isCurrent = false;
      void loading.destroy();
    };
  }, [base64, label, onFailed]);

  return (
    <div
      ref={pages}
      tabIndex={0}
      style={{ flex: 1, minHeight: 0, overflowY: 'auto', padding: '4px 12px', background }}
    />
  );
}
