import { byteLength, readUint, sliceBytes } from './hex';

// Service 01. Each function takes the data that follows the echoed service and PID.

const PAGE_SIZE = 0x20;

export interface SupportedPids {
  pids: number[];
  /** How many bitmaps of 32 were read. */
  pages: number;
}

// BE 1F A8 13 | 20 | 80 01 80 01        PIDs 01 to 20, then, if both were asked, PIDs 21 to 40
export function readSupportedPids(data: string): SupportedPids | null {
  if (byteLength(data) < 4) return null;
  const hasSecondPage = byteLength(data) >= 9 && readUint(data, 4) === PAGE_SIZE;
  const pages = [sliceBytes(data, 0, 4), ...(hasSecondPage ? [sliceBytes(data, 5, 4)] : [])];
  const bits = pages.map((page) => parseInt(page, 16).toString(2).padStart(32, '0')).join('');
  const pids = [...bits].flatMap((bit, index) => (bit === '1' ? [index + 1] : []));
  return { pids, pages: pages.length };
}

/** `maybe`: the PID lies past the pages read, and the last of them says that more follow. */
export function supportOf(supported: SupportedPids, pid: number): 'yes' | 'no' | 'maybe' {
  const lastKnown = supported.pages * PAGE_SIZE;
  if (pid <= lastKnown) return pid === 0 || supported.pids.includes(pid) ? 'yes' : 'no';
  return supported.pids.includes(lastKnown) ? 'maybe' : 'no';
}

export function readSpeedKmh(data: string): number | null {
  return byteLength(data) >= 1 ? readUint(data) : null;
}

// 82 07 65 00        the top bit is the lamp, the other seven count the stored codes
export function readLampStatus(data: string): { lampOn: boolean; codeCount: number } | null {
  if (byteLength(data) < 1) return null;
  return { lampOn: (readUint(data) & 0x80) !== 0, codeCount: readUint(data) & 0x7f };
}

export function readDistanceKm(data: string): number | null {
  return byteLength(data) === 2 ? readUint(data, 0, 2) : null;
}
