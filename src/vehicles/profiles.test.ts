import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { vehiclesPage } from '../../scripts/vehicles-page';
import { answerPrefix } from '../obd/answers';
import { encodeMileage } from '../simulator/encode';
import { coverageOfMake } from './coverage';
import { decodeFaultStamp, decodeMileage } from './decode';
import { familyOf, identifyMake, makeFromName, makeFromVin } from './makes';
import { families, modulesOf, standardRows } from './profiles';
import { familySchema } from './profileSchema';

const familyNamed = (key) => families.find((family) => family.key === key);
const decode = (key, replyId, request, data) =>
  decodeMileage(
    modulesOf(familyNamed(key))
      .find(({ address }) => address.replyId === replyId)
      .requests.get(request),
    data,
  );
const customRow = (row) =>
  familySchema.parse({
    key: 'test',
    makes: [],
    addresses: [],
    rows: [
      {
        module: 'cluster',
        requestHeader: '720',
        replyId: '728',
        requestHex: '22F1A0',
        length: 3,
        decode: 'uint24_km',
        kind: 'odometer',
        evidence: 'reported',
        source: 'test',
        ...row,
      },
    ],
  }).rows;

test.each([
  ['vw', '77E', '222203', '01D4C0', 120_000],
  ['vw', '77E', '222203', '2EE0', 120_000],
  ['vw', '77E', '222203', '0FFFFF', null],
  ['vw', '7E8', '2216A9', '000FFFFF', null],
  ['vw', '7E9', '223841', '804F1200', 120_000],
  ['vw', '77D', '221821', `01000FFFFF0002DC0800000064${'00'.repeat(28)}`, 187_400],
  ['hyundai', '7CE', '22B002', '000000000000000000002710', 16_093],
  ['toyota', '7DA', '220103', '0301D4C0', null],
  ['bmw', '618', '22DA23', '1FFFFFFF', null],
  ['ford', '728', '22DD01', '000000', null],
  ['ford', '728', '22DD01', '1E8481', null],
])('%s %s %s: %s is %s km', (key, replyId, request, data, km) => {
  expect(decode(key, replyId, request, data).km).toBe(km);
});

test('an answer of another length is not this value', () => {
  expect(decode('vw', '778', '2202BD', '0001D4C000000000000000')).toBeNull();
});

test('a miles flag is an inference, and both plausible byte orders are kept', () => {
  expect(decode('toyota', '7DA', '220103', '02002710')).toMatchObject({
    km: 16_093,
    evidence: 'inferred',
  });
  expect(decode('vw', '7E9', '223841', '00201C00')).toMatchObject({
    km: 210_432,
    otherOrder: { km: 184_320, kind: 'counter' },
  });
});

test('decodes BCD and miles', () => {
  expect(decodeMileage(customRow({ decode: 'bcd_km' }), '120000').km).toBe(120_000);
  expect(decodeMileage(customRow({ decode: 'bcd_km' }), '12A000').km).toBeNull();
  expect(decodeMileage(customRow({ unitMiles: true }), '0186A0').km).toBe(160_934);
});

test('reads the km stamped on a Volkswagen fault', () => {
  const stamp = (data) => decodeFaultStamp(familyNamed('vw').faultStamps, '1906013300FF', data);
  expect(stamp('0901060902B8033F1B0000')).toMatchObject({
    km: 212_763,
    kind: 'floor',
    record: 'fault_stamp',
  });
  expect(stamp('0901060902B80FFFFF').km).toBeNull();
  expect(stamp('09')).toBeNull();
});

test('every row reads back any mileage to within its step, and its marker as no value', () => {
  const rows = [...standardRows, ...families.flatMap((family) => family.rows)];
  const readBack = (row, km) =>
    decodeMileage([row], encodeMileage(row, km).slice(answerPrefix(row.requestHex).length)).km;
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 65_000 }), (km) =>
      rows.every((row) => Math.abs(readBack(row, km) - km) <= 14),
    ),
    { numRuns: 50 },
  );
  expect(rows.filter((row) => readBack(row, 'no_value') !== null)).toEqual([]);
});

test.each([
  { requestHex: '1003' },
  { requestHeader: '730' },
  { offset: 1 },
  { decode: 'uint' },
  { lenght: 3 },
])('the schema refuses a row with %j', (fault) => {
  expect(() => customRow(fault)).toThrow();
});

test.each([
  ['NM0', 'Ford'],
  ['NM1', 'Renault'],
  ['NM4', 'Fiat'],
  ['NMT', 'Toyota'],
  ['NLH', 'Hyundai'],
  ['NLA', 'Honda'],
  ['NL1', 'Togg'],
  ['JTH', 'Lexus'],
  ['JTD', 'Toyota'],
  ['1C4RJ', 'Jeep'],
  ['1C4RD', undefined],
])('a VIN that begins %s is a %s', (prefix, name) => {
  expect(makeFromVin(prefix.padEnd(17, '1'))?.name).toBe(name);
});

test.each([
  ['vw', 'Volkswagen'],
  ['SKODA', 'Škoda'],
  ['mercedes benz', 'Mercedes-Benz'],
  ['FİAT egea', 'Fiat'],
  ['tofas', 'Fiat'],
  ['Citroen', 'Citroën'],
  ['Lada', undefined],
])('the typed make %s is %s', (typed, name) => expect(makeFromName(typed)?.name).toBe(name));

test('the VIN decides for Opel, the bus for Jeep, and doubt gives no family', () => {
  const familyKey = (vin, make, bus) =>
    familyOf(identifyMake(vin?.padEnd(17, '1') ?? null, make), bus)?.key;
  expect([
    familyKey('W0L', 'Ford', 'can11'),
    familyKey('VXK', null, 'can11'),
    familyKey(null, 'Opel', 'can11'),
  ]).toEqual(['opel-gm', 'psa', undefined]);
  expect([
    familyKey('ZAC', null, 'can29'),
    familyKey(null, 'jeep', 'can11'),
    familyKey('WVW', null, 'legacy'),
  ]).toEqual(['fiat', 'jeep', undefined]);
});

test('coverage says where the dashboard figure must be typed', () => {
  expect(
    ['Ford', 'Fiat', 'Toyota', 'Peugeot'].map(
      (name) => coverageOfMake(makeFromName(name)).dashboard,
    ),
  ).toEqual(['read', 'maybe', 'type', 'type']);
});

test('docs/vehicles.md is what `npm run docs:vehicles` would write', () => {
  expect(readFileSync('docs/vehicles.md', 'utf8').replaceAll('\r', '')).toBe(vehiclesPage());
});
