import fc from 'fast-check';

import { assess } from './assess';
import { NOTHING_TYPED } from './assessment';

const OWN_VIN = 'WVWDEM0ZZZZ900011';
const OTHER_VIN = 'WVWDEM0ZZZZ900099';
const value = (km, more = {}) => ({
  request: '22',
  rawHex: '',
  km,
  unit: 'km',
  kind: 'odometer',
  record: 'odometer',
  otherOrder: null,
  evidence: 'logged',
  source: '',
  isStandard: false,
  reads: 'confirmed',
  ...more,
});
const counter = (km, more = {}) => value(km, { kind: 'counter', record: 'counter', ...more });
const floor = (km, more = {}) => value(km, { kind: 'floor', record: 'floor', ...more });
const inferred = { evidence: 'inferred' };

function run(modules, { typed = {}, vins = {}, ...more }: any = {}) {
  return assess({
    modules: Object.entries(modules).map(([role, values]) => ({
      id: role,
      role,
      vin: vins[role] ?? null,
      values: [values].flat().map((each) => (typeof each === 'number' ? value(each) : each)),
    })),
    readVin: OWN_VIN,
    chosenVin: OWN_VIN,
    isPartial: false,
    earlierScans: [],
    typed: { ...NOTHING_TYPED, ...typed },
    ...more,
  });
}
const brief = ({ findings }) =>
  findings.map((f) => `${f.type} ${f.subject?.role ?? f.role} ${f.differenceKm ?? ''}`.trim());

test.each([
  [{ cluster: 120_000, engine: 120_050, abs: 120_030 }, 100, 'consistent', []],
  [{ cluster: 120_000, engine: 120_100 }, 100, 'consistent', []],
  [{ cluster: 120_000, engine: 120_101 }, 83, 'minor', ['cluster_lower cluster 101']],
  [
    { cluster: 90_000, engine: 150_000, abs: 149_900 },
    0,
    'significant',
    ['cluster_lower cluster 60000'],
  ],
  [
    { cluster: 100_000, engine: 100_000, abs: 99_500 },
    90,
    'consistent',
    ['single_outlier abs 500'],
  ],
  [{ cluster: 100_000, engine: 98_500 }, 70, 'minor', ['spread engine 1500']],
  [{ cluster: 100_000, engine: 99_000, abs: 98_000 }, 60, 'significant', ['spread abs 2000']],
  [
    { engine: 100_000, abs: 100_000, airbag: 180_000 },
    0,
    'significant',
    ['single_outlier airbag 80000'],
  ],
  [
    { cluster: 90_000, engine: 150_000, abs: 40_000 },
    0,
    'significant',
    ['cluster_lower cluster 60000', 'spread abs 50000'],
  ],
  [{ cluster: 120_000 }, null, 'insufficient', []],
  [{ cluster: 120_000, engine: value(null) }, null, 'insufficient', []],
  [
    { cluster: 100_000, engine: [100_000, 160_000] },
    0,
    'significant',
    ['cluster_lower cluster 60000'],
  ],
  [{ cluster: [100_000, 160_000] }, 0, 'significant', ['cluster_lower cluster 60000']],
  [{ cluster: [100_000, 100_000] }, null, 'insufficient', []],
  [{ cluster: 100_000, engine: counter(104_900) }, 100, 'consistent', []],
  [
    { cluster: 100_000, engine: counter(105_100) },
    0,
    'significant',
    ['cluster_lower cluster 5100'],
  ],
  [{ cluster: 100_000, engine: counter(60_000) }, null, 'insufficient', []],
  [{ cluster: 100_000, abs: floor(100_100) }, null, 'insufficient', []],
  [
    { cluster: 100_000, abs: [100_000, floor(187_400)] },
    0,
    'significant',
    ['cluster_lower cluster 87400'],
  ],
  [{ engine: counter(100_000), abs: floor(180_000) }, null, 'insufficient', []],
  [{ cluster: 100_000, abs: value(100_020, inferred) }, 100, 'consistent', []],
  [
    { cluster: 100_000, abs: value(180_000, inferred), battery: value(180_000, inferred) },
    null,
    'insufficient',
    [],
  ],
  [{ cluster: 100_000, engine: value(180_000, { reads: 'unsteady' }) }, null, 'insufficient', []],
  [
    {
      cluster: 184_000,
      transmission: value(210_432, { otherOrder: { km: 184_320, kind: 'counter' } }),
    },
    100,
    'consistent',
    [],
  ],
  [
    {
      cluster: 90_000,
      transmission: value(210_432, { otherOrder: { km: 184_320, kind: 'counter' } }),
    },
    null,
    'insufficient',
    [],
  ],
])('%j scores %s, %s, with %j', (modules, score, band, findings) => {
  const result = run(modules);
  expect([result.score, result.band, brief(result)]).toEqual([score, band, findings]);
});

