import { answerPrefix, requestOf } from '../obd/answers';
import { readFrames, type FrameFormat, type Message } from '../obd/frames';
import { byteLength, hexToText, readUint, sliceBytes, textToHex } from '../obd/hex';
import type { Exchange } from '../obd/link';
import { readReplyText } from '../obd/replyText';
import { REQUEST } from '../obd/requests';
import { readVin, readVinText } from '../obd/vin';
import { writeFrames } from '../obd/writeFrames';

// A VIN travels as hex, cut across frames, and a late or broken frame of it may sit in any reply.
// So a reply stays as it came only if all of it is understood; otherwise it is written anew.

const KEPT_CHARACTERS = 11;
const SERIAL_LENGTH = 6;
const VIN_REQUESTS: string[] = [REQUEST.vin, REQUEST.moduleVin];
const FORMATS: FrameFormat[] = [
  { bus: 'can11', extendedAddress: false },
  { bus: 'can11', extendedAddress: true },
  { bus: 'can29', extendedAddress: false },
  { bus: 'legacy', extendedAddress: false },
];

/** Different serials get different stand-ins, so that a module from another car still shows. */
class Serials {
  private readonly standIns = new Map<string, string>();

  standInFor(serial: string): string {
    const standIn =
      this.standIns.get(serial) ?? `${this.standIns.size + 1}`.padStart(SERIAL_LENGTH, '0');
    this.standIns.set(serial, standIn);
    return standIn;
  }

  maskIn(hex: string): string {
    let text = hexToText(hex);
    for (const [serial, standIn] of this.standIns) text = text.replaceAll(serial, standIn);
    return textToHex(text);
  }
}

function maskVinField(data: string, serials: Serials): string {
  const text = readVinText(data);
  const masked = readVin(data)
    ? text.slice(0, KEPT_CHARACTERS) + serials.standInFor(text.slice(KEPT_CHARACTERS).toUpperCase())
    : text.replace(/[A-Za-z0-9]/g, '0');
  return textToHex(hexToText(data).replace(text, () => masked));
}

// Line 4 holds characters 10 to 13 of the VIN, and line 5 the last four.
function maskVinLine(data: string): string {
  if (readUint(data) === 4) return sliceBytes(data, 0, 3) + textToHex('00');
  return readUint(data) === 5 ? sliceBytes(data, 0, 1) + textToHex('0001') : data;
}

function maskMessage(
  message: Message,
  request: string,
  format: FrameFormat,
  serials: Serials,
): Message {
  const prefix = answerPrefix(request);
  if (!message.payload.startsWith(prefix)) return message;
  const data = message.payload.slice(prefix.length);
  let masked = serials.maskIn(data);
  if (VIN_REQUESTS.includes(request)) {
    const isLine = format.bus === 'legacy' && byteLength(data) === 5;
    masked = isLine ? maskVinLine(data) : maskVinField(data, serials);
  }
  return { ...message, payload: prefix + masked };
}

function maskReply({ send, reply }: Exchange, serials: Serials): string {
  const { dataLines, lines, error } = readReplyText(reply, send);
  const hasLateText = /\S/.test(reply.split('>').slice(0, -2).join(''));
  const hasHexRun = (line: string): boolean => /([0-9A-F] ?){8}/i.test(line);
  const words = lines.filter(
    (line) => !hasHexRun(line) && (send.startsWith('AT') || !/^[0-9A-F ]+$/i.test(line)),
  );
  const isAllWords = words.length === lines.length;
  if (isAllWords && !hasLateText) return reply;
  const print = (all: string[]): string => `${all.join('\r')}\r\r>`;
  if (send.startsWith('AT') || isAllWords) return print(words);

  const request = requestOf(send);
  const isAnswer = ({ payload }: Message): boolean =>
    payload.startsWith(answerPrefix(request)) ||
    (payload.startsWith('7F') && byteLength(payload) === 3);
  const [best] = FORMATS.map((format) => {
    const frames = readFrames(dataLines, format);
    return { format, frames, answers: frames.messages.filter(isAnswer) };
  }).sort((a, b) => b.answers.length - a.answers.length);
  if (!best || error) return print([error && !hasHexRun(error.text) ? error.text : 'DATA ERROR']);

  const { format, frames, answers } = best;
  const masked = answers.map((message) => maskMessage(message, request, format, serials));
  const isUnderstood =
    frames.fragments.length + frames.malformed.length === 0 &&
    answers.length === frames.messages.length;
  const isUnchanged = masked.every(({ payload }, index) => payload === answers[index]?.payload);
  if (isUnderstood && isUnchanged && !hasLateText && !VIN_REQUESTS.includes(request)) return reply;
  return print(
    masked.length ? masked.flatMap((message) => writeFrames(message, format)) : ['DATA ERROR'],
  );
}

/** The same dialogue with the last six characters of every VIN replaced, in raw bytes too. */
export function maskLog(exchanges: Exchange[], knownVins: string[]): Exchange[] {
  const serials = new Serials();
  for (const vin of knownVins) serials.standInFor(vin.slice(KEPT_CHARACTERS));
  return exchanges.map((exchange) => ({
    ...exchange,
    reply: exchange.end ? '' : maskReply(exchange, serials),
  }));
}
