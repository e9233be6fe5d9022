import { AppState, Linking, Platform } from 'react-native';
import { BleErrorCode, State } from 'react-native-ble-plx';

import { createGattTransport } from './gattTransport';
import { createBleLink } from './native/bleLink';
import { bleManager, onManagerStateChange } from './native/bleManager';
import { searchNearby } from './native/bleSearch';
import { askPermission, missingPermission } from './native/permission';
import type { Radio, RadioState } from './radio';
import { createStateFeed } from './stateFeed';

const RADIO_STATES: Record<State, RadioState | null> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
  [State.Unknown]: null,
};

const ANDROID_SETTINGS: Partial<Record<RadioState, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

// Only a failed search reveals it, so it is forgotten whenever the user may have mended it.
let locationOff = false;

const stateFeed = createStateFeed({
  async read() {
    const missing = await missingPermission();
    if (missing) return missing;
    const state = RADIO_STATES[await bleManager().state()];
    return state === 'ready' && locationOff ? 'location_off' : state;
  },
  observe(onChange) {
    const stopListening = onManagerStateChange(onChange);
    // Android sends no event for permissions or location. Focus returns after its settings
    // and after its quick-settings shade.
    const focus =
      Platform.OS === 'android'
        ? AppState.addEventListener('focus', () => {
            locationOff = false;
            onChange();
          })
        : null;
    return () => {
      stopListening();
      focus?.remove();
    };
  },
});

export const radio: Radio = {
  usesChooser: false,
  watchState: stateFeed.watch,

  async requestPermission() {
    await askPermission();
    await stateFeed.refresh();
  },

  async openSettings(state) {
    // iOS lets an app open only its own page.
    const intent = Platform.OS === 'android' ? ANDROID_SETTINGS[state] : undefined;
    await (intent ? Linking.sendIntent(intent) : Linking.openSettings());
  },

  search(listener) {
    return searchNearby(
      (device) => listener.onDevice(device),
      (error) => {
        locationOff = error.errorCode === BleErrorCode.LocationServicesDisabled;
        void stateFeed.refresh();
        listener.onEnd();
      },
    );
  },

  transportFor: (deviceId) => createGattTransport(deviceId, createBleLink),
};
