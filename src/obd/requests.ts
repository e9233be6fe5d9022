/** The standard requests, which mean the same on every make. */
export const REQUEST = {
  supportedPids: '0100',
  supportedPidsTwoPages: '010020',
  warningLamp: '0101',
  speed: '010D',
  distanceSinceCleared: '0131',
  vin: '0902',
  lifetimeDistance: '0917',
  storedCodes: '03',
  pendingCodes: '07',
  permanentCodes: '0A',
  moduleVin: '22F190',
  /** Codes that are failing now (01) or confirmed (08). */
  moduleCodes: '190209',
} as const;

/** Asks for the records stored with one three-byte trouble code. */
export function faultRecordRequest(codeHex: string): string {
  return `1906${codeHex}FF`;
}

/** For the optional mileage PIDs, the bitmap that says whether a module has them. */
export const BITMAP_REQUESTS: Record<string, string> = {
  '0131': '0120',
  '01A6': '01A0',
  '0917': '0900',
};
