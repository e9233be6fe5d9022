import { dataBySender, positives, type Answer } from './answers';
import { readUint } from './hex';
import { readSupportedPids, supportOf } from './liveData';
import {
  SLOW_ROUND_TRIP_MS,
  TIMER_MS,
  type Attempt,
  type Heard,
  type Requester,
} from './requester';
import { BITMAP_REQUESTS, REQUEST } from './requests';
import { busOf, isEngineId, PROTOCOL, type BusKind } from './target';

interface Responder {
  id: string;
  /** It answered within the short timer. */
  isFast: boolean;
  supported: { pids: number[]; pages: number };
}

/** Nearly every car since 2008 uses one of these, and a wrong try costs a tenth of a search. */
const LIKELY_PROTOCOLS = [PROTOCOL.can11, PROTOCOL.can29];
/** Others may answer too, but nothing is gained by waiting for them. */
const ENGINE_ANSWERS: string[] = [
  REQUEST.vin,
  REQUEST.warningLamp,
  REQUEST.speed,
  REQUEST.lifetimeDistance,
];
const MAX_REPLY_COUNT = 15;
const SEARCH_ROUNDS = 3;

const sendersOf = (answers: Answer[]): Set<string> =>
  new Set(answers.filter(({ kind }) => kind !== 'pending').map(({ sender }) => sender));

const bitmapSenders = (answers: Answer[]): Set<string> =>
  sendersOf(positives(answers).filter(({ data }) => readSupportedPids(data)));

function supportFor({ supported }: Responder, request: string): 'yes' | 'no' | 'maybe' {
  return request.startsWith('01') ? supportOf(supported, readUint(request, 1)) : 'maybe';
}

/** The modules that answer standard OBD broadcasts, and how long each is worth waiting for. */
export class ObdBus {
  /** Null while the car's answers cannot tell. Bad clones send only two request bytes. */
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
    const quiet: number[] = [];
    for (const protocol of LIKELY_PROTOCOLS) {
      const { answers, failure } = await this.probe(protocol);
      if (bitmapSenders(answers).size > 0) return this.survey(bitmapSenders(answers), 2);
      if (failure !== 'no_bus') quiet.push(protocol);
    }
    // A bus that took the request may have only slow modules on it.
    for (const protocol of quiet) {
      this.requester.protocol = protocol;
      if (await this.survey(new Set(), 0)) return true;
    }
    const protocol = await this.search();
    if (protocol === null) return false;
    this.requester.protocol = protocol;
    const fast = this.kind === 'legacy' ? [] : (await this.probe(protocol)).answers;
    return this.survey(bitmapSenders(fast), 2);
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
    return bitmapSenders((await this.askBitmaps(REQUEST.supportedPids, 2)).answers).size > 0;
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

    const isOptional = request === REQUEST.permanentCodes && owing.every(({ isFast }) => isFast);
    const second = await this.askAll(
      request,
      { timerMs: isOptional ? TIMER_MS.short : TIMER_MS.long },
      owing,
    );
    if (!isOptional) this.learnFrom(second.elapsedMs, awaited);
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

  /** An answer that came late can make a slow module look fast; a patient broadcast shows it. */
  private learnFrom(patientMs: number, heard: Responder[]): void {
    if (patientMs < TIMER_MS.long + SLOW_ROUND_TRIP_MS || heard.some(({ isFast }) => !isFast))
      return;
    for (const responder of heard) responder.isFast = false;
  }

  private probe(protocol: number): Promise<Heard> {
    this.requester.protocol = protocol;
    return this.requester.ask({
      target: 'broadcast',
      request: REQUEST.supportedPids,
      attempts: [{ timerMs: TIMER_MS.short }],
      isAnswered: (heard) => bitmapSenders(heard).size > 0,
      tolerateFaults: true,
    });
  }

  private async search(): Promise<number | null> {
    const { requester } = this;
    requester.protocol = PROTOCOL.search;
    // A fault or a dropped link between the two commands loses the result.
    for (let round = 0; round < SEARCH_ROUNDS; round++) {
      requester.adapter.forgetSettings();
      const { failure } = await requester.ask({
        target: 'broadcast',
        request: REQUEST.supportedPids,
        attempts: [{ timerMs: TIMER_MS.long }],
        isAnswered: () => false,
        tolerateFaults: true,
      });
      if (failure === 'no_bus') return null;

      const protocol = await requester.survivingDrops(() => requester.adapter.readProtocol());
      if (protocol !== null) return protocol;
    }
    return null;
  }

  private askBitmaps(request: string, attempts: number): Promise<Heard> {
    return this.requester.ask({
      target: 'broadcast',
      request,
      attempts: Array.from({ length: attempts }, () => ({ timerMs: TIMER_MS.long })),
      isAnswered: (answers) => bitmapSenders(answers).size > 0,
    });
  }

  /** One patient broadcast finds the slow modules, and on CAN shows up a bad clone too. */
  private async survey(fast: Set<string>, plainAttempts: number): Promise<boolean> {
    let heard =
      this.kind === 'legacy' ? null : await this.askBitmaps(REQUEST.supportedPidsTwoPages, 1);
    const askedTwoPages = heard !== null && bitmapSenders(heard.answers).size > 0;
    if (!heard || !askedTwoPages)
      heard = await this.askBitmaps(REQUEST.supportedPids, plainAttempts);

    const bitmaps = dataBySender(heard.answers);
    this.responders = [...new Set([...fast, ...bitmapSenders(heard.answers)])].map((id) => {
      const [longest = ''] = (bitmaps.get(id) ?? []).sort((a, b) => b.length - a.length);
      // A module whose bitmap was lost may support anything.
      const supported = readSupportedPids(longest) ?? { pids: [0], pages: 0 };
      return { id, isFast: fast.has(id), supported };
    });

    this.learnFrom(heard.elapsedMs, this.responders);

    const withSecondPage = this.responders.filter(({ supported }) => supported.pids.includes(0x20));
    if (askedTwoPages && withSecondPage.length > 0) {
      this.sendsLongRequests = withSecondPage.some(({ supported }) => supported.pages === 2);
    }
    if (this.responders.length > 0 && this.kind !== 'legacy') {
      await this.tryReplyCount(fast.size || this.responders.length, heard.elapsedMs);
    }
    return this.responders.length > 0;
  }

  /** The digit is trusted only if it keeps the answers and visibly ends the wait. */
  private async tryReplyCount(replyCount: number, patientMs: number): Promise<void> {
    const { answers, elapsedMs } = await this.requester.ask({
      target: 'broadcast',
      request: REQUEST.supportedPids,
      attempts: [{ timerMs: TIMER_MS.long, replyCount: Math.min(replyCount, MAX_REPLY_COUNT) }],
      isAnswered: (heard) => bitmapSenders(heard).size >= replyCount,
      tolerateFaults: true,
    });
    this.requester.countWorks =
      bitmapSenders(answers).size >= replyCount && elapsedMs < patientMs - TIMER_MS.long / 2;
  }
}
