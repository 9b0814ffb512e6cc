// Runs the Expo CLI with no account, telemetry or version look-ups, on any shell.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
await import('expo/bin/cli');
