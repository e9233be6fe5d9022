import { eq, sql as raw } from 'drizzle-orm';

import type { Database } from './database';
import { clearCache } from './files';
import { devices, profiles, scans, unsavedScans, vehicles } from './schema';

/** Indexes that outgrow the page cache are rebuilt several times more slowly. */
const REWRITE_CACHE_KB = 64_000;
const USUAL_CACHE_KB = 2_000;

/**
 * `secure_delete` zeroes a deleted row, but not the stale copies that SQLite leaves when it moves
 * rows between pages. Emptying a table zeroes its pages whole, so the vehicles are written anew;
 * a VACUUM would do the same for every reading and log too, and take a hundred times as long.
 * A foreign key on that table would turn the emptying back into row-by-row deletes.
 */
export async function deleteReport(database: Database, id: string): Promise<void> {
  await database.write(async (sql) => {
    await sql.delete(scans).where(eq(scans.id, id));
    await sql.run(raw.raw(`PRAGMA cache_size = -${REWRITE_CACHE_KB}`));
    await sql.run(raw`CREATE TEMP TABLE kept AS SELECT * FROM ${vehicles} WHERE id <> ${id}`);
    await sql.delete(vehicles);
    await sql.run(raw`INSERT INTO ${vehicles} SELECT * FROM kept`);
    await sql.run(raw`DROP TABLE kept`);
    await sql.run(raw.raw(`PRAGMA cache_size = -${USUAL_CACHE_KB}`));
  });
  clearCache();
}

/** Keeps only the language and the accepted disclaimer, which say nothing of a person or a car. */
export async function deleteEverything(database: Database): Promise<void> {
  await database.write(async (sql) => {
    for (const table of [scans, vehicles, unsavedScans, devices]) await sql.delete(table);
    const blank = { displayName: null, businessName: null, phone: null, logo: null };
    await sql
      .update(profiles)
      .set({ ...blank, role: 'buyer', unit: 'km', preferredDeviceId: null });
  });
  clearCache();
  // Gives the space back.
  await database.read((sql) => sql.run(raw`VACUUM`));
}
