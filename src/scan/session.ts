import type { Adapter } from '../obd/adapter';
import { AdapterFault } from '../obd/atCommands';
import type { Exchange } from '../obd/link';
import { ObdBus } from '../obd/obdBus';
import { Requester } from '../obd/requester';
import { LinkError } from '../obd/transport';
import type { CutShort } from './scanRecord';

export const SCAN_CAP_MS = 180_000;
export const RECONNECT_MS = 20_000;
export const MAX_LOG_CHARS = 500_000;
const RECONNECT_PAUSE_MS = 1_000;

export type StopReason = Exclude<CutShort, 'interrupted'> | 'cancelled' | 'vehicle_moving';

export class Stopped extends Error {
  constructor(readonly reason: StopReason) {
    super(reason);
  }
}

export interface Session {
  requester: Requester;
  bus: ObdBus;
}

export interface SessionOptions {
  signal?: AbortSignal;
  onLink?(state: 'reconnecting' | 'restored'): void;
}

async function reconnect(adapter: Adapter, { onLink }: SessionOptions): Promise<void> {
  const { link, clock } = adapter;
  onLink?.('reconnecting');
  const cancelDeadline = clock.after(RECONNECT_MS, () => link.interrupt(new Stopped('link_lost')));
  try {
    // A write can fail on a link that the platform still holds open.
    await link.disconnect();
    while (!link.connected) {
      await adapter.open().catch((error: unknown) => {
        if (!(error instanceof LinkError || error instanceof AdapterFault)) throw error;
        return link.settle(RECONNECT_PAUSE_MS);
      });
    }
  } finally {
    cancelDeadline();
  }
  onLink?.('restored');
}

/** Runs one conversation with the car under the time cap, with cancel and reconnect, and logs it. */
export async function runSession(
  adapter: Adapter,
  options: SessionOptions,
  converse: (session: Session) => Promise<void>,
): Promise<{ stoppedBy: StopReason | null; log: Exchange[] }> {
  const { link, clock } = adapter;
  const { signal } = options;
  const log: Exchange[] = [];
  let loggedChars = 0;
  link.onExchange = (exchange) => {
    loggedChars += exchange.reply.length;
    if (loggedChars <= MAX_LOG_CHARS) log.push(exchange);
  };
  const cancel = (): void => link.interrupt(new Stopped('cancelled'));
  const cancelCap = clock.after(SCAN_CAP_MS, () => link.interrupt(new Stopped('time_limit')));
  signal?.addEventListener('abort', cancel);
  if (signal?.aborted) cancel();

  const requester = new Requester(adapter, () => reconnect(adapter, options));
  try {
    adapter.forgetSettings();
    await converse({ requester, bus: new ObdBus(requester) });
    // The readings are complete; a failure of this courtesy must not cost them.
    await adapter.restoreSearch().catch(() => {});
    return { stoppedBy: null, log };
  } catch (error) {
    if (error instanceof Stopped) return { stoppedBy: error.reason, log };
    if (error instanceof AdapterFault) return { stoppedBy: 'adapter_fault', log };
    throw error;
  } finally {
    cancelCap();
    signal?.removeEventListener('abort', cancel);
    link.onExchange = null;
    link.resume();
  }
}
