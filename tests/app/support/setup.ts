import 'react-native-gesture-handler/jestSetup';
import { resetDevice } from './device';
import { NATIVE_MODULES } from './nativeModules';
import { disk } from './sqlite';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({
  useNetworkState: () => ({ isConnected: jest.requireActual('./device').device.online }),
}));
jest.mock('@/services/bundledData', () => ({
  bundledData: (name) =>
    (jest.requireActual('./device').device.data ?? jest.requireActual('@/services/bundledData').bundledData)(
      name,
    ),
}));

// These modules run their own JavaScript, over a stand-in for their native side.
const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) => NATIVE_MODULES[name] ?? requireNativeModule(name);

// A phone has no Buffer. With one, this library would take Expo's UTF-8-only TextDecoder for Node's.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

// React records a stack for every element, and jest makes each a hundred frames deep.
Error.stackTraceLimit = 10;

beforeEach(async () => {
  resetDevice();
  await disk.reset();
});
