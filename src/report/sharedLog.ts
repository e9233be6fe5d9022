import type { Exchange } from '../obd/link';
import { maskLog } from '../scan/maskLog';
import { writeScanLog } from '../scan/scanLog';
import type { Report } from './report';

/** A report's scan log in the format of `--replay`, with every VIN's serial masked. */
export function sharedLog({ scan, isDemo, vehicle }: Report, log: Exchange[]): string {
  const vins = [scan.vin, ...scan.modules.map(({ vin }) => vin), vehicle.typedVin];
  return writeScanLog(
    scan,
    isDemo,
    maskLog(
      log,
      vins.filter((vin) => vin !== null),
    ),
  );
}
