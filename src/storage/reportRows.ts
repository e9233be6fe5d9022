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
  const { modules, startedAt, finishedAt, vin: readVin, ...record } = report.scan;
  const { findings: found, score, band, rulesVersion, ...weighing } = report.assessment;
  const { vin, status, openPoint, dashboardKm } = summarize(report);
  const searchText = [vehicle.plate, readVin, vehicle.typedVin]
    .map((text) => foldText(text ?? ''))
    .join(' ');
  const moduleVins = modules.map((module) => module.vin);
  return {
    vehicle: {
      id,
      ...vehicle,
      vin,
      readVin,
      moduleVins,
      notes,
      searchText,
      createdAt: startedAt,
      band,
    },
    scan: {
      id,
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
    },
    details: { scanId: id, record, typed, earlierScans, weighing },
    modules: modules.map(
      ({ id: replyId, role, status: moduleStatus, failure, values, codes, readAt }, position) => ({
        scanId: id,
        position,
        replyId,
        module: role,
        status: moduleStatus,
        failure,
        mileageValues: values,
        troubleCodes: codes,
        readAt,
      }),
    ),
    findings: found.map((finding, position) => {
      const withoutVin = { ...finding, vin: undefined };
      return { scanId: id, position, finding: withoutVin };
    }),
  };
}

export function fromRows(rows: ReportRows): Report {
  const { id, isDemo, isRestored, deviceId, deviceName, startedAt, finishedAt } = rows.scan;
  const { score, band, rulesVersion } = rows.scan;
  const { plate, typedVin, vinChoice, make, model, year, readVin, moduleVins, notes } =
    rows.vehicle;
  const { record, typed, earlierScans, weighing } = rows.details;
  const modules = rows.modules.map((row) => ({
    id: row.replyId,
    role: row.module,
    status: row.status,
    failure: row.failure,
    values: row.mileageValues,
    vin: moduleVins[row.position] ?? null,
    codes: row.troubleCodes,
    readAt: row.readAt,
  }));
  const found = rows.findings.map(({ finding }) =>
    finding.type === 'different_vin'
      ? { ...finding, vin: modules.find((module) => module.id === finding.moduleId)?.vin ?? '' }
      : finding,
  );
  return {
    id,
    isDemo,
    isRestored,
    device: { id: deviceId, name: deviceName },
    vehicle: { plate, typedVin, vinChoice, make, model, year },
    scan: { ...record, startedAt, finishedAt, vin: readVin, modules },
    typed,
    earlierScans,
    assessment: { ...weighing, score, band, rulesVersion, findings: found },
    notes,
  };
}
