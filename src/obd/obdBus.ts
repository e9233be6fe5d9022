import { positives, sendersOf, type Answer } from './answers';
import {
  askFirstPage,
  discover,
  doubtFastness,
  MAX_REPLY_COUNT,
  type Responder,
} from './discovery';
import { readUint } from './hex';
import { readSupportedPids, supportOf } from './liveData';
import { TIMER_MS, type Attempt, type Heard, type Requester } from './requester';
import { BITMAP_REQUESTS, REQUEST } from './requests';
import { busOf, isEngineId, type BusKind } from './target';

/** Others may answer too, but nothing is gained by waiting for them. */
const ENGINE_ANSWERS: string[] = [
  REQUEST.vin,
  REQUEST.warningLamp,
  REQUEST.speed,
  REQUEST.lifetimeDistance,
];

function supportFor({ supported }: Responder, request: string): 'yes' | 'no' | 'maybe' {
  return request.startsWith('01') ? supportOf(supported, readUint(request, 1)) : 'maybe';
}

/** The modules that answer standard OBD broadcasts, and how long each is worth waiting for. */
export class ObdBus {
  sendsLongRequests: boolean | null = null;
  private responders: Responder[] = [];

  constructor(private readonly requester: Requester) {}

  get kind(): BusKind {
    return busOf(this.requester.protocol);
  }

  get responderIds(): string[] {
    return this.responders.map(({ id }) => id);
  }

  /** Finds the protocol and who is on it. False if nothing answers: the ignition is off. */
  async wake(): Promise<boolean> {
    const found = await discover(this.requester);
    this.responders = found?.responders ?? [];
    this.sendsLongRequests = found?.sendsLongRequests ?? null;
    return found !== null;
  }

  /** Null for a module that answers no broadcast. */
  isFast(id: string): boolean | null {
    return this.responders.find((responder) => responder.id === id)?.isFast ?? null;
  }

  /** The responder that the standard names as the engine, if there is one. */
  get engineId(): string | null {
    return this.responderIds.find(isEngineId) ?? null;
  }

  async isAwake(): Promise<boolean> {
    if (positives(await this.broadcast(REQUEST.supportedPids)).length > 0) return true;
    // From a fresh set-up, so that a setting gone wrong cannot pass for a silent car.
    this.requester.adapter.forgetSettings();
    return (await askFirstPage(this.requester)) !== null;
  }

  async broadcast(request: string): Promise<Answer[]> {
    return (await this.hear(request)).answers;
  }

  /**
   * Waits as long as the slowest module that may answer, and asks once more if one was not heard,
   * since a lost frame looks just like silence.
   */
  async hear(request: string): Promise<Heard> {
    const awaited = this.responders.filter((responder) => this.isAwaited(responder, request));
    const first = await this.askAll(request, this.firstAttempt(request, awaited), awaited);
    const unheard = awaited.filter(({ id }) => !sendersOf(first.answers).has(id));
    const page = BITMAP_REQUESTS[request];
    const isInDoubt =
      page !== undefined && unheard.some((each) => supportFor(each, request) === 'maybe');
    const owing = isInDoubt ? await this.thoseListing(request, page, unheard) : unheard;
    if (owing.length === 0) return first;

    // Many cars lack permanent codes, and no bitmap lists them.
    const isOptional = request === REQUEST.permanentCodes && owing.every(({ isFast }) => isFast);
    const second = await this.askAll(
      request,
      { timerMs: isOptional ? TIMER_MS.short : TIMER_MS.long },
      owing,
    );
    if (!isOptional) doubtFastness(awaited, second.elapsedMs);
    return { ...second, answers: [...first.answers, ...second.answers] };
  }

  private isAwaited(responder: Responder, request: string): boolean {
    const { engineId } = this;
    if (engineId && responder.id !== engineId && ENGINE_ANSWERS.includes(request)) return false;
    return supportFor(responder, request) !== 'no';
  }

  private firstAttempt(request: string, awaited: Responder[]): Attempt {
    const { responders, requester } = this;
    const waitsForSlow = awaited.some(({ isFast }) => !isFast);
    const timerMs =
      waitsForSlow || responders.every(({ isFast }) => !isFast) ? TIMER_MS.long : TIMER_MS.short;
    // A count that covers every module hides none. A slow module answers last, so then it need
    // cover only the likely ones: if another uses it up, the slow one is missed and asked again.
    const isPid = request.startsWith('01');
    const likely = isPid
      ? responders.filter((each) => supportFor(each, request) !== 'no')
      : awaited;
    const count = (waitsForSlow ? likely : responders).length;
    const usesCount = requester.countWorks && (isPid || !requester.countCutsLongReplies);
    return { timerMs, replyCount: usesCount && count <= MAX_REPLY_COUNT ? count : undefined };
  }

  private askAll(request: string, attempt: Attempt, awaited: Responder[]): Promise<Heard> {
    return this.requester.ask({
      target: 'broadcast',
      request,
      attempts: [attempt],
      isPresent: true,
      isAnswered: (heard) => awaited.every(({ id }) => sendersOf(heard).has(id)),
    });
  }

  /** Its bitmap tells a module that lacks a PID from one that is slow on it or was not heard. */
  private async thoseListing(
    request: string,
    page: string,
    unheard: Responder[],
  ): Promise<Responder[]> {
    const { answers } = await this.askAll(page, this.firstAttempt(page, unheard), unheard);
    const place = readUint(request, 1) - readUint(page, 1);
    const listing = positives(answers).filter(({ data }) =>
      readSupportedPids(data)?.pids.includes(place),
    );
    return unheard.filter(({ id }) => sendersOf(listing).has(id));
  }
}
