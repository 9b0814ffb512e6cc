import { execSync } from 'node:child_process';
import { ROOT } from '../support/data';

const words = (text) => text.trim().split(/\s+/);

const EXPO_MODULES = words(`
  @expo/dom-webview @expo/log-box @expo/ui expo expo-asset expo-clipboard expo-constants expo-crypto
  expo-document-picker expo-file-system expo-font expo-keep-awake expo-linking expo-modules-core expo-network
  expo-print expo-router expo-sharing expo-splash-screen expo-sqlite expo-system-ui`);
const REACT_NATIVE_LIBRARIES = words(`
  @react-native-masked-view/masked-view expo react-native-gesture-handler react-native-reanimated
  react-native-safe-area-context react-native-screens react-native-svg react-native-worklets`);

/** What the Podfile and settings.gradle ask. */
const ask = (command, platform) =>
  JSON.parse(
    execSync(`npx --no-install expo-modules-autolinking ${command} --platform ${platform} --json`, {
      cwd: ROOT,
      encoding: 'utf8',
    }),
  );

test.each([
  ['ios', 'apple', ['expo-glass-effect', 'expo-modules-jsi', 'expo-symbols']],
  ['android', 'android', ['expo-status-bar']],
])('%s links every native module', (platform, family, own) => {
  const linked = ask('resolve', family).modules.map(({ packageName }) => packageName);
  expect(linked.sort()).toEqual([...EXPO_MODULES, ...own].sort());
  expect(Object.keys(ask('react-native-config', platform).dependencies).sort()).toEqual(
    REACT_NATIVE_LIBRARIES,
  );
});
