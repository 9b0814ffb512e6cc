import 'react-native-gesture-handler/jestSetup';
import { resetDevice } from './device';
import { disk } from './sqlite';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./device').fileSystem);
jest.mock('expo-sharing', () => jest.requireActual('./device').sharing);
jest.mock('expo-document-picker', () => jest.requireActual('./device').documentPicker);
jest.mock('expo-network', () => ({
  useNetworkState: () => ({ isConnected: jest.requireActual('./device').device.online }),
}));
jest.mock('@/services/bundledData', () => ({
  bundledData: (name) =>
    (jest.requireActual('./device').device.data ?? jest.requireActual('@/services/bundledData').bundledData)(
      name,
    ),
}));

// A phone has no Buffer. With one, this library would take Expo's UTF-8-only TextDecoder for Node's.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

beforeEach(async () => {
  resetDevice();
  await disk.reset();
});
