import { LinkError } from '../../obd/transport';
import type { GattCharacteristic, GattLink } from '../gatt';
import { findChosenDevice } from './chooser';

export function createWebLink(deviceId: string): GattLink {
  const listeners = new AbortController();
  const { signal } = listeners;
  let server: BluetoothRemoteGATTServer | undefined;

  function wrap(characteristic: BluetoothRemoteGATTCharacteristic): GattCharacteristic {
    const { properties } = characteristic;
    return {
      serviceUuid: characteristic.service.uuid,
      uuid: characteristic.uuid,
      canNotify: properties.notify || properties.indicate,
      canWriteWithResponse: properties.write,
      canWriteWithoutResponse: properties.writeWithoutResponse,
      async subscribe(onBytes) {
        const onChange = (): void => {
          const { value } = characteristic;
          if (value) onBytes(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
        };
        characteristic.addEventListener('characteristicvaluechanged', onChange, { signal });
        await characteristic.startNotifications();
      },
      writeWithResponse: (bytes) => characteristic.writeValueWithResponse(bytes),
      writeWithoutResponse: (bytes) => characteristic.writeValueWithoutResponse(bytes),
    };
  }

  return {
    async connect() {
      server = (await findChosenDevice(deviceId))?.gatt;
      if (!server) throw new LinkError('The browser does not know this device. Choose it again.');
      await server.connect();
    },
    async discover(onDrop) {
      if (!server) throw new LinkError('The adapter is not connected.');
      server.device.addEventListener('gattserverdisconnected', onDrop, { signal });
      const services = await server.getPrimaryServices();
      const found = await Promise.all(services.map((service) => service.getCharacteristics()));
      return found.flat().map(wrap);
    },
    async disconnect() {
      listeners.abort();
      server?.disconnect();
    },
  };
}
