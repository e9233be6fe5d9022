import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';

import type { EarlierScan } from '../assessment/assessment';
import type { Exchange } from '../obd/link';
import {
  MAX_EARLIER_SCANS,
  scoreReport,
  vinOf,
  type Report,
  type UnscoredReport,
} from '../report/report';
import { maskedLog } from '../report/maskedLog';
import type { TypedDetails } from '../report/typedInput';
import type { Database, Sql } from './database';
import { insertReports, selectLogs, selectReports, updateReport } from './reportTables';
import { scans, unsavedScans, vehicles } from './schema';

export interface UnsavedScan {
  report: UnscoredReport;
  log: Exchange[];
}

/** Demo scans meet only demo scans. */
async function earlierScansOf(sql: Sql, report: UnscoredReport): Promise<EarlierScan[]> {
  const vin = vinOf(report);
  if (!vin) return [];
  const rows = await sql
    .select({ at: scans.startedAt, km: scans.dashboardKm, isInferred: scans.isDashboardInferred })
    .from(vehicles)
    .innerJoin(scans, eq(scans.id, vehicles.id))
    .where(
      and(
        eq(vehicles.vin, vin),
        eq(scans.isDemo, report.isDemo),
        lt(scans.startedAt, report.scan.startedAt),
        isNotNull(scans.dashboardKm),
      ),
    )
    .orderBy(desc(scans.dashboardKm))
    .limit(MAX_EARLIER_SCANS);
  return rows.flatMap(({ km, ...rest }) => (km === null ? [] : [{ ...rest, km }]));
}

async function selectReport(sql: Sql, id: string): Promise<Report> {
  const [report] = await selectReports(sql, [id]);
  if (!report) throw new Error(`There is no report ${id}`);
  return report;
}

/** Scores the scan against the car's history, and saves it in one transaction. */
export function saveScan(
  database: Database,
  { report: unscored, log }: UnsavedScan,
): Promise<Report> {
  return database.write(async (sql) => {
    const report = scoreReport(unscored, await earlierScansOf(sql, unscored));
    await insertReports(sql, [{ report, log: maskedLog(report, log) }]);
    await sql.delete(unsavedScans);
    return report;
  });
}

export function loadReport(database: Database, id: string): Promise<Report> {
  return database.read((sql) => selectReport(sql, id));
}

/** With every VIN's serial masked. */
export function loadLog(database: Database, id: string): Promise<Exchange[]> {
  return database.read(async (sql) => (await selectLogs(sql, [id])).get(id) ?? []);
}

/** Scores the report again only if a figure or the VIN changed, so that new rules alter no old score. */
export function correctReport(
  database: Database,
  id: string,
  { vehicle, typed }: TypedDetails,
): Promise<void> {
  return database.write(async (sql) => {
    const before = await selectReport(sql, id);
    const after = { ...before, vehicle, typed };
    const scoredOn = (report: Report): string => {
      const { dashboard, dashboardUnit, dashboardConfirmed, inspection } = report.typed;
      return [
        vinOf(report),
        dashboard,
        dashboardUnit,
        dashboardConfirmed,
        inspection?.km,
        inspection?.date,
      ].join();
    };
    const isSame = scoredOn(before) === scoredOn(after);
    await updateReport(sql, isSame ? after : scoreReport(after, await earlierScansOf(sql, after)));
  });
}

export async function saveNotes(database: Database, id: string, notes: string): Promise<void> {
  await database.write((sql) => sql.update(vehicles).set({ notes }).where(eq(vehicles.id, id)));
}

/** There is only ever one: the user settles it before the next scan can start. */
export function keepUnsaved(database: Database, unsaved: UnsavedScan | null): Promise<void> {
  return database.write(async (sql) => {
    await sql.delete(unsavedScans);
    if (unsaved) await sql.insert(unsavedScans).values(unsaved);
  });
}

export async function loadUnsaved(database: Database): Promise<UnsavedScan | null> {
  return (await database.read((sql) => sql.select().from(unsavedScans).limit(1)))[0] ?? null;
}
