import { textToHex } from './hex';
import { readLampStatus, readSupportedPids } from './liveData';
import { mergeCodes, readModuleFaults, readStandardCodes } from './troubleCodes';
import { joinVinLines, readVin } from './vin';

test.each([
  ['01330000', 'can11', ['P0133']],
  ['010133', 'can11', ['P0133']],
  ['0133000000', 'can11', ['P0133']],
  ['00', 'can11', []],
  ['03226D4031C121', 'can29', ['P226D', 'C0031', 'U0121']],
  ['013380200000', 'legacy', ['P0133', 'B0020']],
  ['050133', 'can11', null],
])('reads the codes in 43 %s on %s', (data, bus: any, codes) => {
  expect(readStandardCodes(data, bus)).toEqual(codes);
});

test("reads a module's faults with their status, and skips those that were only tested", () => {
  expect(readModuleFaults('FF403114098020000801330050')).toEqual([
    { code: 'C0031', status: 'active', codeHex: '403114' },
    { code: 'B0020', status: 'stored', codeHex: '802000' },
  ]);
  expect(readModuleFaults('FF4031')).toBeNull();
});

test('lists a code once, with its weightiest status', () => {
  expect(
    mergeCodes([
      { code: 'P0133', status: 'pending' },
      { code: 'P0133', status: 'active' },
    ]),
  ).toEqual([{ code: 'P0133', status: 'active' }]);
});

test.each([
  ['WVWDEM0ZZZZ900011\0\0\0', 'WVWDEM0ZZZZ900011'],
  ['  wvwdem0zzzz900011 ', 'WVWDEM0ZZZZ900011'],
  ['MMMDEM0ZZZZ900011', 'MMMDEM0ZZZZ900011'],
  ['\0'.repeat(17), null],
  ['\xFF'.repeat(17), null],
  ['0'.repeat(17), null],
  ['X'.repeat(17), null],
  ['-'.repeat(17), null],
  ['00000000000900011', null],
  ['WVWDEM0ZZZZ000000', null],
  ['ZZZ900011        ', null],
])('reads the VIN field %j', (text, vin) => {
  expect(readVin(textToHex(text))).toBe(vin);
});

test('joins the five K-line parts of a VIN, and waits for a missing one', () => {
  const lines = ['0100000057', '0256574445', '034D305A5A', '045A5A3930', '0530303131'];
  expect(readVin(joinVinLines([...lines].reverse()))).toBe('WVWDEM0ZZZZ900011');
  expect(joinVinLines(lines.slice(1))).toBeNull();
});

test('reads bitmaps and the lamp', () => {
  expect(readSupportedPids('800800012000008000')).toEqual({
    pids: [0x01, 0x0d, 0x20, 0x31],
    pages: 2,
  });
  expect(readLampStatus('82076500')).toEqual({ lampOn: true, codeCount: 2 });
});
