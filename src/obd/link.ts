import { z } from 'zod';

import type { Clock } from './clock';
import { LinkError, type Transport } from './transport';

/** The longest reply: far above the 4,095 bytes that a CAN message can hold, as text. */
export const MAX_REPLY_CHARS = 20_000;

export const exchangeSchema = z.object({
  send: z.string().max(40),
  reply: z.string().max(MAX_REPLY_CHARS * 2),
  ms: z.number().min(0),
  /** Why no prompt came. */
  end: z.enum(['timeout', 'overflow', 'link_lost']).optional(),
});
export type Exchange = z.infer<typeof exchangeSchema>;

const PROMPT = '>';
const KEPT_CHARS = 400;

/** One command in flight at a time over a transport, each ended by the adapter's prompt. */
export class Link {
  connected = false;
  onExchange: ((exchange: Exchange) => void) | null = null;
  onLost: (() => void) | null = null;

  private received = '';
  private waiter: { onData(text: string): void; fail(error: Error): void } | null = null;
  private halt: Error | null = null;

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
  ) {}

  async connect(timeoutMs: number): Promise<void> {
    this.received = '';
    try {
      await this.wait<void>((finish, fail) => {
        this.transport
          .connect({ onData: (text) => this.receive(text), onClose: () => this.lose() })
          .then(finish, fail);
        return { timeoutMs, onTimeout: () => fail(new LinkError('The adapter did not connect')) };
      });
    } catch (error) {
      await this.transport.disconnect();
      throw error;
    }
    this.connected = true;
  }

  async disconnect(): Promise<void> {
    this.connected = false;
    this.waiter?.fail(new LinkError('The link was closed'));
    await this.transport.disconnect();
  }

  /** Makes the wait in progress and every later one fail with `reason`, until `resume`. */
  interrupt(reason: Error): void {
    this.halt = reason;
    this.waiter?.fail(reason);
  }

  resume(): void {
    this.halt = null;
  }

  async exchange(command: string, timeoutMs: number): Promise<Exchange> {
    const startedAt = this.clock.now();
    // Text that came unasked stays in front of a prompt of its own: it may tell of a restart.
    if (this.received) this.received = this.received.slice(-KEPT_CHARS) + PROMPT;
    const record = (end?: Exchange['end']): Exchange => {
      const reply = end ? this.received.slice(0, KEPT_CHARS) : this.received;
      const ms = Math.max(0, this.clock.now() - startedAt);
      const exchange = { send: command, reply, ms, ...(end && { end }) };
      this.received = '';
      this.onExchange?.(exchange);
      return exchange;
    };
    try {
      return record(
        await this.wait<Exchange['end']>((finish, fail) => {
          if (this.connected) this.transport.write(`${command}\r`).catch(fail);
          else fail(new LinkError('The link is down'));
          return {
            timeoutMs,
            onTimeout: () => finish('timeout'),
            onData: (text) => {
              if (this.received.length > MAX_REPLY_CHARS) finish('overflow');
              else if (text.includes(PROMPT)) finish(undefined);
            },
          };
        }),
      );
    } catch (error) {
      if (error instanceof LinkError) record('link_lost');
      throw error;
    }
  }

  /** Waits for a prompt that is still owed, so that the next command does not run one behind. */
  settle(timeoutMs: number): Promise<void> {
    return this.wait<void>((finish) => ({
      timeoutMs,
      onTimeout: finish,
      onData: (text) => text.includes(PROMPT) && finish(),
    }));
  }

  private wait<T>(
    start: (
      finish: (value: T) => void,
      fail: (error: Error) => void,
    ) => { timeoutMs: number; onTimeout(): void; onData?(text: string): void },
  ): Promise<T> {
    if (this.halt) return Promise.reject(this.halt);
    let cancelTimer = (): void => {};
    return new Promise<T>((resolve, reject) => {
      // A transport may answer before `write` returns.
      const early: string[] = [];
      const waiter = { fail: reject, onData: (text: string): void => void early.push(text) };
      this.waiter = waiter;
      const { timeoutMs, onTimeout, onData = () => {} } = start(resolve, reject);
      waiter.onData = onData;
      cancelTimer = this.clock.after(timeoutMs, onTimeout);
      early.forEach(onData);
    }).finally(() => {
      cancelTimer();
      this.waiter = null;
    });
  }

  private receive(text: string): void {
    // One character past the limit is kept, which is how an overflow shows.
    this.received = (this.received + text).slice(-MAX_REPLY_CHARS - 1);
    this.waiter?.onData(text);
  }

  private lose(): void {
    this.connected = false;
    this.waiter?.fail(new LinkError('The link dropped'));
    this.onLost?.();
  }
}
