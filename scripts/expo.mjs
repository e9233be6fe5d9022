// The Expo command with no account, no version look-ups and no telemetry, in any shell.
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';

await import('expo/bin/cli');
