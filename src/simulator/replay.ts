import { requestOf } from '../obd/answers';
import type { Clock } from '../obd/clock';
import type { Exchange } from '../obd/link';
import { PROTOCOL } from '../obd/target';
import { LinkError, type Transport, type TransportListener } from '../obd/transport';
import type { ScanLog } from '../scan/scanLog';
import { applySetting, BANNER, freshSettings } from './elmSettings';
import { TIMING } from './timing';

/** Follows the header through a dialogue, so that a request is known by where it went. */
function addressFollower(): (command: string) => string {
  let settings = freshSettings(PROTOCOL.search);
  return (command) => {
    if (command === 'ATZ' || command === 'ATWS') settings = freshSettings(PROTOCOL.search);
    if (command.startsWith('AT')) {
      applySetting(settings, command);
      return command;
    }
    const { header, extendedAddress } = settings;
    const isBroadcast = header === null || header === '7DF' || header === 'DB33F1';
    const to = [isBroadcast ? 'broadcast' : header, extendedAddress].filter(Boolean).join('+');
    return `${to}:${requestOf(command)}`;
  };
}

/** Answers each request as the logged car did, in whatever order it is asked. */
export class ReplayAdapter implements Transport {
  /** Requests that the log does not hold; they got `NO DATA`. */
  readonly unrecorded = new Set<string>();
  private readonly queues = new Map<string, Exchange[]>();
  private readonly keyOf = addressFollower();
  private listener: TransportListener | null = null;
  private isGone = false;
  private cancelReply = (): void => {};

  constructor(
    private readonly log: ScanLog,
    private readonly clock: Clock,
  ) {
    const keyOf = addressFollower();
    for (const exchange of log.exchanges) {
      const key = keyOf(exchange.send);
      this.queues.set(key, [...(this.queues.get(key) ?? []), exchange]);
    }
    // The log begins after the adapter was first identified.
    this.queues.set('ATI', [{ send: 'ATI', reply: `${log.firmware ?? BANNER}\r\r>`, ms: 0 }]);
  }

  async connect(listener: TransportListener): Promise<void> {
    if (this.isGone) throw new LinkError('The log ends here');
    this.listener = listener;
  }

  async disconnect(): Promise<void> {
    this.cancelReply();
    this.listener = null;
  }

  async write(text: string): Promise<void> {
    const exchange = this.next(text.trim());
    this.cancelReply();
    if (exchange.end === 'timeout' || exchange.end === 'overflow') return;
    this.cancelReply = this.clock.after(exchange.ms, () => {
      if (exchange.end !== 'link_lost') return this.listener?.onData(exchange.reply);
      const later = this.log.exchanges.slice(this.log.exchanges.indexOf(exchange) + 1);
      this.isGone = later.every(({ send }) => send === 'ATI');
      this.listener?.onClose();
    });
  }

  private next(send: string): Exchange {
    const key = this.keyOf(send);
    const queue = this.queues.get(key) ?? [];
    // The last answer stands for every later asking; a dropped link happens once.
    const recorded = queue.length > 1 || queue[0]?.end === 'link_lost' ? queue.shift() : queue[0];
    if (recorded) return recorded;
    if (send.startsWith('AT')) return { send, reply: 'OK\r\r>', ms: TIMING.roundTrip };
    this.unrecorded.add(key);
    return { send, reply: 'NO DATA\r\r>', ms: TIMING.roundTrip };
  }
}
