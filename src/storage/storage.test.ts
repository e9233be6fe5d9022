import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

import { disk } from '../../test/fakes/sqlite';
import { unsavedScan } from '../../test/reports';
import { maskedLog } from '../report/maskedLog';
import { writeBackup } from './backup';
import { Database, DatabaseTooNew } from './database';
import { deleteEverything, deleteReport } from './erase';
import { loadProfile, saveProfile } from './profile';
import { listReports } from './reportList';
import { correctReport, keepUnsaved, loadLog, loadReport, saveNotes, saveScan } from './reports';
import { restoreBackup } from './restore';

async function setup() {
  disk.wipe();
  const database = await Database.open();
  await loadProfile(database);
  return database;
}
const save = async (database, demo, options = {}) =>
  saveScan(database, await unsavedScan(demo, options));
const list = (database, search = '', band = null) =>
  listReports(database, { search, band }, 0, 1000);
const dump = () =>
  JSON.stringify(
    disk.database
      .exec("SELECT name FROM sqlite_master WHERE type = 'table'")[0]
      .values.map(([name]) => disk.database.exec(`SELECT * FROM ${name}`)),
  );

test('a report and its log come back whole after the file is closed', async () => {
  const database = await setup();
  const unsaved = await unsavedScan('focus-abs', {
    form: { plate: "34 '; DROP --", inspectionKm: '150.000', inspectionDate: '1.2.2026' },
    notes: 'Çizik 🚗\n"var"',
  });
  const saved = await saveScan(database, unsaved);
  disk.bytes();
  const reopened = await Database.open();
  expect([await loadReport(reopened, saved.id), await loadLog(reopened, saved.id)]).toEqual([
    saved,
    maskedLog(saved, unsaved.log),
  ]);
});

test('a database of a newer version is refused and left alone', async () => {
  await setup();
  disk.database.exec('PRAGMA user_version = 99');
  const before = disk.bytes();
  await expect(Database.open()).rejects.toThrow(DatabaseTooNew);
  expect(disk.bytes().equals(before)).toBe(true);
});

test.each([
  ['34bim', 1],
  ['BİM', 1],
  ['bım', 1],
  [' 34-bim 12 ', 1],
  ['900071', 1],
  ['dem0', 2],
  ['%', 0],
  ['12NLA', 0],
])('the search %j finds %s', async (search, found) => {
  const database = await setup();
  await save(database, 'civic', { form: { plate: '34 BIM 12' } });
  await save(database, 'bmw');
  expect(await list(database, search)).toHaveLength(found);
});

describe('history', () => {
  const later = { at: '2027-06-01T10:00:00Z' };

  test('holds a scan against earlier ones of the same VIN, never later ones', async () => {
    const database = await setup();
    await save(database, 'first-visit');
    expect((await save(database, 'second-visit', later)).assessment.findings).toMatchObject([
      { type: 'cluster_lower', differenceKm: 40_000 },
    ]);
    expect(
      (await save(database, 'second-visit', { at: '2026-01-01T10:00:00Z' })).assessment.findings,
    ).toEqual([]);
  });

  test.each([
    [true, false],
    [false, true],
  ])('never mixes demo (%s) and real scans', async (first, second) => {
    const database = await setup();
    await save(database, 'first-visit', { isDemo: first });
    expect(
      (await save(database, 'second-visit', { ...later, isDemo: second })).earlierScans,
    ).toEqual([]);
  });

  test('takes a restored scan as unconfirmed', async () => {
    const source = await setup();
    await save(source, 'first-visit');
    const backup = await writeBackup(source);
    const database = await setup();
    await restoreBackup(database, backup);
    expect((await save(database, 'second-visit', later)).assessment).toMatchObject({
      findings: [],
      openPoints: ['unconfirmed_above'],
    });
  });
});

test('a score from older rules stands until a figure is corrected', async () => {
  const database = await setup();
  const { id, vehicle, typed } = await save(database, 'egea');
  disk.database.exec('UPDATE scans SET score = 77, rulesVersion = 0');
  await correctReport(database, id, { vehicle: { ...vehicle, plate: '16 E 16' }, typed });
  expect((await loadReport(database, id)).assessment).toMatchObject({ score: 77, rulesVersion: 0 });
  await correctReport(database, id, { vehicle, typed: { ...typed, dashboard: 50_000 } });
  expect(await list(database)).toMatchObject([
    { score: 0, band: 'significant', dashboardKm: 50_000 },
  ]);
});

