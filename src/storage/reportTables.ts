import { eq, inArray } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Exchange } from '../obd/link';
import type { Report } from '../report/report';
import type { Sql } from './database';
import { fromRows, toRows } from './reportRows';
import { findings, moduleReadings, scanDetails, scanLogs, scans, vehicles } from './schema';

/** Keeps a statement well under SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

export interface LoggedReport {
  report: Report;
  log: Exchange[];
}

async function insertAll<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let at = 0; at < rows.length; at += ROWS_PER_INSERT) {
    await sql.insert(table).values(rows.slice(at, at + ROWS_PER_INSERT));
  }
}

export async function insertReports(sql: Sql, reports: LoggedReport[]): Promise<void> {
  const rows = reports.map(({ report }) => toRows(report));
  await insertAll(
    sql,
    vehicles,
    rows.map(({ vehicle }) => vehicle),
  );
  await insertAll(
    sql,
    scans,
    rows.map(({ scan }) => scan),
  );
  await insertAll(
    sql,
    scanDetails,
    rows.map(({ details }) => details),
  );
  await insertAll(
    sql,
    moduleReadings,
    rows.flatMap(({ modules }) => modules),
  );
  await insertAll(
    sql,
    findings,
    rows.flatMap((each) => each.findings),
  );
  await insertAll(
    sql,
    scanLogs,
    reports.map(({ report, log }) => ({ scanId: report.id, exchanges: log })),
  );
}

/** Writes what a correction can change. The car's readings and the log are left alone. */
export async function updateReport(sql: Sql, report: Report): Promise<void> {
  const { id } = report;
  const rows = toRows(report);
  await sql.update(vehicles).set(rows.vehicle).where(eq(vehicles.id, id));
  await sql.update(scans).set(rows.scan).where(eq(scans.id, id));
  await sql.update(scanDetails).set(rows.details).where(eq(scanDetails.scanId, id));
  await sql.delete(findings).where(eq(findings.scanId, id));
  await insertAll(sql, findings, rows.findings);
}

export async function selectReports(sql: Sql, ids: string[]): Promise<Report[]> {
  const heads = await sql
    .select({ scan: scans, vehicle: vehicles, details: scanDetails })
    .from(scans)
    .innerJoin(vehicles, eq(vehicles.id, scans.id))
    .innerJoin(scanDetails, eq(scanDetails.scanId, scans.id))
    .where(inArray(scans.id, ids));
  const modules = await sql
    .select()
    .from(moduleReadings)
    .where(inArray(moduleReadings.scanId, ids))
    .orderBy(moduleReadings.position);
  const found = await sql
    .select()
    .from(findings)
    .where(inArray(findings.scanId, ids))
    .orderBy(findings.position);
  return heads.map((head) => {
    const isOwn = ({ scanId }: { scanId: string }): boolean => scanId === head.scan.id;
    return fromRows({ ...head, modules: modules.filter(isOwn), findings: found.filter(isOwn) });
  });
}

export async function selectLogs(sql: Sql, ids: string[]): Promise<Map<string, Exchange[]>> {
  const rows = await sql.select().from(scanLogs).where(inArray(scanLogs.scanId, ids));
  return new Map(rows.map(({ scanId, exchanges }) => [scanId, exchanges]));
}
