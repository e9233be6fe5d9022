import { LinkError, type TransportListener } from '../obd/transport';
import type { GattCharacteristic, GattLink } from './gatt';
import { findSerialChannel } from './serialChannel';

/** Neither iOS nor a browser gives up by itself on a device that is out of range. */
export const CONNECT_TIMEOUT_MS = 8_000;
/** Long, because an operation may wait for the user to accept the system's pairing request. */
const OPERATION_TIMEOUT_MS = 30_000;
/** What fits Bluetooth LE's smallest packet size, which many adapters never leave. */
const MAX_WRITE_BYTES = 20;

// The platform has one connection per device, so only the newest session may close it.
const sessionsByDevice = new Map<string, GattSession>();

function toLinkError(cause: unknown): LinkError {
  return cause instanceof LinkError
    ? cause
    : new LinkError(`Bluetooth failed: ${String(cause)}`, { cause });
}

/** One connection to an adapter, from the attempt to open it until it closes or drops. */
export class GattSession {
  private ended = false;
  private writeTarget: GattCharacteristic | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private released: Promise<void> = Promise.resolve();
  private readonly waiting = new Set<(error: LinkError) => void>();

  constructor(
    private readonly deviceId: string,
    private readonly link: GattLink,
    private readonly listener: TransportListener,
  ) {}

  async open(): Promise<void> {
    const earlier = sessionsByDevice.get(this.deviceId);
    earlier?.drop();
    sessionsByDevice.set(this.deviceId, this);
    try {
      await this.step(async () => earlier?.released, CONNECT_TIMEOUT_MS);
      await this.step(() => this.connect(), CONNECT_TIMEOUT_MS);
      const characteristics = await this.step(
        () => this.link.discover(() => this.drop()),
        OPERATION_TIMEOUT_MS,
      );
      const channel = findSerialChannel(characteristics);
      if (!channel) throw new LinkError('The device has no serial service.');
      await this.step(
        () => channel.notify.subscribe((bytes) => this.receive(bytes)),
        OPERATION_TIMEOUT_MS,
      );
      if (this.ended) throw new LinkError('The link closed.');
      this.writeTarget = channel.write;
    } catch (error) {
      void this.close();
      throw error;
    }
  }

  /** Queued, since a reply can overtake its write's acknowledgement and GATT allows one write. */
  write(text: string): Promise<void> {
    const written = this.lastWrite.then(() => this.writePackets(text));
    this.lastWrite = written.catch(() => undefined);
    return written;
  }

  close(): Promise<void> {
    if (!this.ended) {
      this.ended = true;
      this.writeTarget = null;
      for (const reject of this.waiting) reject(new LinkError('The link closed.'));
      this.released = this.release();
    }
    return this.released;
  }

  private async connect(): Promise<void> {
    await this.link.connect();
    // A cancel can miss an attempt, and an adapter left connected is lost to every other app.
    if (this.ended && (sessionsByDevice.get(this.deviceId)?.ended ?? true)) await this.release();
  }

  private async release(): Promise<void> {
    // It fails when the link is already gone, which is all that was asked.
    await this.link.disconnect().catch(() => undefined);
    if (sessionsByDevice.get(this.deviceId) === this) sessionsByDevice.delete(this.deviceId);
  }

  private drop(): void {
    const wasOpen = this.writeTarget !== null;
    void this.close();
    if (wasOpen) this.listener.onClose();
  }

  private receive(bytes: Uint8Array): void {
    if (!this.ended) this.listener.onData(String.fromCharCode(...bytes));
  }

  private async writePackets(text: string): Promise<void> {
    const target = this.writeTarget;
    if (!target) throw new LinkError('The adapter is not connected.');
    const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
    try {
      for (let start = 0; start < bytes.length; start += MAX_WRITE_BYTES) {
        const packet = bytes.slice(start, start + MAX_WRITE_BYTES);
        await this.step(
          () =>
            target.canWriteWithResponse
              ? target.writeWithResponse(packet)
              : target.writeWithoutResponse(packet),
          OPERATION_TIMEOUT_MS,
        );
      }
    } catch (error) {
      // Half a command may lie in the adapter, and would be joined to the next one.
      this.drop();
      throw error;
    }
  }

  /** Runs one platform call. Rejects with a `LinkError` if it fails, is late or the session ends. */
  private async step<T>(call: () => Promise<T>, timeoutMs: number): Promise<T> {
    if (this.ended) throw new LinkError('The link closed.');
    let interrupt!: (error: LinkError) => void;
    const interrupted = new Promise<never>((_, reject) => (interrupt = reject));
    const timer = setTimeout(() => interrupt(new LinkError('Bluetooth timed out.')), timeoutMs);
    this.waiting.add(interrupt);
    try {
      return await Promise.race([call(), interrupted]);
    } catch (error) {
      throw toLinkError(error);
    } finally {
      clearTimeout(timer);
      this.waiting.delete(interrupt);
    }
  }
}
