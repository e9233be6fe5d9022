// Other people's data, read from ../shared and never committed.
import { existsSync, readFileSync } from 'node:fs';

import { checkFieldCase } from './fieldCases';
import { checkReply } from './replies';
import { checkAddressRow, checkPrefix, checkSourceRow, readCsv } from './tables';

const SHARED = '../shared';

const readLines = (path) =>
  readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line));

const hasShared = existsSync(SHARED);
if (!hasShared && !process.env.REPLIES) {
  console.log(`Skipped the corpus suite: ${SHARED} is absent.`);
  process.exit(0);
}

const suites: any[] = [
  [
    'logged replies',
    readLines(process.env.REPLIES ?? `${SHARED}/vehicles/replies.jsonl`),
    checkReply,
  ],
];
if (hasShared) {
  suites.push(['field cases', readLines(`${SHARED}/adapter/field-cases.jsonl`), checkFieldCase]);
  const tableProblems = [
    ...readCsv(`${SHARED}/vehicles/sources.csv`).flatMap((row) =>
      checkSourceRow(row).map((p) => `${row.family} ${row.request}: ${p}`),
    ),
    ...readCsv(`${SHARED}/vehicles/addresses.csv`).flatMap((row) =>
      checkAddressRow(row).map((p) => `${row.family}: ${p}`),
    ),
    ...Object.entries(JSON.parse(readFileSync(`${SHARED}/vehicles/wmi.json`, 'utf8'))).flatMap(
      (entry) => checkPrefix(entry).map((p) => `${entry}: ${p}`),
    ),
  ];
  console.log(
    tableProblems.join('\n') ||
      'The profile file agrees with the source tables and the list of VIN prefixes.',
  );
  if (tableProblems.length) process.exitCode = 1;
}

const counts = suites.map(([name, cases, check]) => {
  const failures = cases.filter((each) => {
    const problems = check(each);
    if (problems.length)
      console.log(`${each.id ?? `${each.vehicle} ${each.request}`}: ${problems.join('; ')}`);
    return problems.length;
  });
  return { name, passed: cases.length - failures.length, failed: failures.length };
});
const total = (key) => counts.reduce((sum, count) => sum + count[key], 0);
for (const { name, passed, failed } of counts)
  console.log(`${name}: ${passed} passed, ${failed} failed`);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
if (total('failed')) process.exitCode = 1;
