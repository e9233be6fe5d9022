import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  Assessment,
  Band,
  EarlierScan,
  MileageFinding,
  VinFinding,
  OpenPoint,
  TypedFigures,
} from '../assessment/assessment';
import type { Exchange } from '../obd/link';
import type { TroubleCode } from '../obd/troubleCodes';
import type { UnscoredReport, Vehicle } from '../report/report';
import type { ScanRecord } from '../scan/scanRecord';
import type { ModuleReading } from '../vehicles/moduleReading';

// After a change here, run `npx drizzle-kit generate`. JSON columns need a migration too.

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  displayName: text(),
  businessName: text(),
  phone: text(),
  logo: text(),
  role: text({ enum: ['dealer', 'inspector', 'buyer'] })
    .notNull()
    .default('buyer'),
  unit: text({ enum: ['km', 'mi'] })
    .notNull()
    .default('km'),
  /** Null follows the phone. */
  language: text({ enum: ['tr', 'en'] }),
  disclaimerAcceptedAt: text(),
  preferredDeviceId: text(),
});

export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  name: text().notNull(),
  firmware: text(),
  lastConnectedAt: text().notNull(),
});

/**
 * One row per scan, under the scan's id. Every plate, VIN and note stands here and nowhere else,
 * so that a delete can afford to rewrite all pages that ever held one. See erase.ts.
 */
export const vehicles = sqliteTable(
  'vehicles',
  {
    id: text().primaryKey(),
    /** The VIN that the report goes by. */
    vin: text(),
    readVin: text(),
    typedVin: text(),
    vinChoice: text().$type<Vehicle['vinChoice']>(),
    /** In the order of the scan's modules. */
    moduleVins: text({ mode: 'json' }).$type<(string | null)[]>().notNull(),
    plate: text(),
    make: text(),
    model: text(),
    year: integer(),
    notes: text().notNull(),
    /** The plate and VINs, folded. */
    searchText: text().notNull(),
    /** The scan's start and band again, so that the list is searched and paged in one index. */
    createdAt: text().notNull(),
    band: text().$type<Band>().notNull(),
  },
  (table) => [
    index('vehicles_by_vin').on(table.vin),
    index('vehicles_listing').on(table.createdAt, table.id, table.band, table.searchText),
  ],
);

export const scans = sqliteTable('scans', {
  id: text().primaryKey(),
  deviceId: text().notNull(),
  deviceName: text().notNull(),
  startedAt: text().notNull(),
  finishedAt: text().notNull(),
  status: text({ enum: ['completed', 'partial'] }).notNull(),
  score: integer(),
  band: text().$type<Band>().notNull(),
  openPoint: text().$type<OpenPoint>(),
  rulesVersion: integer().notNull(),
  /** The make that the scan went by, for a report with none typed. */
  make: text(),
  dashboardKm: integer(),
  isDashboardInferred: integer({ mode: 'boolean' }).notNull(),
  isDemo: integer({ mode: 'boolean' }).notNull(),
  isRestored: integer({ mode: 'boolean' }).notNull(),
});

// The inferred type is drizzle's own long column builder.
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
const scanId = () =>
  text()
    .notNull()
    .references(() => scans.id, { onDelete: 'cascade' });

/** Kept apart so that the rows which the list reads stay narrow. */
export const scanDetails = sqliteTable('scan_details', {
  scanId: scanId().primaryKey(),
  record: text({ mode: 'json' })
    .$type<Omit<ScanRecord, 'vin' | 'modules' | 'startedAt' | 'finishedAt'>>()
    .notNull(),
  typed: text({ mode: 'json' }).$type<TypedFigures>().notNull(),
  earlierScans: text({ mode: 'json' }).$type<EarlierScan[]>().notNull(),
  weighing: text({ mode: 'json' })
    .$type<Omit<Assessment, 'findings' | 'score' | 'band' | 'rulesVersion'>>()
    .notNull(),
});

export const moduleReadings = sqliteTable(
  'module_readings',
  {
    scanId: scanId(),
    position: integer().notNull(),
    replyId: text().notNull(),
    module: text().$type<ModuleReading['role']>().notNull(),
    status: text().$type<ModuleReading['status']>().notNull(),
    failure: text().$type<ModuleReading['failure']>(),
    /** Each with its raw bytes and km. */
    mileageValues: text({ mode: 'json' }).$type<ModuleReading['values']>().notNull(),
    /** Null: not read. Descriptions are looked up when shown, in the reader's language. */
    troubleCodes: text({ mode: 'json' }).$type<TroubleCode[]>(),
    readAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scanId, table.position] })],
);

export const findings = sqliteTable(
  'findings',
  {
    scanId: scanId(),
    position: integer().notNull(),
    finding: text({ mode: 'json' }).$type<MileageFinding | Omit<VinFinding, 'vin'>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scanId, table.position] })],
);

/** Stored with the VINs already masked. */
export const scanLogs = sqliteTable('scan_logs', {
  scanId: scanId().primaryKey(),
  exchanges: text({ mode: 'json' }).$type<Exchange[]>().notNull(),
});

/** The scan in progress, kept step by step in case the app is closed. */
export const unsavedScans = sqliteTable('unsaved_scans', {
  report: text({ mode: 'json' }).$type<UnscoredReport>().notNull(),
  log: text({ mode: 'json' }).$type<Exchange[]>().notNull(),
});
