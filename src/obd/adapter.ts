import { parseReply, type Reply } from './answers';
import { AdapterFault, AtCommands, Restarted, SETTLE_MS } from './atCommands';
import { systemClock, type Clock } from './clock';
import { Link } from './link';
import { assertAllowed, type Permit } from './safety';
import {
  AFTER_RESET,
  protocolCommand,
  SETTING_NAMES,
  substitutesFor,
  wantedSettings,
  type SettingName,
  type Settings,
} from './settings';
import { busOf, PROTOCOL, protocolFor, type Target } from './target';
import type { Transport } from './transport';

const WATCHDOG_MS = 20_000;
const CONNECT_TIMEOUT_MS = 12_000;

/** Without these a request would go to the wrong module, or its answer could not be heard. */
const ESSENTIAL: SettingName[] = ['protocol', 'priority', 'header', 'filter', 'extendedAddress'];

export interface Transmission {
  target: Target;
  request: string;
  permit: Permit;
  carProtocol: number;
  timerMs: number;
  /** Ends the adapter's wait after this many replies. */
  replyCount?: number;
  /** Whoever is asked has been heard before. */
  isPresent?: boolean;
}

export type Outcome =
  | { kind: 'reply'; reply: Reply; elapsedMs: number }
  /** The adapter restarted or fell out of step; it is set up again before the next request. */
  | { kind: 'upset' }
  /** The watchdog ran out, or the reply passed the size limit. */
  | { kind: 'endless' }
  /** The adapter lacks a command that this address needs. */
  | { kind: 'unreachable' };

/** An ELM327 on a link. It remembers the adapter's settings and sends only those that change. */
export class Adapter {
  readonly link: Link;
  readonly clock: Clock;
  firmware: string | null = null;

  private readonly commands: AtCommands;
  /** Null while the adapter must be reset before use. */
  private settings: Settings | null = null;
  /** Some clones say OK to clearing the filter, and keep it. */
  private isFilterInDoubt = false;

  constructor(transport: Transport, { clock = systemClock }: { clock?: Clock } = {}) {
    this.clock = clock;
    this.link = new Link(transport, clock);
    this.commands = new AtCommands(this.link);
  }

  get lacksFlowControl(): boolean {
    return this.commands.lacks('ATFC');
  }

  /** Connects, and makes sure that an adapter is listening. */
  async open(timeoutMs = CONNECT_TIMEOUT_MS): Promise<void> {
    this.forgetSettings();
    await this.link.connect(timeoutMs);
    try {
      this.firmware =
        (await this.commands.query('ATI', (text) => text.length > 2)) ?? this.firmware;
    } catch (error) {
      await this.link.disconnect();
      throw error;
    }
  }

  close(): Promise<void> {
    return this.link.disconnect();
  }

  /** An adapter without ATTP has saved the protocols that we set. Other apps expect a search. */
  async restoreSearch(): Promise<void> {
    if (!this.commands.lacks('ATTP')) return;
    this.forgetSettings();
    await this.commands.query(protocolCommand(PROTOCOL.search), () => true);
  }

  forgetSettings(): void {
    this.settings = null;
  }

  /** The only way from the app to the car. */
  async transmit(transmission: Transmission): Promise<Outcome> {
    const { target, request, permit, carProtocol, timerMs, replyCount } = transmission;
    assertAllowed(target, request, permit);
    try {
      if (!(await this.prepare(target, carProtocol, timerMs))) return { kind: 'unreachable' };
    } catch (error) {
      if (!(error instanceof Restarted)) throw error;
      return this.lostStep('upset');
    }

    const command = request + (replyCount?.toString(16).toUpperCase() ?? '');
    const exchange = await this.link.exchange(command, WATCHDOG_MS);
    if (exchange.end) return this.lostStep('endless');
    const bus = busOf(protocolFor(target, carProtocol));
    const reply = parseReply(exchange.reply, command, target, bus);
    const { answers, fragments, malformed, strays, error } = reply;
    const isEmpty = !error && [answers, fragments, malformed, strays].every((all) => !all.length);
    const lostProtocol =
      carProtocol !== PROTOCOL.search &&
      answers.length === 0 &&
      exchange.reply.includes('SEARCHING');
    const restarted = lostProtocol || this.commands.showsRestart(reply);
    if (answers.length > 0) this.isFilterInDoubt = false;
    const mayBeDeaf = this.isFilterInDoubt && transmission.isPresent;
    if (restarted || mayBeDeaf || isEmpty || error?.kind === 'stopped')
      return this.lostStep('upset');
    return { kind: 'reply', reply, elapsedMs: exchange.ms };
  }

  /** The protocol that a search settled on, or null. */
  async readProtocol(): Promise<number | null> {
    const text = await this.commands.query('ATDPN', (line) => /^A?[0-9A-C]$/.test(line));
    const protocol = Number(/^A?([1-9])$/.exec(text ?? '')?.[1]);
    if (!protocol) return null;
    if (this.settings) this.settings.protocol = protocolCommand(protocol);
    return protocol;
  }

  private async lostStep(kind: 'upset' | 'endless'): Promise<Outcome> {
    this.forgetSettings();
    await this.link.settle(SETTLE_MS);
    return { kind };
  }

  private async prepare(target: Target, carProtocol: number, timerMs: number): Promise<boolean> {
    const current = this.settings ?? (await this.reset());
    const wanted = wantedSettings(target, carProtocol, timerMs, current);
    for (const name of SETTING_NAMES) {
      const command = wanted[name];
      if (command === undefined || command === current[name]) continue;
      if ((await this.setOrSubstitute(command)) || !ESSENTIAL.includes(name)) {
        current[name] = command;
        if (name === 'filter') this.isFilterInDoubt = command === AFTER_RESET.filter;
      } else if (command === AFTER_RESET[name]) {
        this.forgetSettings();
        return this.prepare(target, carProtocol, timerMs);
      } else return false;
    }
    return true;
  }

  private async reset(): Promise<Settings> {
    this.isFilterInDoubt = false;
    await this.commands.restart();
    await this.commands.set('ATE0');
    await this.commands.set('ATS0');
    // Without headers, no answer can be tied to a module.
    if (!(await this.commands.set('ATH1')))
      throw new AdapterFault('The adapter cannot show headers');
    // Adaptive timing would cut off a slow module.
    await this.commands.set('ATAT0');
    this.settings = { ...AFTER_RESET };
    return this.settings;
  }

  private async setOrSubstitute(command: string): Promise<boolean> {
    if (await this.commands.set(command)) return true;
    const substitutes = substitutesFor(command);
    for (const substitute of substitutes ?? [])
      if (!(await this.commands.set(substitute))) return false;
    return substitutes !== null;
  }
}