describe('a typed dashboard figure', () => {
  test('stands in for a silent cluster', () => {
    const result = run({ cluster: [], engine: 150_000 }, { typed: { dashboard: 90_000 } });
    expect(result.findings).toMatchObject([
      { type: 'cluster_lower', subject: { record: 'typed' } },
    ]);
  });

  test('is no second module when it agrees with the cluster', () => {
    expect(run({ cluster: 90_000 }, { typed: { dashboard: 90_040 } })).toMatchObject({
      band: 'insufficient',
      question: null,
    });
  });

  test("is checked when it differs; once confirmed, the cluster's row is a floor", () => {
    const car = { cluster: 150_000, engine: 150_000 };
    expect(run(car, { typed: { dashboard: 90_000 } })).toMatchObject({
      question: 'check_typed',
      findings: [],
      openPoints: ['typed_differs'],
    });
    const confirmed = run(car, { typed: { dashboard: 90_000, dashboardConfirmed: true } });
    expect(brief(confirmed)).toEqual(['cluster_lower cluster 60000']);
    expect(confirmed.readings.map(({ stands }) => stands)).toEqual([
      'dashboard',
      'record',
      'module',
    ]);
  });
});

test('a dashboard that may show miles is asked about before it is held against anything', () => {
  const car = { cluster: value(62_137, { unit: 'dashboard' }), engine: 99_420 };
  expect(run(car)).toMatchObject({ question: 'miles', findings: [] });
  expect(run(car, { typed: { dashboardUnit: 'mi' } })).toMatchObject({
    question: null,
    score: 100,
  });
  expect(brief(run(car, { typed: { dashboardUnit: 'km' } }))).toEqual([
    'cluster_lower cluster 37283',
  ]);
});

test('earlier scans and the inspection are floors, unless the earlier figure was typed', () => {
  const earlier = (isInferred) => ({
    earlierScans: [{ at: '2026-03-01T10:00:00.000Z', km: 150_000, isInferred }],
  });
  expect(run({ cluster: 110_000 }, earlier(false)).findings).toMatchObject([
    { differenceKm: 40_000, against: { record: 'earlier_scan' } },
  ]);
  expect(run({ cluster: 110_000, engine: 110_000 }, earlier(true))).toMatchObject({
    score: 100,
    openPoints: ['unconfirmed_above'],
  });
  const inspection = { km: 131_000, date: '2026-05-04' };
  expect(run({ cluster: 110_000 }, { typed: { inspection } }).findings).toMatchObject([
    { differenceKm: 21_000, against: { record: 'inspection' } },
  ]);
});

describe('another VIN', () => {
  test('leaves the score alone', () => {
    const result = run({ cluster: 100_000, abs: 100_000 }, { vins: { abs: OTHER_VIN } });
    expect([result.score, brief(result), result.openPoints]).toEqual([
      100,
      ['different_vin abs'],
      ['finding'],
    ]);
  });

  test('puts "replaced" first among the reasons', () => {
    const car = { cluster: 100_000, abs: 190_000 };
    expect(run(car).findings[0].reasons[0]).toBe('odometer_change');
    expect(run(car, { vins: { abs: OTHER_VIN } }).findings[0].reasons).toEqual([
      'module_replaced',
      'odometer_change',
      'coarse_steps',
    ]);
  });

  test('is judged by the VIN that the user chose, if a module holds it', () => {
    const car = { cluster: 1000, engine: 1000 };
    const chosen = (vins) => brief(run(car, { vins, chosenVin: OTHER_VIN }));
    expect(chosen({ cluster: OTHER_VIN, engine: OWN_VIN })).toEqual(['different_vin engine']);
    expect(chosen({ cluster: OWN_VIN, engine: OWN_VIN })).toEqual([]);
  });
});

test('nothing is left open only when the dashboard was compared in a whole scan', () => {
  expect(run({ cluster: 1000, engine: 1000 }).openPoints).toEqual([]);
  expect(run({ abs: 1000, engine: 1000 }).openPoints).toEqual(['dashboard_not_compared']);
  expect(run({ cluster: 1000, engine: 1000 }, { isPartial: true }).openPoints).toEqual(['partial']);
});

test('for any odometers, score and findings follow the spread and ignore the order of modules', () => {
  const km = fc.oneof(
    fc.integer({ min: 99_900, max: 100_200 }),
    fc.integer({ min: 1, max: 2_000_000 }),
  );
  fc.assert(
    fc.property(km, km, km, km, (cluster, engine, abs, airbag) => {
      const result = run({ cluster, engine, abs, airbag });
      const [highest, lowest] = [
        Math.max(cluster, engine, abs, airbag),
        Math.min(cluster, engine, abs, airbag),
      ];
      expect(result.findings.length === 0).toBe(highest - lowest <= 100);
      expect(result.findings[0]?.type === 'cluster_lower').toBe(highest - cluster > 100);
      expect(result.score).toBeGreaterThanOrEqual(highest - lowest <= 100 ? 100 : 0);
      expect(result.findings.every(({ reasons }) => new Set(reasons).size === 3)).toBe(true);
      expect(run({ airbag, abs, engine, cluster }).score).toBe(result.score);
    }),
  );
});
