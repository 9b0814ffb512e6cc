// Runs the Expo CLI with no telemetry, on any shell. It needs no account or version look-ups either, except to
// serve Expo Go, which on an iPhone opens a project only when the CLI is signed in to the same account.
if (!process.argv.includes('--go')) process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
await import('expo/bin/cli');
