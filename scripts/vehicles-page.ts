import { localeFor } from '../src/i18n/locale';
import { coverageOf } from '../src/vehicles/coverage';
import { families, standardRows } from '../src/vehicles/profiles';
import { EVIDENCE_LEVELS, type Family, type Layout } from '../src/vehicles/profileSchema';

const { t } = localeFor('en');

const line = (cells: string[]): string => `| ${cells.join(' | ')} |`;
const table = (head: string[], rows: string[][]): string =>
  [line(head), line(head.map(() => '---')), ...rows.map(line)].join('\n');

function rowCells(row: Layout): string[] {
  const [repository] = row.source.split(' ');
  const reply = `${row.length}${row.orLonger ? '+' : ''} bytes${row.byteOrder === 'little' ? ', little-endian' : ''}${row.unitMiles ? ', miles' : ''}`;
  return [
    `\`${row.requestHex}\``,
    reply,
    row.kind,
    row.evidence,
    `[${row.source}](https://github.com/${repository})`,
  ];
}

const ROW_HEAD = ['Request', 'Reply', 'Kind', 'Evidence', 'Source'];

function familySection(family: Family): string {
  const { modules, dashboard } = coverageOf([family]);
  const names = family.makes.map(({ name, bus }) =>
    bus ? `${name} on ${bus.slice(3)}-bit CAN` : name,
  );
  const codesOnly = modules
    .filter(({ rows }) => rows.length === 0)
    .map(({ role }) => t(`report.module.${role}`));
  const rows = family.rows.map((row) => [
    t(`report.module.${row.module}`),
    `\`${row.replyId}\``,
    ...rowCells(row),
  ]);
  const { faultStamps, addressSource } = family;
  return [
    `## ${names.join(', ')}`,
    t(`coverage.dashboard.${dashboard}`),
    rows.length > 0 ? table(['Module', 'Id', ...ROW_HEAD], rows) : t('coverage.none'),
    faultStamps &&
      `Stored faults carry the mileage, which counts as a floor (${faultStamps.evidence}; ${faultStamps.source}).`,
    codesOnly.length > 0 && `${t('coverage.codesOnly')}: ${codesOnly.join(', ')}.`,
    addressSource && `Module addresses: ${addressSource}.`,
    `VIN prefixes: ${family.makes.flatMap(({ vinPrefixes }) => vinPrefixes).join(' ')}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** docs/vehicles.md */
export function vehiclesPage(): string {
  const sections = [
    `# ${t('coverage.title')}`,
    '`npm run docs:vehicles` writes this page from `src/vehicles/profiles.json`.',
    `${t('coverage.intro')} [Scoring](scoring.md) explains the kinds.`,
    table(
      ['Evidence', 'Meaning'],
      EVIDENCE_LEVELS.map((level) => [level, t(`coverage.legend.${level}`)]),
    ),
    '## Every car',
    t('coverage.standard'),
    table(ROW_HEAD, standardRows.map(rowCells)),
    ...families.map(familySection),
  ];
  return `${sections.join('\n\n')}\n`;
}
