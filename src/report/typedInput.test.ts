import fc from 'fast-check';

import {
  dateField,
  mileageField,
  plateField,
  toFormText,
  vehicleFormSchema,
  vinField,
  yearField,
} from './typedInput';

const outcome = (field, text) => {
  const { data, error } = field.safeParse(text);
  return error ? error.issues[0].message : data;
};

test.each([
  '120000',
  '120.000',
  '120,000',
  '120 000 km',
  ' 120\u00A0000KM ',
  "120'000",
  '120.000,4',
  '120,000.9 km.',
  '120000,5',
  '0120000',
])('%j is 120,000', (text) => {
  expect(outcome(mileageField, text).figure).toBe(120_000);
});

test.each([
  ['120.5', 'mileageAmbiguous'],
  ['12,00', 'mileageAmbiguous'],
  ['1.200,000', 'mileageAmbiguous'],
  ['1200.000', 'mileageAmbiguous'],
  ['120 bin', 'mileage'],
  ['-5', 'mileage'],
  ['1e5', 'mileage'],
  ['0', 'mileageRange'],
  ['2.000.001', 'mileageRange'],
  ['  ', null],
])('the mileage %j gives %s', (text, problem) => expect(outcome(mileageField, text)).toBe(problem));

test('any mileage reads back as either language writes it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2_000_000 }),
      fc.constantFrom('tr', 'en', 'fr', 'de-CH'),
      (km, tag) => outcome(mileageField, km.toLocaleString(tag)).figure === km,
    ),
  );
});

test('no text makes a field throw', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      for (const field of [dateField, mileageField, plateField, vinField, yearField])
        expect(() => field.safeParse(text)).not.toThrow();
    }),
  );
});

test.each([
  [plateField, '34 abc 123', '34 ABC 123'],
  [plateField, '34bİm12', '34 BIM 12'],
  [plateField, '06-a-1234', '06 A 1234'],
  [plateField, 'm-ib  1234e', 'M-IB 1234E'],
  [plateField, 'geçici 7', 'GEÇİCİ 7'],
  [vinField, ' wvw dem0 zzzz-900011\r\n', 'WVWDEM0ZZZZ900011'],
  [vinField, 'WVWDEMOZZZZ900011', 'vinLetters'],
  [vinField, 'WVWDEM0ZZZZ90001', 'vinLength'],
  [vinField, 'WVWDEM0ZZZZ90001Ş', 'vinCharacters'],
  [dateField, '4.5.2026', '2026-05-04'],
  [dateField, '04/05/2026', '2026-05-04'],
  [dateField, '2026-05-04', '2026-05-04'],
  [dateField, '04052026', '2026-05-04'],
  [dateField, '31.02.2026', 'date'],
  [dateField, '4.5.26', 'date'],
  [yearField, '2019', 2019],
  [yearField, '19', 'year'],
])('field %#: %p %j gives %j', (field, text, result) => expect(outcome(field, text)).toBe(result));

test('an inspection needs both parts, and cannot follow the scan', () => {
  const problem = (fields) =>
    outcome(
      vehicleFormSchema(() => '2027-01-06T12:00:00Z'),
      { ...toFormText(), ...fields },
    );
  expect(problem({ inspectionKm: '5' })).toBe('needsDate');
  expect(problem({ inspectionDate: '1.1.2026' })).toBe('needsKm');
  expect(problem({ inspectionKm: '5', inspectionDate: '8.1.2027' })).toBe('dateAfterScan');
  expect(problem({ dashboard: '62,137 mi' }).typed).toMatchObject({
    dashboard: 62_137,
    dashboardUnit: 'mi',
  });
});
