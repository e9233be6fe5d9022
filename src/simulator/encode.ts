import { answerPrefix } from '../obd/answers';
import { reverseBytes, sliceBytes, splitBytes, textToHex, toHex } from '../obd/hex';
import type { Layout } from '../vehicles/profileSchema';
import { KM_PER_MILE } from '../vehicles/units';

/** `no_value` gives the row's own marker, or all FF. */
export type Mileage = number | 'no_value';

/** An answer in the row's real byte layout. Modules count whole steps, so it rounds down. */
export function encodeMileage(row: Layout, km: Mileage, dashboardShowsMiles = false): string {
  const isMiles = row.unitMiles || (row.unitFrom !== undefined && dashboardShowsMiles);
  let field = row.noValue[0] ?? 'FF'.repeat(row.bytes);
  if (km !== 'no_value') {
    const steps = Math.floor(km / (isMiles ? KM_PER_MILE : 1) / row.scale + 1e-6);
    const digits =
      row.decode === 'bcd_km' ? `${steps}`.padStart(row.bytes * 2, '0') : toHex(steps, row.bytes);
    // A counter stops at its highest value.
    if (digits.length === row.bytes * 2)
      field = row.byteOrder === 'little' ? reverseBytes(digits) : digits;
  }
  const flag = row.unitFrom === 'flag' ? toHex(isMiles ? 2 : 1) : '';
  const data = (flag.padEnd(row.offset * 2, '0') + field).padEnd(row.length * 2, '0');
  return answerPrefix(row.requestHex) + data;
}

export function encodeCode(code: string): string {
  const firstDigit = 'PCBU'.indexOf(code.charAt(0)) * 4 + Number(code.charAt(1));
  return firstDigit.toString(16).toUpperCase() + code.slice(2);
}

export function encodeCodeList(request: string, codes: string[], isLegacy: boolean): string[] {
  const prefix = answerPrefix(request);
  const pairs = codes.map(encodeCode).join('');
  if (!isLegacy) return [prefix + toHex(codes.length) + pairs];
  return splitBytes(pairs || '00', 6).map((line) => prefix + line.padEnd(12, '0'));
}

export function encodeBroadcastVin(vin: string, isLegacy: boolean): string[] {
  if (!isLegacy) return [`490201${textToHex(vin)}`];
  return splitBytes(`000000${textToHex(vin)}`, 4).map(
    (line, index) => `4902${toHex(index + 1)}${line}`,
  );
}

// 59 06 | code | 09 | 01 | priority, count, ageing | km | time
export function encodeFaultRecord(request: string, km: Mileage): string {
  const stamp = km === 'no_value' ? '0FFFFF' : toHex(km, 3);
  return `5906${sliceBytes(request, 2, 3)}0901060102B8${stamp}0000000000`;
}
