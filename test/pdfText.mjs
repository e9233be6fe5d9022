// A PDF on standard input, and the text of its pages as JSON on standard output.
import { buffer } from 'node:stream/consumers';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 })
  .promise;
const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const { items } = await page.getTextContent();
  const text = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join('');
  const rightEdge = Math.max(...items.map(({ transform, width }) => transform[4] + width));
  pages.push({
    text: text.replace(/\s+/g, ' '),
    size: page.view.slice(2).map(Math.round),
    rightEdge,
  });
}
process.stdout.write(JSON.stringify(pages));