test('after deletes among many reports, no plate or VIN of theirs is left in the file', async () => {
  const database = await setup();
  const { report, log } = await unsavedScan('focus-abs');
  const cars = Array.from({ length: 600 }, (_, index) => {
    const serial = `${100_000 + ((index * 7919) % 900_000)}`;
    return { id: randomUUID(), plate: `34 XY ${serial}`, serial };
  });
  for (const [index, { id, plate, serial }] of cars.entries()) {
    const own = JSON.parse(
      JSON.stringify(report).replaceAll('900023', serial).replaceAll('900022', serial),
    );
    const unsaved = {
      report: { ...own, id, vehicle: { ...own.vehicle, plate } },
      log: log.slice(0, index % 20),
    };
    await keepUnsaved(database, unsaved);
    await saveScan(database, unsaved);
    await saveNotes(database, cars[(index * 31) % (index + 1)].id, 'n'.repeat(index));
  }
  const deleted = cars.filter((_, index) => index % 3 === 0);
  for (const { id } of deleted) await deleteReport(database, id);

  const file = disk.bytes().toString('latin1');
  const isInFile = ({ serial }) =>
    ['ZZZZ', 'XY ', 'XY'].some((before) => file.includes(before + serial));
  expect(deleted.filter(isInFile)).toEqual([]);
  expect(file).not.toContain(Buffer.from('00022').toString('hex'));
  expect(cars.filter(isInFile)).toHaveLength(400);
});

test.each(['save', 'delete', 'wipe', 'restore'])(
  'a %s that stops at any statement changes nothing',
  async (name) => {
    const other = await setup();
    await save(other, 'bmw');
    const backup = await writeBackup(other);
    const database = await setup();
    const { id } = await save(database, 'civic');
    const unsaved = await unsavedScan('passat');
    const action = {
      save: () => saveScan(database, unsaved),
      delete: () => deleteReport(database, id),
      wipe: () => deleteEverything(database),
      restore: () => restoreBackup(database, backup),
    }[name];

    const before = dump();
    const states = new Set();
    for (let statements = 0, hasFailed = true; hasFailed; statements++) {
      disk.statementsLeft = statements;
      hasFailed = await action().then(
        () => false,
        () => true,
      );
      states.add(dump());
    }
    expect([...states]).toEqual([before, dump()]);
  },
);

describe('backup', () => {
  const logo = `data:image/png;base64,${readFileSync('assets/favicon.png', 'base64')}`;
  let backup, reports;
  beforeAll(async () => {
    const database = await setup();
    await saveProfile(database, { businessName: 'Yıldız Oto', phone: '0212', logo });
    reports = [
      await save(database, 'faults', { notes: 'Şüphe yok 🚗'.repeat(70), isDemo: true }),
      await save(database, 'focus-abs'),
    ];
    backup = Buffer.from(await writeBackup(database));
  });
  const edited = (change) => gzipSync(change(gunzipSync(backup).toString()));

  test('restores every report, marked, and fills only blank profile fields', async () => {
    const database = await setup();
    await saveProfile(database, { phone: '0312' });
    expect(await restoreBackup(database, backup)).toEqual({ added: 2, skipped: 0 });
    for (const report of reports)
      expect(await loadReport(database, report.id)).toEqual({ ...report, isRestored: true });
    expect((await loadProfile(database)).profile).toMatchObject({
      businessName: 'Yıldız Oto',
      phone: '0312',
      logo,
    });
  });

  test('merges without duplicates, and keeps what was changed here', async () => {
    const database = await setup();
    await restoreBackup(database, backup);
    await saveNotes(database, reports[0].id, 'newer');
    await deleteReport(database, reports[1].id);
    expect(await restoreBackup(database, backup)).toEqual({ added: 1, skipped: 1 });
    expect((await loadReport(database, reports[0].id)).notes).toBe('newer');
  });

  test.each([
    ['an empty file', () => Buffer.alloc(0), 'foreign'],
    ['a picture', () => readFileSync('assets/favicon.png'), 'foreign'],
    ["another program's archive", () => gzipSync('{"format":"other"}\n'), 'foreign'],
    [
      'a newer version',
      () => edited((text) => text.replace('"version":1', '"version":2')),
      'newer',
    ],
    ['a cut file', () => backup.subarray(0, -5), 'damaged'],
    ['a file cut in half', () => backup.subarray(0, backup.length / 2), 'damaged'],
    [
      'a flipped bit',
      () => Buffer.from(backup).fill(backup.at(-6) ^ 1, backup.length - 6, backup.length - 5),
      'damaged',
    ],
    [
      'a missing report',
      () => edited((text) => text.replace('"reports":2', '"reports":3')),
      'damaged',
    ],
    [
      'an extra report',
      () => edited((text) => text.replace('"reports":2', '"reports":1')),
      'damaged',
    ],
    [
      'an impossible score',
      () => edited((text) => text.replace('"score":0', '"score":101')),
      'damaged',
    ],
    [
      'a logo that is no image',
      () => edited((text) => text.replace(/base64,[^"]+/, 'base64,AAAA')),
      'damaged',
    ],
    [
      'too many reports',
      () => edited((text) => text.replace('"reports":2', '"reports":200001')),
      'too_large',
    ],
    ['a line without end', () => gzipSync(Buffer.alloc(50_000_000, 'a')), 'too_large'],
  ])('refuses %s and changes nothing', async (_, file, reason) => {
    const database = await setup();
    const before = dump();
    await expect(restoreBackup(database, file())).rejects.toMatchObject({ reason });
    expect(dump()).toBe(before);
  });
});
