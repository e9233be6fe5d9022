import { dataBySender, positives, sendersOf, type Answer } from './answers';
import { readSupportedPids, type SupportedPids } from './liveData';
import {
  SLOW_ROUND_TRIP_MS,
  TIMER_MS,
  type Attempt,
  type Heard,
  type Requester,
} from './requester';
import { REQUEST } from './requests';
import { busOf, PROTOCOL } from './target';

/** A module that answers standard broadcasts. */
export interface Responder {
  id: string;
  /** It answered within the short timer. */
  isFast: boolean;
  supported: SupportedPids;
}

export interface Discovery {
  responders: Responder[];
  /** Null while the car's answers cannot tell. Bad clones send only two request bytes. */
  sendsLongRequests: boolean | null;
}

export const MAX_REPLY_COUNT = 15;

/** Nearly every car since 2008 uses one of these, and a wrong try costs a tenth of a search. */
const LIKELY_PROTOCOLS = [PROTOCOL.can11, PROTOCOL.can29];
const SEARCH_ROUNDS = 3;
const SECOND_PAGE_PID = 0x20;
const PATIENT: Attempt = { timerMs: TIMER_MS.long };

const bitmapSenders = (answers: Answer[]): Set<string> =>
  sendersOf(positives(answers).filter(({ data }) => readSupportedPids(data)));

/** An answer that came late can make a slow module look fast; a patient broadcast's time shows it. */
export function doubtFastness(responders: Responder[], patientMs: number): void {
  const tookLong = patientMs >= TIMER_MS.long + SLOW_ROUND_TRIP_MS;
  if (tookLong && responders.every(({ isFast }) => isFast)) {
    for (const responder of responders) responder.isFast = false;
  }
}

/** One try, whose failure is itself a result. */
function probe(requester: Requester, attempt: Attempt): Promise<Heard> {
  return requester.ask({
    target: 'broadcast',
    request: REQUEST.supportedPids,
    attempts: [attempt],
    isAnswered: (answers) => bitmapSenders(answers).size >= (attempt.replyCount ?? 1),
    tolerateFaults: true,
  });
}

/** Null if no module sent a bitmap. */
async function askBitmaps(
  requester: Requester,
  request: string,
  attempts: Attempt[],
): Promise<Heard | null> {
  const isAnswered = (answers: Answer[]): boolean => bitmapSenders(answers).size > 0;
  const heard = await requester.ask({ target: 'broadcast', request, attempts, isAnswered });
  return isAnswered(heard.answers) ? heard : null;
}

export function askFirstPage(requester: Requester): Promise<Heard | null> {
  return askBitmaps(requester, REQUEST.supportedPids, [PATIENT, PATIENT]);
}

/** The digit is trusted only if it keeps the answers and visibly ends the wait. */
async function tryReplyCount(
  requester: Requester,
  count: number,
  patientMs: number,
): Promise<void> {
  const replyCount = Math.min(count, MAX_REPLY_COUNT);
  const { answers, elapsedMs } = await probe(requester, { ...PATIENT, replyCount });
  requester.countWorks =
    bitmapSenders(answers).size >= replyCount && elapsedMs < patientMs - TIMER_MS.long / 2;
}

/** One patient broadcast finds the slow modules, and on CAN shows up a bad clone too. */
async function survey(
  requester: Requester,
  fast: Set<string>,
  isProtocolSure: boolean,
): Promise<Discovery | null> {
  const isCan = busOf(requester.protocol) !== 'legacy';
  const twoPages = isCan
    ? await askBitmaps(requester, REQUEST.supportedPidsTwoPages, [PATIENT])
    : null;
  const heard = twoPages ?? (isProtocolSure ? await askFirstPage(requester) : null);
  const { answers = [], elapsedMs = 0 } = heard ?? {};

  const bitmaps = dataBySender(answers);
  const responders = [...new Set([...fast, ...bitmapSenders(answers)])].map((id) => {
    const [longest = ''] = (bitmaps.get(id) ?? []).sort((a, b) => b.length - a.length);
    // A module whose bitmap was lost may support anything.
    const supported = readSupportedPids(longest) ?? { pids: [0], pages: 0 };
    return { id, isFast: fast.has(id), supported };
  });
  if (responders.length === 0) return null;
  doubtFastness(responders, elapsedMs);
  if (isCan) await tryReplyCount(requester, fast.size || responders.length, elapsedMs);

  const owingTwo = responders.filter(({ supported }) => supported.pids.includes(SECOND_PAGE_PID));
  const gaveTwo = owingTwo.some(({ supported }) => supported.pages === 2);
  return { responders, sendsLongRequests: twoPages && owingTwo.length > 0 ? gaveTwo : null };
}

async function search(requester: Requester): Promise<number | null> {
  requester.protocol = PROTOCOL.search;
  // A fault or a dropped link between the two commands loses the result.
  for (let round = 0; round < SEARCH_ROUNDS; round++) {
    requester.adapter.forgetSettings();
    if ((await probe(requester, PATIENT)).failure === 'no_bus') return null;
    const protocol = await requester.survivingDrops(() => requester.adapter.readProtocol());
    if (protocol !== null) return protocol;
  }
  return null;
}

/** Sets the requester's protocol and finds who is on it. Null: the ignition is off. */
export async function discover(requester: Requester): Promise<Discovery | null> {
  const quickProbe = (): Promise<Heard> => probe(requester, { timerMs: TIMER_MS.short });
  const quiet: number[] = [];
  for (const protocol of LIKELY_PROTOCOLS) {
    requester.protocol = protocol;
    const { answers, failure } = await quickProbe();
    if (bitmapSenders(answers).size > 0) return survey(requester, bitmapSenders(answers), true);
    if (failure !== 'no_bus') quiet.push(protocol);
  }
  // A bus that took the request may have only slow modules on it.
  for (const protocol of quiet) {
    requester.protocol = protocol;
    const found = await survey(requester, new Set(), false);
    if (found) return found;
  }
  const protocol = await search(requester);
  if (protocol === null) return null;
  requester.protocol = protocol;
  const fast = busOf(protocol) === 'legacy' ? [] : (await quickProbe()).answers;
  return survey(requester, bitmapSenders(fast), true);
}
