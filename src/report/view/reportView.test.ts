import { reportOf } from '../../../test/reports';
import { en } from '../../i18n/en';
import { LANGUAGES, localeFor } from '../../i18n/locale';
import { tr } from '../../i18n/tr';
import { DEMO_NAMES } from '../../simulator/demoCars';
import { viewOf } from './reportView';

const view = async (demo, options = {}, language: any = 'en') =>
  viewOf(await reportOf(demo, options), localeFor(language), 'km');
const plain = (text) => text.replaceAll('\u00A0', ' ');
const leaves = (tree, path = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value] as [string, string]]
      : leaves(value, `${path}${key}.`),
  );

test('no text in either language accuses anyone, or calls the report an ekspertiz', () => {
  const forbidden =
    /tamper|fraud|roll(ed)?.?back|cheat|fake|\bhile|sahte|oynan|düşürül|dolandır|ekspertiz/i;
  expect([...leaves(en), ...leaves(tr)].filter(([, text]) => forbidden.test(text))).toEqual([]);
});

test('both languages fill in the same values', () => {
  const slots = (catalogue) =>
    Object.fromEntries(
      leaves(catalogue).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
    );
  expect(slots(tr)).toEqual(slots(en));
});

test('no demo car leaves a gap in its report, in either language', async () => {
  for (const demo of DEMO_NAMES.filter((name) => !['ignition-off', 'moving'].includes(name))) {
    for (const language of LANGUAGES)
      expect(JSON.stringify(await view(demo, {}, language))).not.toMatch(
        /{{|undefined|NaN|"report\.\w/,
      );
  }
});

test.each([
  [
    'en',
    'The dashboard shows 89,400 km less than the ABS.',
    'ABS: 187,400 km · Mileage at a tyre-pressure reset or warning',
  ],
  [
    'tr',
    'Gösterge, ABS beyni kaydından 89.400 km daha az gösteriyor.',
    'ABS: 187.400 km · Lastik basıncı sıfırlama veya uyarı kaydı',
  ],
])('names the witness in %s', async (language, headline, witness) => {
  const { findings } = await view('passat', {}, language);
  expect([plain(findings[0].sentence), plain(findings[0].evidence[1])]).toEqual([
    headline,
    witness,
  ]);
});

test('a replaced module comes with its reason and a question for the seller', async () => {
  expect((await view('focus-abs')).findings[0]).toMatchObject({
    evidence: expect.arrayContaining([
      "The ABS holds another car's VIN, which points to a second-hand part.",
    ]),
    question: 'Was the ABS ever replaced or repaired? May I see the invoice?',
  });
});

test.each([
  ['golf', 'consistent', 'Consistent'],
  ['egea', 'neutral', 'Dashboard not compared'],
  ['link-drop', 'neutral', 'Partial scan'],
  ['cluster-only', 'neutral', 'Insufficient data'],
])('the badge of %s is %s: %s', async (demo, tone, label) =>
  expect((await view(demo)).badge).toEqual({ tone, label }),
);

test.each([
  ['clone', /The adapter is the cause.*OBDLink/],
  ['k-line', /older diagnostic line/],
  ['cluster-only', /Few modules/],
  ['faults', /cleared 42.km ago/],
])('the report of %s says why, and what would help', async (demo, text) => {
  expect((await view(demo)).notices[0].text).toMatch(text);
});

test('says whose codes were not read, and has no description for an unknown code', async () => {
  expect((await view('focus')).codes.remarks).toEqual([
    'No trouble codes in the modules read.',
    'The engine warning lamp is off.',
    'Codes not read from: Gearbox.',
  ]);
  expect((await view('cluster-only')).codes.remarks).toEqual(['Trouble codes were not read.']);
  const report = await reportOf('focus');
  report.scan.modules[0].codes = [{ code: 'B1FFF', status: 'active' }];
  expect(viewOf(report, localeFor('en'), 'km').codes.groups[0].codes[0].description).toBe(
    'description unavailable',
  );
});

test('draws mileage over time from two points on, oldest first', async () => {
  expect((await view('golf')).history).toEqual([]);
  const earlierScans = [{ at: '2026-06-01T10:00:00.000Z', km: 150_000, isInferred: false }];
  const { history } = await view('golf', {
    earlierScans,
    form: { inspectionKm: '90.000', inspectionDate: '1.3.2025' },
  });
  expect(history.map(({ label, isDrop }) => [label, isDrop])).toEqual([
    ['Last inspection', false],
    ['Earlier scan', false],
    ['This scan', true],
  ]);
});
