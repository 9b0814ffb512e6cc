import { execFileSync, execSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { devDependencies, scripts } from '../../package.json';
import { ROOT } from '../support/data';
import { scratchFolder } from '../support/tool';

// Prebuild writes into the project, so it runs on a copy.
const project = scratchFolder();
const read = (path) => readFileSync(path, 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  const env = { ...process.env, NODE_ENV: 'production' };
  execFileSync(process.execPath, [join(ROOT, 'tools/expo.mjs'), 'prebuild', '--no-install'], {
    cwd: project,
    env,
  });
});

test('prebuild leaves package.json without dependencies for the command line to drag along', () => {
  expect(read(join(project, 'package.json'))).toBe(read(join(ROOT, 'package.json')));
});

test('an install for production, as on a build server, still brings the app’s packages', () => {
  const clone = join(project, 'clone');
  for (const name of ['.npmrc', 'package.json', 'package-lock.json'])
    cpSync(join(ROOT, name), join(clone, name));
  // npm hands its own settings down to the scripts that it runs.
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    npm_config_include: undefined,
    npm_config_loglevel: undefined,
  };
  const plan = execSync('npm ci --dry-run --ignore-scripts --no-audit', {
    cwd: clone,
    env,
    encoding: 'utf8',
  });
  expect(Object.keys(devDependencies).filter((name) => !plan.includes(`add ${name} `))).toEqual([]);
});

test('Android asks only whether there is a connection', () => {
  // Gradle merges the libraries' manifests into the app's, less what the app marks for removal.
  const manifests = [
    join(project, 'android/app/src/main/AndroidManifest.xml'),
    ...[...Object.keys(devDependencies), 'expo-modules-core'].map((name) =>
      join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    ),
  ];
  const tags = manifests
    .filter(existsSync)
    .flatMap((path) => read(path).match(/<uses-permission[^>]*>/g) ?? []);
  const nameOf = (tag) => tag.match(/android:name="([^"]+)"/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name))).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
  ]);
});

test('iOS asks for no permission or entitlement', () => {
  const plist = read(join(project, 'ios/MicPlanner/Info.plist'));
  expect(plist).toContain('<string>Mic Planner</string>');
  expect(plist).not.toMatch(/UsageDescription|UIBackgroundModes/);
  expect(read(join(project, 'ios/MicPlanner/MicPlanner.entitlements'))).not.toContain('<key>');
});

test('iOS starts from a scene, without which a build with the iOS 27 SDK quits at launch', () => {
  expect(read(join(project, 'ios/MicPlanner/Info.plist'))).toMatch(
    /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/s,
  );
  const appDelegate = read(join(project, 'ios/MicPlanner/AppDelegate.swift'));
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('UIWindow(frame:');
});

test('Android copies nothing to the cloud or to a new phone', () => {
  const [application] = read(join(project, 'android/app/src/main/AndroidManifest.xml')).match(
    /<application[^>]*>/,
  );
  expect(application).toContain('android:allowBackup="false"');
  const [, name] = application.match(/android:dataExtractionRules="@(xml\/\w+)"/);
  const rules = read(join(project, `android/app/src/main/res/${name}.xml`));
  for (const way of ['cloud-backup', 'device-transfer']) {
    const [section] = rules.match(new RegExp(`<${way}>.*</${way}>`, 's'));
    // expo-sqlite keeps its databases under `file`, not `database`.
    expect(section.match(/(?<=<exclude domain=")\w+(?=" path="\.")/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  }
});

test('only the start script for phones lets the Expo CLI sign in, and neither sends telemetry', () => {
  const report =
    'process.on("exit", () => console.log([process.env.EXPO_OFFLINE, process.env.EXPO_NO_TELEMETRY].map(Boolean).join()))';
  const env = { ...process.env, EXPO_OFFLINE: undefined, EXPO_NO_TELEMETRY: undefined };
  const settingsOf = (script) =>
    execFileSync(
      process.execPath,
      ['--import', `data:text/javascript,${report}`, ...script.split(' ').slice(1), '--help'],
      { cwd: ROOT, env, encoding: 'utf8' },
    )
      .trim()
      .split('\n')
      .pop();
  expect([scripts.start, scripts['start:phone']].map(settingsOf)).toEqual(['true,true', 'false,true']);
});
