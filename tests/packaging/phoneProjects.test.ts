import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { ROOT } from '../support/data';

// Prebuild rewrites package.json, so it runs on a copy.
const project = mkdtempSync(join(tmpdir(), 'micplan-prebuild-'));
const read = (path) => readFileSync(path, 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  const env = { ...process.env, NODE_ENV: 'production' };
  execFileSync(process.execPath, [join(ROOT, 'tools/expo.mjs'), 'prebuild', '--no-install'], {
    cwd: project,
    env,
  });
});
afterAll(() => rmSync(project, { recursive: true }));

test('Android asks only whether there is a connection', () => {
  // Gradle merges the libraries' manifests into the app's, less what the app marks for removal.
  const manifests = [
    join(project, 'android/app/src/main/AndroidManifest.xml'),
    ...[...Object.keys(dependencies), 'expo-modules-core'].map((name) =>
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
