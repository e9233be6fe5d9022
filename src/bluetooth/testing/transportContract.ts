import { LinkError, type Transport, type TransportListener } from '../../obd/transport';
import { CONNECT_TIMEOUT_MS } from '../gattSession';
import { FakePeripheral } from './fakePeripheral';
import { KNOWN_LAYOUTS, type Layout, OTHER_LAYOUTS } from './layouts';

/** Installs a twin's fake library, finds the device, and returns the radio's `transportFor`. */
export type Pair = (peripheral: FakePeripheral) => Promise<() => Transport>;

export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Sends each command back, so that a test sees both directions of the wire. */
export function echo(): Transport {
  let listener: TransportListener | null = null;
  return {
    connect: async (next) => void (listener = next),
    write: async (text) => listener?.onData(`${text}>`),
    disconnect: async () => void (listener = null),
  };
}

export function recordingListener() {
  const listener = {
    received: [] as string[],
    onData: (text: string) => void listener.received.push(text),
    onClose: jest.fn(),
  };
  return listener;
}

/** What the transport of either twin must do. */
export function describeTransport(pair: Pair): void {
  async function setup(layout: Layout = KNOWN_LAYOUTS.vgate, wire = echo()) {
    const peripheral = new FakePeripheral('adapter', layout, wire);
    const newTransport = await pair(peripheral);
    return { peripheral, newTransport, transport: newTransport(), listener: recordingListener() };
  }

  describe('the transport', () => {
    beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
    afterEach(() => jest.useRealTimers());

    it.each([
      ...Object.entries(KNOWN_LAYOUTS),
      ['unknown characteristics', OTHER_LAYOUTS.unknownCharacteristics] as const,
    ])('talks through the serial pair of %s', async (_, layout) => {
      const { peripheral, transport, listener } = await setup(layout);
      await transport.connect(listener);
      await transport.write('ATI\r');
      expect(listener.received).toEqual(['ATI\r>']);
      expect(peripheral.refusals).toEqual([]);
      expect(jest.getTimerCount()).toBe(0);
    });

    it('sends 20 bytes at a time, one write after another', async () => {
      const { peripheral, transport, listener } = await setup();
      await transport.connect(listener);
      await Promise.all([transport.write('0123456789ABCDEFGHIJKL\r'), transport.write('ATI\r')]);
      expect(peripheral.packets).toEqual(['0123456789ABCDEFGHIJ', 'KL\r', 'ATI\r']);
      expect(listener.received).toEqual(['0123456789ABCDEFGHIJ', 'KL\r>', 'ATI\r>']);
    });

    it('passes on all 256 byte values, one character each', async () => {
      const { peripheral, transport, listener } = await setup();
      const everyByte = String.fromCharCode(...Array(256).keys());
      await transport.connect(listener);
      peripheral.notify(everyByte);
      expect(listener.received.join('')).toBe(everyByte);
    });

    it('refuses a device with no serial service, and lets go of it', async () => {
      const { peripheral, transport, listener } = await setup(OTHER_LAYOUTS.heartRateStrap);
      await expect(transport.connect(listener)).rejects.toBeInstanceOf(LinkError);
      expect(peripheral.connected).toBe(false);
      expect(listener.onClose).not.toHaveBeenCalled();
    });

    it('reports a drop once, refuses writes, and connects again', async () => {
      const { peripheral, transport, listener } = await setup();
      await transport.connect(listener);
      peripheral.leaveRange();
      await settle();
      await expect(transport.write('ATI\r')).rejects.toBeInstanceOf(LinkError);

      peripheral.enterRange();
      await transport.connect(listener);
      await transport.write('ATI\r');
      expect(listener.received).toEqual(['ATI\r>']);
      expect(listener.onClose).toHaveBeenCalledTimes(1);
    });

    it('ends the link when a write fails', async () => {
      const wire = { ...echo(), write: () => Promise.reject(new Error('GATT error')) };
      const { peripheral, transport, listener } = await setup(KNOWN_LAYOUTS.vgate, wire);
      await transport.connect(listener);
      await expect(transport.write('ATI\r')).rejects.toBeInstanceOf(LinkError);
      expect(peripheral.connected).toBe(false);
      expect(listener.onClose).toHaveBeenCalledTimes(1);
    });

    it('does not report its own disconnect as a drop', async () => {
      const { peripheral, transport, listener } = await setup();
      await transport.connect(listener);
      await transport.disconnect();
      await settle();
      expect(peripheral.connected).toBe(false);
      expect(listener.onClose).not.toHaveBeenCalled();
      await expect(transport.write('ATI\r')).rejects.toBeInstanceOf(LinkError);
    });

    it('gives up on an adapter that is out of range, and can try again', async () => {
      const { peripheral, transport, listener } = await setup();
      peripheral.leaveRange();
      const failure = transport.connect(listener).catch((error: unknown) => error);
      await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
      expect(await failure).toBeInstanceOf(LinkError);

      peripheral.enterRange();
      await transport.connect(listener);
      expect(peripheral.connected).toBe(true);
    });

    it.each([
      ['the platform cancels it', false],
      ['it succeeds all the same', true],
    ])('abandons a pending connect on disconnect when %s', async (_, ignoresCancel) => {
      const { peripheral, transport, listener } = await setup();
      peripheral.ignoresCancel = ignoresCancel;
      peripheral.leaveRange();
      const failure = transport.connect(listener).catch((error: unknown) => error);
      await settle();
      await transport.disconnect();
      expect(await failure).toBeInstanceOf(LinkError);

      peripheral.enterRange();
      await settle();
      expect(peripheral.connected).toBe(false);
      expect(listener.onClose).not.toHaveBeenCalled();
    });

    it('hands the device over to a newer transport, which the older cannot close', async () => {
      const { peripheral, newTransport, transport, listener } = await setup();
      const newer = newTransport();
      const newerListener = recordingListener();
      await transport.connect(listener);
      await newer.connect(newerListener);
      await transport.disconnect();
      await newer.write('ATI\r');
      expect(listener.onClose).toHaveBeenCalledTimes(1);
      expect(listener.received).toEqual([]);
      expect(newerListener.received).toEqual(['ATI\r>']);
      expect(peripheral.refusals).toEqual([]);
    });
  });
}
