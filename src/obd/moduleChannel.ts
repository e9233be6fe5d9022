import { positives, type Answer } from './answers';
import {
  SLOW_ROUND_TRIP_MS,
  TIMER_MS,
  type Attempt,
  type Failure,
  type Requester,
} from './requester';
import type { ModuleAddress } from './target';

export type ModuleAnswer =
  | { kind: 'positive'; data: string }
  | { kind: 'refused'; code: string }
  | { kind: 'silent' }
  | { kind: 'failed'; failure: Failure };

export interface AskOptions {
  /** The answer may not fit one frame. */
  mayBeLong: boolean;
}

/** Requests to one module, with as much patience as it has been seen to need. */
export class ModuleChannel {
  /** It has answered something, if only with a refusal. */
  isPresent = false;
  /** After a silence, a late refusal may pass for the answer to the next request. */
  private mayOweAnswer = false;

  constructor(
    private readonly requester: Requester,
    private readonly address: ModuleAddress,
    /** Null until it has answered. */
    private isFast: boolean | null,
  ) {}

  /** One try, to learn whether the module is there. */
  knock(request: string, options: AskOptions, isPatient: boolean): Promise<ModuleAnswer> {
    // After one silence the count itself is in doubt.
    const replyCount = isPatient && !this.mayOweAnswer ? this.replyCount(options) : undefined;
    return this.send(request, [
      { timerMs: isPatient ? TIMER_MS.long : TIMER_MS.short, replyCount },
    ]);
  }

  async ask(request: string, options: AskOptions): Promise<ModuleAnswer> {
    const replyCount = this.replyCount(options);
    // Two tries, since a lost frame looks like silence, and at least one of them patient. With a
    // count, a long timer costs nothing when the module answers.
    const quick = this.isFast ? TIMER_MS.short : TIMER_MS.long;
    const attempts: Attempt[] = replyCount
      ? [{ timerMs: TIMER_MS.long, replyCount }, { timerMs: quick }]
      : [{ timerMs: quick }, { timerMs: TIMER_MS.long }];
    const refusalIsInDoubt = this.mayOweAnswer && replyCount !== undefined;
    const answer = await this.send(request, attempts);
    return answer.kind === 'refused' && refusalIsInDoubt
      ? this.send(request, attempts.slice(1), answer)
      : answer;
  }

  private replyCount({ mayBeLong }: AskOptions): number | undefined {
    const { countWorks, countCutsLongReplies } = this.requester;
    return countWorks && !(mayBeLong && countCutsLongReplies) ? 1 : undefined;
  }

  private async send(
    request: string,
    attempts: Attempt[],
    ifSilent: ModuleAnswer = { kind: 'silent' },
  ): Promise<ModuleAnswer> {
    const isFinal = (answer: Answer): boolean => answer.kind !== 'pending';
    const { answers, failure, atOnce, elapsedMs } = await this.requester.ask({
      target: this.address,
      request,
      attempts,
      isPresent: this.isPresent || this.isFast !== null,
      isAnswered: (heard) => heard.some(isFinal),
    });
    if (!atOnce) this.mayOweAnswer = true;
    if (answers.length > 0) this.isPresent = true;
    const [first] = attempts;
    if (answers.length > 0 && atOnce && first) {
      const roundTripMs = elapsedMs - (first.replyCount ? 0 : first.timerMs);
      this.isFast = this.isFast !== false && roundTripMs < SLOW_ROUND_TRIP_MS;
    }
    const positive = positives(answers).at(-1);
    if (positive) return { kind: 'positive', data: positive.data };
    const refusal = answers.find((answer) => answer.kind === 'refused');
    if (refusal) return { kind: 'refused', code: refusal.code };
    return failure ? { kind: 'failed', failure } : ifSilent;
  }
}
