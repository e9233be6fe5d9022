import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { readPdf } from '../../test/readPdf';
import { reportOf } from '../../test/reports';
import { LANGUAGES, localeFor } from '../i18n/locale';
import { writeCsv } from './csv';
import { pdfFileName } from './fileName';
import { makePdf } from './pdf/makePdf';
import { summarize } from './summary';
import { viewOf } from './view/reportView';

const LETTERHEAD = {
  businessName: 'Çağlar Şahin Oto Galeri',
  displayName: null,
  phone: '0212 000 00 00',
  logo: `data:image/png;base64,${readFileSync('assets/favicon.png', 'base64')}`,
};

async function pagesOf(report, language, letterhead = LETTERHEAD) {
  const locale = localeFor(language);
  return readPdf(await makePdf(viewOf(report, locale, 'km'), letterhead, locale));
}

describe.each(LANGUAGES)('the PDF in %s', (language) => {
  const { t } = localeFor(language);

  test.each(['golf', 'focus-altered'])('of %s is one A4 page, appendix included', async (demo) => {
    const pages = await pagesOf(await reportOf(demo), language);
    expect(pages.map(({ size }) => size)).toEqual([[595, 842]]);
    const parts = [
      t('report.title'),
      LETTERHEAD.businessName,
      LETTERHEAD.phone,
      t('report.signature'),
      t('report.evidence.logged'),
      'ELM327 v1.5',
    ];
    for (const part of parts) expect(pages[0].text).toContain(part);
  });

  test('with 40 codes and a full note loses nothing, and marks every page', async () => {
    const report = await reportOf('passat', {
      isDemo: true,
      notes: `${'Ön kapı boyalı. '.repeat(62)}Son söz.`,
    });
    const codes = Array.from({ length: 40 }, (_, index) => `P0${110 + index}`);
    report.scan.modules[1].codes = codes.map((code) => ({ code, status: 'active' }));
    const pages = await pagesOf(report, language);
    expect(pages.length).toBeGreaterThan(1);
    for (const { text } of pages)
      for (const part of [t('report.disclaimer'), t('report.demo')]) expect(text).toContain(part);
    for (const part of [...codes, 'Son söz.'])
      expect(pages.map(({ text }) => text).join(' ')).toContain(part);
  });
});

test("users' text stays text in the PDF, and inside its margins", async () => {
  const long = 'W'.repeat(80);
  const report = await reportOf('civic', {
    form: { plate: long, make: '<b>{{x}}</b>', model: '$t(app.name)' },
    notes: 'W'.repeat(1000),
  });
  const pages = await pagesOf(report, 'en', {
    ...LETTERHEAD,
    businessName: long,
    displayName: long,
  });
  expect(pages[0].text).toContain('<b>{{x}}</b> $t(app.name)');
  expect(Math.max(...pages.map(({ rightEdge }) => rightEdge))).toBeLessThan(560);
});

test.each([
  ['34 bim 12', '34BIM12'],
  ['../../Ş:1?', 'S1'],
  ['***', 'NLADEM0ZZZZ900071'],
])('the plate %j is %s in the file name', async (plate, name) => {
  const summary = summarize(
    await reportOf('civic', { form: { plate }, at: '2027-01-06T12:00:00Z' }),
  );
  expect(pdfFileName(summary, localeFor('tr'))).toBe(`kilometre-raporu_${name}_2027-01-06.pdf`);
});

test('the CSV suits Turkish Excel, and no cell of a user runs or changes', async () => {
  const summary = summarize(
    await reportOf('civic', { isDemo: true, form: { plate: '0612', make: '=1+1', model: '1.6' } }),
  );
  const csv = writeCsv(
    [
      { ...summary, notes: 'çizik; "var"\nikinci satır' },
      { ...summary, model: '3008', notes: '@a' },
    ],
    localeFor('tr'),
    'km',
  );
  expect(csv).toMatch(/^\uFEFFRapor no;Tarih;Plaka;Şasi no;.*\r\n/);
  const rows: any[] = Papa.parse(csv, { delimiter: ';' }).data;
  expect(rows[1].slice(2)).toEqual([
    "'0612",
    'NLADEM0ZZZZ900071',
    "'=1+1",
    "'1.6",
    '',
    '118940',
    '100',
    'Tutarlı',
    'Demo',
    'çizik; "var"\nikinci satır',
  ]);
  expect([rows[2][5], rows[2][11]]).toEqual(['3008', "'@a"]);
});
