import { asEarlierScan, type Report } from '../report/report';
import { summarize } from '../report/summary';
import { foldText } from '../vehicles/foldText';
import type { findings, moduleReadings, scanDetails, scans, vehicles } from './schema';

export interface ReportRows {
  vehicle: typeof vehicles.$inferSelect;
  scan: typeof scans.$inferSelect;
  details: typeof scanDetails.$inferSelect;
  modules: (typeof moduleReadings.$inferSelect)[];
  findings: (typeof findings.$inferSelect)[];
}

export function toRows(report: Report): ReportRows {
  const { id, isDemo, isRestored, device, vehicle, typed, earlierScans, notes } = report;
  const { modules, startedAt, finishedAt, ...record } = report.scan;
  const { findings: found, score, band, rulesVersion, ...weighing } = report.assessment;
  const { vin, status, openPoint, dashboardKm } = summarize(report);
  const searchText = [vehicle.plate, record.vin, vehicle.typedVin]
    .map((text) => foldText(text ?? ''))
    .join(' ');
  return {
    vehicle: { id, ...vehicle, vin, createdAt: startedAt },
    scan: {
      id,
      vehicleId: id,
      deviceId: device.id,
      deviceName: device.name,
      startedAt,
      finishedAt,
      status,
      score,
      band,
      openPoint,
      rulesVersion,
      make: record.make,
      dashboardKm,
      isDashboardInferred: asEarlierScan(report)?.isInferred ?? false,
      isDemo,
      isRestored,
      searchText,
      notes,
    },
    details: { scanId: id, record, typed, earlierScans, weighing },
    modules: modules.map(({ id: replyId, role, values, codes, ...rest }, position) => ({
      ...rest,
      scanId: id,
      position,
      replyId,
      module: role,
      mileageValues: values,
      troubleCodes: codes,
    })),
    findings: found.map((finding, position) => ({ scanId: id, position, finding })),
  };
}

export function fromRows(rows: ReportRows): Report {
  const {
    id,
    isDemo,
    isRestored,
    deviceId,
    deviceName,
    startedAt,
    finishedAt,
    score,
    band,
    rulesVersion,
    notes,
  } = rows.scan;
  const { plate, typedVin, vinChoice, make, model, year } = rows.vehicle;
  const { record, typed, earlierScans, weighing } = rows.details;
  const modules = rows.modules.map((row) => ({
    id: row.replyId,
    role: row.module,
    status: row.status,
    failure: row.failure,
    values: row.mileageValues,
    vin: row.vin,
    codes: row.troubleCodes,
    readAt: row.readAt,
  }));
  return {
    id,
    isDemo,
    isRestored,
    device: { id: deviceId, name: deviceName },
    vehicle: { plate, typedVin, vinChoice, make, model, year },
    scan: { ...record, startedAt, finishedAt, modules },
    typed,
    earlierScans,
    assessment: {
      ...weighing,
      score,
      band,
      rulesVersion,
      findings: rows.findings.map(({ finding }) => finding),
    },
    notes,
  };
}
