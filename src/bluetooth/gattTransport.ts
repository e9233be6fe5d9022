import { LinkError, type Transport } from '../obd/transport';
import type { GattLink } from './gatt';
import { GattSession } from './gattSession';

/** Each connect starts a new session, since characteristics do not outlive a connection. */
export function createGattTransport(
  deviceId: string,
  createLink: (deviceId: string) => GattLink,
): Transport {
  let session: GattSession | null = null;
  return {
    connect(listener) {
      void session?.close();
      session = new GattSession(deviceId, createLink(deviceId), listener);
      return session.open();
    },
    async write(text) {
      if (!session) throw new LinkError('The adapter is not connected.');
      await session.write(text);
    },
    async disconnect() {
      await session?.close();
    },
  };
}
