import { inArray } from 'drizzle-orm';
import { Inflate } from 'pako';
import type { z } from 'zod';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupRefused,
  headerSchema,
  lineSchema,
  MAX_BACKUP_REPORTS,
  MAX_LINE_CHARS,
} from './backupFormat';
import type { Database, Sql } from './database';
import { prepareLogo } from './logo';
import { insertReports, type LoggedReport } from './reportTables';
import { profiles, scans } from './schema';

const BATCH = 100;
const GZIP_MARK = [0x1f, 0x8b];
/** Small, since a slice may unpack to a thousand times its size. */
const SLICE_BYTES = 8_192;

type Header = z.infer<typeof headerSchema>;

function* jsonLines(file: Uint8Array): Generator<unknown> {
  if (GZIP_MARK.some((byte, at) => file[at] !== byte)) throw new BackupRefused('foreign');
  const gunzip = new Inflate({ to: 'string' });
  let text = '';
  let isWhole = false;
  gunzip.onData = (chunk) => (text += chunk as unknown as string);
  gunzip.onEnd = (status) => (isWhole = status === 0);
  for (let at = 0; at < file.length; at += SLICE_BYTES) {
    gunzip.push(file.subarray(at, at + SLICE_BYTES));
    const lines = text.split('\n');
    text = lines.pop() ?? '';
    if (text.length > MAX_LINE_CHARS) throw new BackupRefused('too_large');
    for (const line of lines) yield JSON.parse(line);
  }
  if (!isWhole || text !== '') throw new BackupRefused('damaged');
}

/** Any failure to make sense of the file becomes this refusal. */
function orRefuse<T>(reason: BackupRefused['reason'], read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw error instanceof BackupRefused ? error : new BackupRefused(reason);
  }
}

function readHeader(lines: Generator<unknown>): Header {
  const first = orRefuse('foreign', () => lines.next().value) as Partial<Header> | null;
  if (first?.format !== BACKUP_FORMAT) throw new BackupRefused('foreign');
  if (Number(first.version) > BACKUP_VERSION) throw new BackupRefused('newer');
  const header = orRefuse('damaged', () => headerSchema.parse(first));
  if (header.reports > MAX_BACKUP_REPORTS) throw new BackupRefused('too_large');
  return header;
}

/** Returns how many were new. A report that is already here stays as it is. */
async function addNew(sql: Sql, batch: LoggedReport[]): Promise<number> {
  const byId = new Map(batch.map((each) => [each.report.id, each]));
  const known = await sql
    .select({ id: scans.id })
    .from(scans)
    .where(inArray(scans.id, [...byId.keys()]));
  for (const { id } of known) byId.delete(id);
  await insertReports(
    sql,
    [...byId.values()].map(({ report, log }) => ({ report: { ...report, isRestored: true }, log })),
  );
  return byId.size;
}

/** The file's letterhead fills only what is blank here. */
async function fillLetterhead(sql: Sql, letterhead: Header['letterhead']): Promise<void> {
  const [own] = await sql.select().from(profiles);
  const { logo } = letterhead;
  const checkedLogo =
    logo && (await prepareLogo(logo).catch(() => Promise.reject(new BackupRefused('damaged'))));
  await sql.update(profiles).set({
    displayName: own?.displayName ?? letterhead.displayName,
    businessName: own?.businessName ?? letterhead.businessName,
    phone: own?.phone ?? letterhead.phone,
    logo: own?.logo ?? checkedLogo,
  });
}

/** Merges a backup in one transaction: all of it, or nothing. */
export async function restoreBackup(
  database: Database,
  file: Uint8Array,
): Promise<{ added: number; skipped: number }> {
  const lines = jsonLines(file);
  const header = readHeader(lines);
  return database.write(async (sql) => {
    let added = 0;
    for (let read = 0; read < header.reports; read += BATCH) {
      const batch = Array.from({ length: Math.min(BATCH, header.reports - read) }, () =>
        orRefuse('damaged', () => lineSchema.parse(lines.next().value)),
      );
      added += await addNew(sql, batch);
    }
    if (!orRefuse('damaged', () => lines.next().done)) throw new BackupRefused('damaged');
    await fillLetterhead(sql, header.letterhead);
    return { added, skipped: header.reports - added };
  });
}
