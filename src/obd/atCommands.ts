import type { Link } from './link';
import { readReplyText, type ReplyText } from './replyText';

const TIMEOUT_MS = 3_000;
const ATTEMPTS = 4;
export const SETTLE_MS = 300;

/** The link is up, but what is on it does not answer as an ELM327. */
export class AdapterFault extends Error {
  override name = 'AdapterFault';
}

/** The adapter lost its settings in the middle of being set up. */
export class Restarted extends Error {}

// A clone may know ATCRA7E8 and not a bare ATCRA, so the two go by different names.
const nameOf = (command: string): string =>
  command.replace(/^(AT(?:CRA|CEA|FCS[HDM]|TP|SH|CP|CF|CM)).+/, '$1*');

/** Sends the adapter's own commands, and learns which of them it lacks. */
export class AtCommands {
  private readonly missing = new Set<string>();
  private echoIsOff = false;

  constructor(private readonly link: Link) {}

  lacks(prefix: string): boolean {
    return [...this.missing].some((name) => name.startsWith(prefix));
  }

  /** A restart may go unannounced, but it turns the echo back on. */
  showsRestart({ error, echoed }: Pick<ReplyText, 'error' | 'echoed'>): boolean {
    return error?.kind === 'restarted' || (echoed && this.echoIsOff);
  }

  async restart(): Promise<void> {
    this.echoIsOff = false;
    const isBanner = (text: string): boolean => !/^(NO DATA|[0-9A-F ]+)$/.test(text);
    if ((await this.query('ATWS', isBanner)) === null) await this.query('ATZ', isBanner);
  }

  /** False if the adapter refuses the setting. */
  async set(command: string): Promise<boolean> {
    if (this.missing.has(nameOf(command))) return false;
    const reply = await this.send(command, (heard) => {
      if (this.showsRestart(heard)) throw new Restarted();
      return heard.lines.includes('OK');
    });
    if (reply) this.echoIsOff ||= !reply.echoed;
    // A refused argument or order is no proof that the command itself is missing.
    else if (!/^AT(SH|FCSM)/.test(command)) this.missing.add(nameOf(command));
    return reply !== null;
  }

  /** The answer's last line, or null if the adapter does not know the command. */
  async query(command: string, fits: (line: string) => boolean): Promise<string | null> {
    const reply = await this.send(command, ({ lines }) => fits(lines.at(-1) ?? ''));
    return reply?.lines.at(-1)?.slice(0, 60) ?? null;
  }

  private async send(
    command: string,
    isAnswer: (reply: ReplyText) => boolean,
  ): Promise<ReplyText | null> {
    let refusals = 0;
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const exchange = await this.link.exchange(command, TIMEOUT_MS);
      const reply = readReplyText(exchange.reply, command);
      if (reply.error?.kind === 'unknown_command') {
        // One question mark may only mean that the command was garbled on its way.
        if (++refusals === 2) return null;
        continue;
      }
      const isWhole = !exchange.end && reply.lines.length > 0 && !reply.lines.includes('STOPPED');
      if (isWhole && isAnswer(reply)) return reply;
      await this.link.settle(SETTLE_MS);
    }
    throw new AdapterFault(`The adapter gave no usable answer to ${command}`);
  }
}
