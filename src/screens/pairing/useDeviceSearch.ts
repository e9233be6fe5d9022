import { useCallback, useEffect, useRef, useState } from 'react';

import { radio } from '../../bluetooth/platformRadio';
import type { NearbyDevice } from '../../bluetooth/radio';

const SEARCH_MS = 15_000;
/** Devices advertise many times a second; the list need not follow each one. */
const REDRAW_MS = 300;

export interface DeviceSearch {
  devices: NearbyDevice[];
  status: 'idle' | 'searching' | 'ended';
  start(showAll: boolean): void;
  stop(): void;
}

/** `onChosen` gets the device that the user picked in a browser's own chooser. */
export function useDeviceSearch(onChosen: (device: NearbyDevice) => void): DeviceSearch {
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const [status, setStatus] = useState<DeviceSearch['status']>('idle');
  const stopCurrent = useRef(() => {});
  const stop = useCallback(() => stopCurrent.current(), []);
  useEffect(() => stop, [stop]);

  const start = useCallback(
    (showAll: boolean) => {
      stop();
      const found = new Map<string, NearbyDevice>();
      const redraw = (): void => setDevices([...found.values()]);
      const onDevice = (device: NearbyDevice): void => {
        const isNew = !found.has(device.id);
        found.set(device.id, device);
        if (radio.usesChooser) onChosen(device);
        if (isNew) redraw();
      };
      redraw();
      setStatus('searching');
      const redrawing = setInterval(redraw, REDRAW_MS);
      const deadline = radio.usesChooser ? undefined : setTimeout(stop, SEARCH_MS);
      const stopRadio = radio.search({ onDevice, onEnd: stop }, { showAll });
      stopCurrent.current = () => {
        stopCurrent.current = () => {};
        stopRadio();
        clearInterval(redrawing);
        clearTimeout(deadline);
        setStatus('ended');
      };
    },
    [onChosen, stop],
  );
  return { devices, status, start, stop };
}
