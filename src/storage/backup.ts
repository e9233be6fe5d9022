import { Deflate } from 'pako';
import type { z } from 'zod';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupRefused,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_REPORTS,
} from './backupFormat';
import type { headerSchema } from './backupFormat';
import type { Database } from './database';
import { loadProfile } from './profile';
import { selectLogs, selectReports } from './reportTables';
import { scans } from './schema';

const BATCH = 100;

export async function writeBackup(database: Database): Promise<Uint8Array> {
  const { displayName, businessName, phone, logo } = (await loadProfile(database)).profile;
  return database.read(async (sql) => {
    const ids = (await sql.select({ id: scans.id }).from(scans).orderBy(scans.startedAt)).map(
      ({ id }) => id,
    );
    const gzip = new Deflate({ gzip: true });
    const writeLine = (value: object): void => void gzip.push(`${JSON.stringify(value)}\n`);

    writeLine({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      reports: ids.length,
      letterhead: { displayName, businessName, phone, logo },
    } satisfies z.infer<typeof headerSchema>);
    for (let at = 0; at < ids.length; at += BATCH) {
      const batch = ids.slice(at, at + BATCH);
      const logs = await selectLogs(sql, batch);
      for (const report of await selectReports(sql, batch))
        writeLine({ report, log: logs.get(report.id) ?? [] });
    }
    gzip.push('', true);

    // A backup that could not be restored is worse than a refusal.
    if (gzip.result.length > MAX_BACKUP_BYTES || ids.length > MAX_BACKUP_REPORTS)
      throw new BackupRefused('too_large');
    return gzip.result;
  });
}
