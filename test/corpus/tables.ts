import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { makeFromName, makeFromVin } from '../../src/vehicles/makes';
import { families, standardRows } from '../../src/vehicles/profiles';

export function readCsv(path): any[] {
  return Papa.parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data;
}

export function checkSourceRow(row): string[] {
  const rows: any[] =
    row.family === 'any'
      ? standardRows
      : (families.find(({ key }) => key === row.family)?.rows ?? []);
  const isBundled = rows.some(
    (own) =>
      [
        own.module ?? 'by sender',
        own.requestHeader ?? 'broadcast',
        own.replyId ?? 'any',
        own.extendedAddress ?? '',
        own.requestHex,
        own.length + (own.orLonger ? '+' : ''),
        own.offset,
        own.bytes,
        own.byteOrder,
        own.scale,
        own.unitFrom ?? (own.unitMiles ? 'mi' : 'km'),
        own.kind,
        own.evidence,
        own.source,
      ].join() ===
        'module send reply ext request length offset bytes order scale unit kind evidence source'
          .split(' ')
          .map((column) => row[column])
          .join() &&
      (!row.no_value || own.noValue.includes(row.no_value)),
  );
  return isBundled ? [] : ['not in the profile file'];
}

export function checkAddressRow({ family: key, makes, source, ...modules }): string[] {
  const family = families.find((each) => each.key === key);
  const own = Object.fromEntries(
    (family?.addresses ?? []).map((at) => [
      at.module,
      `${at.requestHeader}${at.extendedAddress ? `+${at.extendedAddress}` : ''}/${at.replyId}`,
    ]),
  );
  return [
    ...Object.entries(modules)
      .filter(([role, ids]) => (own[role] ?? '') !== ids)
      .map(([role]) => `${role} differs`),
    ...makes
      .split(' ')
      .filter((make) => !makeFromName(make)?.candidates.some((each) => each.family === family))
      .map((make) => `${make} is missing`),
    ...((family?.addressSource ?? '') === source ? [] : ['the source differs']),
  ];
}

const OTHER_NAMES = {
  Fiat: ['Tofas', 'Ram 1200'],
  Jaguar: ['Daimler'],
  Citroën: ['Citro'],
  'Mercedes-Benz': ['Mercedes'],
  Chevrolet: ['GM'],
};

/** Where the public list knows a prefix of ours, it must name the same maker. */
export function checkPrefix([prefix, maker]): string[] {
  const make = prefix.length === 3 ? makeFromVin(`${prefix}ZZZZZZZZ123456`) : null;
  const isOurs = make?.candidates.some(({ family }) =>
    family.makes.some(({ vinPrefixes }) => vinPrefixes.includes(prefix)),
  );
  if (!make || !isOurs) return [];
  const isNamed = [make.name, ...(OTHER_NAMES[make.name] ?? [])].some((name) =>
    maker.toLowerCase().includes(name.toLowerCase()),
  );
  return isNamed ? [] : [`we say ${make.name}`];
}
