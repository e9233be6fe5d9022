import { eq, sql as raw } from 'drizzle-orm';

import type { Database } from './database';
import { clearCache } from './files';
import { devices, profiles, unsavedScans, vehicles } from './schema';

/** Its scan, readings, findings, codes and log go with the vehicle row. */
export async function deleteReport(database: Database, id: string): Promise<void> {
  await database.write((sql) => sql.delete(vehicles).where(eq(vehicles.id, id)));
  clearCache();
}

/** Keeps only the language and the accepted disclaimer, which say nothing of a person or a car. */
export async function deleteEverything(database: Database): Promise<void> {
  await database.write(async (sql) => {
    for (const table of [vehicles, unsavedScans, devices]) await sql.delete(table);
    const blank = { displayName: null, businessName: null, phone: null, logo: null };
    await sql
      .update(profiles)
      .set({ ...blank, role: 'buyer', unit: 'km', preferredDeviceId: null });
  });
  clearCache();
  // Gives the space back.
  await database.read((sql) => sql.run(raw`VACUUM`));
}
