import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { NOTHING_TYPED } from '../../src/assessment/assessment';
import { scoreReport } from '../../src/report/report';
import { randomCar } from '../../src/simulator/testing/randomCars';
import { scanSimulated } from '../../src/simulator/testing/scanSimulated';

const DIFFERENT_CARS = 200;
const HOUR_MS = 3_600_000;

export const plateOf = (index) =>
  `${`${(index % 81) + 1}`.padStart(2, '0')} ${'ABCDEFGHJK'[index % 10]}${'LMNPRSTUVYZ'[index % 11]} ${10_000 + Math.floor(index / 2)}`;

/** A backup file of seeded cars, oldest first, each report with a plate and VIN of its own. */
export async function backupOf(count, { withLogs = false } = {}) {
  const samples = [];
  for (let seed = 0; seed < Math.min(count, DIFFERENT_CARS); seed++) {
    const { car, dashboardKm } = randomCar(seed, { lowered: seed % 5 === 0 });
    const typed = { ...NOTHING_TYPED, dashboard: dashboardKm };
    const { record: scan, log } = await scanSimulated({ car }, { typed });
    const vehicle = {
      plate: null,
      typedVin: null,
      vinChoice: null,
      make: null,
      model: null,
      year: null,
    };
    const unscored = {
      id: '',
      isDemo: true,
      isRestored: false,
      device: { id: 'demo', name: 'Demo' },
      vehicle,
      scan,
      typed,
      notes: '',
    };
    samples.push({ report: scoreReport(unscored, []), log: withLogs ? log : [] });
  }

  const letterhead = { displayName: null, businessName: null, phone: null, logo: null };
  const lines = [
    Buffer.from(
      `${JSON.stringify({ format: 'odometer-checker-backup', version: 1, reports: count, letterhead })}\n`,
    ),
  ];
  for (let index = 0; index < count; index++) {
    const { report, log } = samples[index % samples.length];
    const at = new Date(Date.UTC(2027, 0, 1) - (count - index) * HOUR_MS).toISOString();
    const own = {
      ...report,
      id: randomUUID(),
      vehicle: { ...report.vehicle, plate: plateOf(index) },
      scan: { ...report.scan, startedAt: at, finishedAt: at },
    };
    const text = JSON.stringify({ report: own, log }).replaceAll(
      report.scan.vin,
      `${report.scan.vin.slice(0, 11)}${100_001 + index}`,
    );
    lines.push(Buffer.from(`${text}\n`));
  }
  return gzipSync(Buffer.concat(lines));
}
