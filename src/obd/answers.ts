import { readFrames, type Fragment, type FrameFormat, type Message } from './frames';
import { byteLength, readUint, sliceBytes, toHex } from './hex';
import { readReplyText, type AdapterError } from './replyText';
import type { BusKind, Target } from './target';

export type Answer =
  /** `data` is what follows the echoed service and identifier. */
  | { kind: 'positive'; sender: string; data: string }
  | { kind: 'refused'; sender: string; code: string }
  | { kind: 'pending'; sender: string };

export type PositiveAnswer = Extract<Answer, { kind: 'positive' }>;

export interface Reply {
  /** Only messages from the module asked that echo the request. */
  answers: Answer[];
  /** Answers to this request that did not arrive whole. */
  fragments: Fragment[];
  malformed: string[];
  /** Whole or broken messages that answer something else. */
  strays: Message[];
  error: AdapterError | null;
  echoed: boolean;
}

const NEGATIVE = '7F';
const BUSY = '21';
const WAIT = '78';

function echoedParameterBytes(request: string): number {
  if (request.startsWith('22')) return 2;
  // 19 06 echoes the trouble code that it was asked about.
  if (request.startsWith('1906')) return 4;
  return Math.min(1, byteLength(request) - 1);
}

/** How a positive answer to this request begins: 22 F1 90 gives 62 F1 90. */
export function answerPrefix(request: string): string {
  return toHex(readUint(request) + 0x40) + sliceBytes(request, 1, echoedParameterBytes(request));
}

/** Splits off the reply-count digit that may follow a request. */
export function requestOf(command: string): string {
  return command.slice(0, command.length - (command.length % 2));
}

export function frameFormat(target: Target, bus: BusKind): FrameFormat {
  return { bus, extendedAddress: target !== 'broadcast' && target.extendedAddress !== undefined };
}

function toAnswer({ sender, payload }: Message, request: string): Answer | null {
  const prefix = answerPrefix(request);
  if (payload.startsWith(prefix)) {
    return { kind: 'positive', sender, data: payload.slice(prefix.length) };
  }
  // 7F | 22 | 31        refusal, service, reason
  if (byteLength(payload) !== 3 || !payload.startsWith(NEGATIVE + request.slice(0, 2))) return null;
  const code = sliceBytes(payload, 2);
  return code === WAIT || code === BUSY
    ? { kind: 'pending', sender }
    : { kind: 'refused', sender, code };
}

/** Reads an adapter's raw reply to `command`, which is a request with or without a count digit. */
export function parseReply(raw: string, command: string, target: Target, bus: BusKind): Reply {
  const request = requestOf(command.replaceAll(' ', ''));
  const { dataLines, error, echoed } = readReplyText(raw, command);
  const frames = readFrames(dataLines, frameFormat(target, bus));
  const { malformed } = frames;
  const reply: Reply = { answers: [], fragments: [], malformed, strays: [], error, echoed };
  const answerIn = (message: Message): Answer | null =>
    target === 'broadcast' || message.sender === target.replyId ? toAnswer(message, request) : null;

  for (const fragment of frames.fragments) {
    (answerIn(fragment) ? reply.fragments : reply.strays).push(fragment);
  }
  // The adapter itself doubts this reply, so none of it is used.
  if (error && error.kind !== 'no_data') return reply;
  for (const message of frames.messages) {
    const answer = answerIn(message);
    if (answer) reply.answers.push(answer);
    else reply.strays.push(message);
  }
  return reply;
}

export function positives(answers: Answer[]): PositiveAnswer[] {
  return answers.filter((answer) => answer.kind === 'positive');
}

/** Each sender's positive data, in the order heard. K-line sends one answer as several lines. */
export function dataBySender(answers: Answer[]): Map<string, string[]> {
  const grouped = new Map<string, string[]>();
  for (const { sender, data } of positives(answers)) {
    grouped.set(sender, [...(grouped.get(sender) ?? []), data]);
  }
  return grouped;
}

/** Who has given a final answer. */
export function sendersOf(answers: Answer[]): Set<string> {
  return new Set(answers.filter(({ kind }) => kind !== 'pending').map(({ sender }) => sender));
}
