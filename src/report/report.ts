import { z } from 'zod';

import { assess } from '../assessment/assess';
import {
  assessmentSchema,
  dashboardOf,
  earlierScanSchema,
  typedFiguresSchema,
} from '../assessment/assessment';
import type { EarlierScan } from '../assessment/assessment';
import { assessmentInput, scanRecordSchema } from '../scan/scanRecord';
import { vinSchema } from '../vehicles/moduleReading';

export const MAX_FIELD_LENGTH = 80;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_EARLIER_SCANS = 100;

export const fieldSchema = z.string().max(MAX_FIELD_LENGTH).nullable();

export const vehicleSchema = z.object({
  plate: fieldSchema,
  typedVin: vinSchema.nullable(),
  /** Which VIN the report goes by, once the user has chosen between two that differ. */
  vinChoice: z.enum(['read', 'typed']).nullable(),
  make: fieldSchema,
  model: fieldSchema,
  year: z.int().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const reportSchema = z.object({
  id: z.uuid(),
  isDemo: z.boolean(),
  isRestored: z.boolean(),
  device: z.object({ id: z.string().max(200), name: z.string().max(300) }),
  vehicle: vehicleSchema,
  scan: scanRecordSchema,
  typed: typedFiguresSchema,
  /** As they stood when the report was last scored. */
  earlierScans: z.array(earlierScanSchema).max(MAX_EARLIER_SCANS),
  assessment: assessmentSchema,
  notes: z.string().max(MAX_NOTES_LENGTH),
});
export type Report = z.infer<typeof reportSchema>;

export type UnscoredReport = Omit<Report, 'assessment' | 'earlierScans'>;

export function vinOf({ vehicle, scan }: Pick<Report, 'vehicle' | 'scan'>): string | null {
  return vehicle.vinChoice === 'typed'
    ? (vehicle.typedVin ?? scan.vin)
    : (scan.vin ?? vehicle.typedVin);
}

export function vinsDiffer({ vehicle, scan }: Pick<Report, 'vehicle' | 'scan'>): boolean {
  return vehicle.typedVin !== null && scan.vin !== null && vehicle.typedVin !== scan.vin;
}

export function scoreReport(report: UnscoredReport, earlierScans: EarlierScan[]): Report {
  const known = { typed: report.typed, earlierScans, chosenVin: vinOf(report) };
  return { ...report, earlierScans, assessment: assess(assessmentInput(report.scan, known)) };
}

/** What a later scan of the same car is held against. */
export function asEarlierScan({ assessment, scan, isRestored }: Report): EarlierScan | null {
  const dashboard = dashboardOf(assessment.readings);
  if (!dashboard) return null;
  const isInferred = isRestored || dashboard.record === 'typed';
  return { at: scan.startedAt, km: dashboard.km, isInferred };
}

export function reportNumber(id: string): string {
  return `KM-${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
