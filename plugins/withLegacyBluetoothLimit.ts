import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const LEGACY_PERMISSIONS = ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'];
const ANDROID_11 = '30';

/** Android 12 replaced these two permissions, but ble-plx's plugin asks for them everywhere. */
const withLegacyBluetoothLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      (permission) => !LEGACY_PERMISSIONS.includes(permission.$['android:name']),
    );
    const limited = LEGACY_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'android:maxSdkVersion': ANDROID_11 },
    }));
    manifest['uses-permission'] = [...others, ...limited];
    return mod;
  });

export default withLegacyBluetoothLimit;
