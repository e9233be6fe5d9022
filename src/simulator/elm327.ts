import { requestOf } from '../obd/answers';
import { splitBytes } from '../obd/hex';
import { busOf, PROTOCOL, type BusKind } from '../obd/target';
import type { SimulatedCar } from './car';
import { framesOnBus, sendId, sharesBus, type BusFrame } from './carBus';
import { applySetting, BANNER, freshSettings, type ElmSettings } from './elmSettings';
import { TIMING } from './timing';

/** Ways in which cheap clones differ from the real chip. */
export interface Quirks {
  /** Commands that begin with one of these patterns get a question mark. */
  lacks?: string[];
  countDigit?: 'no_data' | 'refused' | 'ignored' | 'counts_frames';
  twoByteRequests?: boolean;
  echoStaysOn?: boolean;
  /** It says OK to clearing the filter, and does not. */
  keepsFilter?: boolean;
}

export interface Printout {
  lines: string[];
  /** The adapter's own time, without the round trip. */
  busyMs: number;
}

export interface SentRequest {
  /** The CAN id, with `+` and the extended address if there is one. */
  to: string;
  request: string;
}

function print(line: string, bus: BusKind, { headers, spaces }: ElmSettings): string {
  const idDigits = { can11: 3, can29: 8, legacy: 6 }[bus];
  const id = line.slice(0, idDigits);
  const bytes = splitBytes(line.slice(idDigits));
  const withoutHeaders = bus === 'legacy' ? bytes.slice(0, -1) : bytes.slice(1);
  const parts = headers ? [...(bus === 'can11' ? [id] : splitBytes(id)), ...bytes] : withoutHeaders;
  return spaces ? `${parts.join(' ')} ` : parts.join('');
}

/** The chip: a command in, the lines that it prints and the time that it takes out. */
export class Elm327 {
  settings = freshSettings(PROTOCOL.search);
  readonly sent: SentRequest[] = [];
  savedProtocol: number = PROTOCOL.search;
  /** Lets a fault lose, swap or delay frames before the chip hears them. */
  disturb: (frames: BusFrame[]) => BusFrame[] = (frames) => frames;

  constructor(
    readonly car: SimulatedCar,
    private readonly quirks: Quirks = {},
  ) {}

  get echoes(): boolean {
    return this.settings.echo || this.quirks.echoStaysOn === true;
  }

  restart(): void {
    this.settings = freshSettings(this.savedProtocol);
  }

  run(command: string): Printout {
    if (this.quirks.lacks?.some((lacking) => new RegExp(`^${lacking}`).test(command)))
      return { lines: ['?'], busyMs: 0 };
    if (command.startsWith('AT')) return this.runAtCommand(command);
    return /^[0-9A-F]{2,15}$/.test(command)
      ? this.runRequest(command)
      : { lines: ['?'], busyMs: 0 };
  }

  private runAtCommand(command: string): Printout {
    const { settings } = this;
    if (command === 'ATZ' || command === 'ATWS') {
      this.restart();
      return {
        lines: ['', BANNER],
        busyMs: command === 'ATZ' ? TIMING.fullReset : TIMING.warmReset,
      };
    }
    const protocol = settings.protocol || `A${settings.foundProtocol ?? 0}`;
    const told = { ATI: BANNER, ATDPN: `${protocol}` }[command];
    if (told) return { lines: [told], busyMs: 0 };
    const isIgnored = this.quirks.keepsFilter && /^AT(CRA|AR)$/.test(command);
    const isAccepted = isIgnored || applySetting(settings, command);
    if (isAccepted && command.startsWith('ATSP')) this.savedProtocol = settings.protocol;
    return { lines: [isAccepted ? 'OK' : '?'], busyMs: 0 };
  }

  private runRequest(command: string): Printout {
    const { settings, quirks, car } = this;
    const digit = command.slice(requestOf(command).length);
    const request = requestOf(command).slice(0, quirks.twoByteRequests ? 4 : undefined);
    if (digit === '0' || (digit && quirks.countDigit === 'refused'))
      return { lines: ['?'], busyMs: 0 };
    if (digit && quirks.countDigit === 'no_data')
      return { lines: ['NO DATA'], busyMs: this.timerMs };

    const searches = !settings.protocol && settings.foundProtocol === null;
    const searchMs = searches ? TIMING.protocolSearch : 0;
    const progress = searches ? ['SEARCHING...'] : [];
    if (searches && !car.ignitionOn)
      return { lines: [...progress, 'UNABLE TO CONNECT'], busyMs: searchMs };
    if (searches) settings.foundProtocol = car.protocol;

    const protocol = settings.protocol || (settings.foundProtocol ?? car.protocol);
    const bus = busOf(protocol);
    if (!sharesBus(car, protocol)) {
      return {
        lines: [bus === 'legacy' ? 'BUS INIT: ...ERROR' : 'CAN ERROR'],
        busyMs: this.timerMs,
      };
    }
    const to = [sendId(settings, protocol), settings.extendedAddress].filter(Boolean).join('+');
    this.sent.push({ to, request });
    const count = digit && quirks.countDigit !== 'ignored' ? parseInt(digit, 16) : Infinity;
    const { heard, busyMs } = this.listen(
      this.disturb(framesOnBus(car, settings, protocol, request)),
      count,
    );
    const lines = heard.map(({ line }) => print(line, bus, settings));
    return {
      lines: [...progress, ...(lines.length ? lines : ['NO DATA'])],
      busyMs: searchMs + busyMs,
    };
  }

  private get timerMs(): number {
    const { timerMs, adaptiveTiming } = this.settings;
    return adaptiveTiming ? Math.min(timerMs, TIMING.adaptiveTimer) : timerMs;
  }

  /** The timer starts again with each frame, and does not run once the count is met. */
  private listen(frames: BusFrame[], count: number): { heard: BusFrame[]; busyMs: number } {
    const heard: BusFrame[] = [];
    let lastAtMs = 0;
    let replies = 0;
    for (const frame of frames) {
      if (frame.atMs - lastAtMs > this.timerMs) break;
      heard.push(frame);
      lastAtMs = Math.max(lastAtMs, frame.atMs);
      if (frame.endsMessage || this.quirks.countDigit === 'counts_frames') replies++;
      if (replies >= count) return { heard, busyMs: lastAtMs };
    }
    return { heard, busyMs: lastAtMs + this.timerMs };
  }
}
