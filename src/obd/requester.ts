import type { Adapter, Outcome } from './adapter';
import type { Answer, Reply } from './answers';
import { STANDARD_ONLY, type Permit } from './safety';
import { PROTOCOL, type Target } from './target';
import { LinkError } from './transport';

/** The adapter's timer. OBD modules must answer within 50 ms; a slow module takes 500. */
export const TIMER_MS = { short: 100, long: 560, longest: 1020 } as const;

/** Above the round trip to any module that the short timer can wait for. */
export const SLOW_ROUND_TRIP_MS = 400;

const FAULT_ATTEMPTS = 5;
const NO_BUS_ATTEMPTS = 2;
const ENDLESS_ATTEMPTS = 2;
const COUNT_STRIKES = 2;
const SETTLE_MS = 150;

export interface Attempt {
  timerMs: number;
  replyCount?: number;
}

export type Failure = 'garbled' | 'endless' | 'no_bus' | 'unreachable';

export interface Question {
  target: Target;
  request: string;
  /** Tried in turn while the answers fall short. A fault does not use one up. */
  attempts: Attempt[];
  isAnswered(answers: Answer[]): boolean;
  /** Whoever is asked has been heard before. */
  isPresent?: boolean;
  /** For a probe whose failure is itself the result. */
  tolerateFaults?: boolean;
}

export interface Heard {
  answers: Answer[];
  /** Why the question stayed open, if not for plain silence. */
  failure: Failure | null;
  /** Whether the first attempt was enough. */
  atOnce: boolean;
  elapsedMs: number;
}

function failureOf(outcome: Outcome, attempt: Attempt): Failure | null {
  if (outcome.kind !== 'reply') return outcome.kind === 'upset' ? 'garbled' : outcome.kind;
  const { error, fragments, malformed, strays } = outcome.reply;
  if (error?.kind === 'no_bus') return 'no_bus';
  const isDamaged = (error && error.kind !== 'no_data') || fragments.length + malformed.length > 0;
  // A stray message may have used up the count.
  return isDamaged || (strays.length > 0 && attempt.replyCount) ? 'garbled' : null;
}

function isStillWaiting({ answers }: Reply): boolean {
  const last = new Map(answers.map((answer) => [answer.sender, answer.kind]));
  return [...last.values()].includes('pending');
}

/** Puts one question to the car, and is the only place that asks again or waits for a reconnect. */
export class Requester {
  protocol: number = PROTOCOL.search;
  permit: Permit = STANDARD_ONLY;
  /** Set once a probe has shown that the reply-count digit works; cleared when it misleads. */
  countWorks = false;
  /** Some adapters count frames, not replies, and so cut a long reply short. */
  countCutsLongReplies = false;
  private countStrikes = 0;

  constructor(
    readonly adapter: Adapter,
    private readonly reconnect: () => Promise<void>,
  ) {}

  async ask(question: Question): Promise<Heard> {
    const attempts = [...question.attempts];
    const heard: Heard = { answers: [], failure: null, atOnce: true, elapsedMs: 0 };
    const faults: (Failure | null)[] = [];
    let countFailed = false;

    for (let attempt = attempts.shift(); attempt; attempt = attempts.shift()) {
      const outcome = await this.transmit(question, attempt);
      const reply = outcome.kind === 'reply' ? outcome.reply : null;
      heard.answers.push(...(reply?.answers ?? []));
      heard.elapsedMs = outcome.kind === 'reply' ? outcome.elapsedMs : 0;
      heard.failure = failureOf(outcome, attempt);
      const isWaiting = reply !== null && isStillWaiting(reply);

      // In a broadcast, the damaged part may be the answer of one more module.
      const mayHideMore = question.target === 'broadcast' && (heard.failure !== null || isWaiting);
      if (question.isAnswered(heard.answers) && (!mayHideMore || faults.length > 0)) {
        if (countFailed && ++this.countStrikes >= COUNT_STRIKES) this.countWorks = false;
        return { ...heard, failure: null };
      }
      heard.atOnce = false;
      if (attempt.replyCount && reply?.fragments.length) this.countCutsLongReplies = true;
      else if (attempt.replyCount && !isWaiting && !reply?.answers.length) countFailed = true;

      // Without flow control of our own, a long reply stops at its first frame every time.
      const isHopeless =
        this.adapter.lacksFlowControl && reply?.fragments.length && !attempt.replyCount;
      if (
        isHopeless ||
        heard.failure === 'unreachable' ||
        (heard.failure && question.tolerateFaults)
      )
        break;
      if (!heard.failure && !isWaiting) continue;
      faults.push(heard.failure);
      const repeats = faults.filter((failure) => failure === heard.failure).length;
      if (repeats >= this.attemptsAfter(heard.failure)) {
        return { ...heard, failure: heard.failure ?? 'endless' };
      }
      attempts.unshift(await this.carefulAttempt(attempt, heard.failure, repeats));
    }
    return heard;
  }

  /** Runs a step that talks to the adapter again, after a reconnect, if the link drops in it. */
  async survivingDrops<T>(step: () => Promise<T>): Promise<T> {
    for (;;) {
      try {
        return await step();
      } catch (error) {
        if (!(error instanceof LinkError)) throw error;
        await this.reconnect();
      }
    }
  }

  private attemptsAfter(failure: Failure | null): number {
    if (failure === 'endless') return ENDLESS_ATTEMPTS;
    return failure === 'no_bus' ? NO_BUS_ATTEMPTS : FAULT_ATTEMPTS;
  }

  private async carefulAttempt(
    failed: Attempt,
    failure: Failure | null,
    repeats: number,
  ): Promise<Attempt> {
    if (!failure) {
      // The module said "wait". An adapter that counts that frame needs a count one higher.
      return failed.replyCount && repeats === 1
        ? { timerMs: TIMER_MS.long, replyCount: failed.replyCount + 1 }
        : { timerMs: TIMER_MS.longest };
    }
    await this.survivingDrops(() => this.adapter.link.settle(SETTLE_MS));
    // Damage that repeats may come from a restart that nothing announced.
    if (repeats === 2) this.adapter.forgetSettings();
    return { timerMs: Math.max(failed.timerMs, TIMER_MS.long) };
  }

  private transmit({ target, request, isPresent }: Question, attempt: Attempt): Promise<Outcome> {
    const { permit, protocol: carProtocol } = this;
    return this.survivingDrops(() =>
      this.adapter.transmit({ target, request, isPresent, permit, carProtocol, ...attempt }),
    );
  }
}
