import { execSync } from 'node:child_process';
import { lstatSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../support/data';
import { scratchFolder } from '../support/tool';

const folder = scratchFolder();
const modules = join(folder, 'node_modules');
const run = (command, cwd = folder) =>
  execSync(command, { cwd, encoding: 'utf8', stdio: 'pipe', maxBuffer: 64e6 });

beforeAll(() => {
  run(`npm pack --pack-destination "${folder}"`, ROOT);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  run(`npm install --no-audit --no-fund ./${tarball}`);
});

test('the packed package gives a working micplan in an empty folder', () => {
  const scout = 'npx --no-install micplan scout Boise --gear shure-ulx-d-g50:4 --plan --pdf sheet.pdf --json';
  const { place, plan } = JSON.parse(run(scout));
  expect(place.label).toBe('Boise, ID');
  expect(plan.assignments).toHaveLength(4);
  expect(readFileSync(join(folder, 'sheet.pdf'), 'latin1')).toMatch(/^%PDF-/);
});

test('it brings no other package, as all belong in devDependencies, and takes at most 25 MB of disk', () => {
  expect(readdirSync(modules).filter((name) => !name.startsWith('.'))).toEqual(['micplan']);
  const BLOCK = 4096;
  const bytes = readdirSync(modules, { recursive: true })
    .map((path) => Math.ceil(lstatSync(join(modules, path)).size / BLOCK) * BLOCK)
    .reduce((sum, size) => sum + size);
  expect(bytes).toBeLessThanOrEqual(25e6);
});
