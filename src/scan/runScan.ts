import type { Adapter } from '../obd/adapter';
import type { Exchange } from '../obd/link';
import type { Make } from '../vehicles/makes';
import { Scan, type ScanInput } from './scan';
import type { ScanRecord } from './scanRecord';
import { runSession, type StopReason } from './session';
import type { Steps } from './steps';

export type ScanEvent =
  /** `soFar` gives what a crash right now should not lose; null until there is a reading. */
  | { type: 'steps'; steps: Steps; soFar(): ScanRecord | null }
  | { type: 'make'; make: Make | null }
  | { type: 'link'; state: 'reconnecting' | 'restored' };

export type ScanError = Exclude<StopReason, 'cancelled'> | 'adapter_unreachable';

export type ScanOutcome =
  /** Completed, or partial if `record.cutShortBy` is set. */
  | { kind: 'finished'; record: ScanRecord; log: Exchange[] }
  | { kind: 'failed'; error: ScanError; log: Exchange[] }
  | { kind: 'cancelled' };

export interface ScanOptions extends ScanInput {
  signal?: AbortSignal;
  onEvent?(event: ScanEvent): void;
}

const hasReading = (record: ScanRecord): boolean =>
  record.modules.some(({ values }) => values.length > 0);

/** One whole scan over an open adapter. */
export async function runScan(adapter: Adapter, options: ScanOptions): Promise<ScanOutcome> {
  const { signal, onEvent } = options;
  const onStep = (scan: Scan): void => {
    const soFar = (): ScanRecord | null => [scan.record('interrupted')].find(hasReading) ?? null;
    onEvent?.({ type: 'steps', steps: scan.steps, soFar });
  };
  let started: Scan | undefined;
  const { stoppedBy, log } = await runSession(
    adapter,
    { signal, onLink: (state) => onEvent?.({ type: 'link', state }) },
    (session) => {
      started = new Scan(adapter, session, options, {
        onStep,
        onMake: (make) => onEvent?.({ type: 'make', make }),
      });
      return started.run();
    },
  );

  if (stoppedBy === 'cancelled' || !started) return { kind: 'cancelled' };
  if (stoppedBy === 'vehicle_moving') return { kind: 'failed', error: stoppedBy, log };
  const record = started.record(stoppedBy);
  // After a dropped link the user decides, even if there is only a VIN to keep.
  const isWorthKeeping =
    hasReading(record) || (stoppedBy === 'link_lost' && started.steps.ignition === 'ok');
  if (stoppedBy && !isWorthKeeping) return { kind: 'failed', error: stoppedBy, log };
  return { kind: 'finished', record, log };
}
