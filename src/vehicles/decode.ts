import { answerPrefix } from '../obd/answers';
import { byteLength, readUint, reverseBytes, sliceBytes, splitBytes } from '../obd/hex';
import type { MileageValue } from './moduleReading';
import type { Family, Layout } from './profileSchema';
import { KM_PER_MILE, MAX_PLAUSIBLE_KM } from './units';

const UNIT_FLAG: Record<string, 'km' | 'mi'> = { '01': 'km', '02': 'mi' };

function unitOf(row: Layout, data: string): MileageValue['unit'] | null {
  if (row.unitFrom === 'flag') return UNIT_FLAG[sliceBytes(data, 0, 1)] ?? null;
  return row.unitFrom ?? (row.unitMiles ? 'mi' : 'km');
}

function readKm(row: Layout, data: string): number | null {
  const unit = unitOf(row, data);
  if (!unit) return null;
  const plausible = splitBytes(sliceBytes(data, row.offset, row.bytes * row.repeat), row.bytes)
    .map((field) => (row.byteOrder === 'little' ? reverseBytes(field) : field))
    .filter((field) => !/^F+$/.test(field) && !row.noValue.includes(field))
    .map((field) => (row.decode === 'bcd_km' ? readBcd(field) : parseInt(field, 16)))
    .map((steps) => steps * row.scale * (unit === 'mi' ? KM_PER_MILE : 1))
    .filter((km) => km > 0 && km <= MAX_PLAUSIBLE_KM);
  return plausible.length > 0 ? Math.max(1, Math.round(Math.max(...plausible))) : null;
}

function readBcd(field: string): number {
  return /^\d+$/.test(field) ? Number(field) : NaN;
}

/**
 * Decodes one answer with the variants of its request: the first that fits and holds a value.
 * Null if none fits its length, since such an answer is something else.
 */
export function decodeMileage(variants: Layout[], data: string): MileageValue | null {
  const length = byteLength(data);
  const fitting = variants
    .filter((row) => length === row.length || (row.orLonger && length > row.length))
    .map((row) => ({ row, km: readKm(row, data) }));
  const chosen = fitting.find(({ km }) => km !== null) ?? fitting[0];
  if (!chosen) return null;

  const { row, km } = chosen;
  const other = fitting.find((each) => each.row.byteOrder !== row.byteOrder);
  const unit = unitOf(row, data) ?? 'km';
  return {
    request: row.requestHex,
    rawHex: answerPrefix(row.requestHex) + data,
    km,
    unit,
    kind: row.kind,
    otherOrder: km && other?.km ? { km: other.km, kind: other.row.kind } : null,
    record: row.record ?? row.kind,
    // That the flag 02 means miles is our inference.
    evidence: row.unitFrom === 'flag' && unit === 'mi' ? 'inferred' : row.evidence,
    source: row.source,
    isStandard: !('replyId' in row),
    reads: 'once',
  };
}

const FIRST_RECORD = 0x01;

// 09 | 01 | 06 09 02 B8 | 03 3F 1B | …        status, record number, other fields, km
export function decodeFaultStamp(
  stamps: NonNullable<Family['faultStamps']>,
  request: string,
  data: string,
): MileageValue | null {
  if (readUint(data, 1) !== FIRST_RECORD) return null;
  const layout: Layout = {
    ...stamps,
    requestHex: request,
    length: stamps.offset + 3,
    orLonger: true,
    decode: 'uint24_km',
    bytes: 3,
    scale: 1,
    byteOrder: 'big',
    repeat: 1,
    unitMiles: false,
    kind: 'floor',
    record: 'fault_stamp',
  };
  const value = decodeMileage([layout], data);
  return value && { ...value, isStandard: false };
}
