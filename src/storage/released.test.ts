import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { disk } from '../../test/fakes/sqlite';
import { reportSchema } from '../report/report';
import { Database } from './database';
import { loadProfile } from './profile';
import { loadLog, loadReport } from './reports';
import { restoreBackup } from './restore';

const ID = '00000000-0000-4000-8000-000000000001';

// Each file was written by a released version, from the same demo scan. Never write one anew.
test.each(readdirSync('test/released'))('%s still opens whole', async (name) => {
  const file = readFileSync(`test/released/${name}`);
  const isBackup = name.startsWith('backup');
  disk.wipe();
  disk.file = isBackup ? undefined : gunzipSync(file);
  const database = await Database.open();
  await loadProfile(database);
  if (isBackup) await restoreBackup(database, file);

  expect(reportSchema.parse(await loadReport(database, ID))).toMatchObject({
    vehicle: { plate: '35 DEM 35' },
    scan: { vin: 'NM0DEM0ZZZZ900022' },
    typed: { inspection: { km: 150_000, date: '2026-02-01' } },
    assessment: {
      score: 0,
      rulesVersion: 1,
      findings: [{ differenceKm: 92_450 }, { vin: 'WF0DEM0ZZZZ900023' }],
    },
    notes: 'Sağ çamurluk boyalı',
  });
  expect((await loadLog(database, ID)).length).toBeGreaterThan(50);
  expect((await loadProfile(database)).profile.businessName).toBe('Örnek Otomotiv');
});
