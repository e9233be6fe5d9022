import { and, desc, eq, inArray, sql as raw } from 'drizzle-orm';

import type { Band } from '../assessment/assessment';
import type { CsvRow } from '../report/csv';
import { foldText } from '../vehicles/foldText';
import type { Database } from './database';
import { scans, vehicles } from './schema';

export interface ListFilter {
  search: string;
  band: Band | null;
}

const { startedAt, status, score, openPoint, dashboardKm, isDemo, isRestored } = scans;
const { id, plate, vin, model, year, band, notes } = vehicles;
const make = raw<string | null>`coalesce(${vehicles.make}, ${scans.make})`;
const COLUMNS = {
  id,
  startedAt,
  status,
  plate,
  vin,
  make,
  model,
  year,
  score,
  band,
  openPoint,
  dashboardKm,
  isDemo,
  isRestored,
  notes,
};

/** Newest first. Only the rows asked for are read from their tables. */
export async function listReports(
  database: Database,
  filter: ListFilter,
  offset: number,
  limit: number,
): Promise<CsvRow[]> {
  const search = foldText(filter.search);
  if (search === '' && filter.search.trim() !== '') return [];
  const matches = and(
    search === '' ? undefined : raw`instr(${vehicles.searchText}, ${search}) > 0`,
    filter.band === null ? undefined : eq(band, filter.band),
  );
  const newestFirst = [desc(vehicles.createdAt), desc(id)];
  return database.read((sql) => {
    const page = sql
      .select({ id })
      .from(vehicles)
      .where(matches)
      .orderBy(...newestFirst)
      .limit(limit)
      .offset(offset);
    return sql
      .select(COLUMNS)
      .from(vehicles)
      .innerJoin(scans, eq(scans.id, id))
      .where(inArray(id, page))
      .orderBy(...newestFirst);
  });
}
