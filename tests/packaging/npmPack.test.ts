import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../support/data';

test('the packed package gives a working micplan in an empty folder', () => {
  const folder = mkdtempSync(join(tmpdir(), 'micplan-pack-'));
  const run = (command, cwd = folder) =>
    execSync(command, { cwd, encoding: 'utf8', stdio: 'pipe', maxBuffer: 64e6 });
  try {
    run(`npm pack --pack-destination "${folder}"`, ROOT);
    const [tarball] = readdirSync(folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    run(`npm install --no-audit --no-fund ./${tarball}`);
    const scout =
      'npx --no-install micplan scout Boise --gear shure-ulx-d-g50:4 --plan --pdf sheet.pdf --json';
    const { place, plan } = JSON.parse(run(scout));
    expect(place.label).toBe('Boise, ID');
    expect(plan.assignments).toHaveLength(4);
    expect(readFileSync(join(folder, 'sheet.pdf'), 'latin1')).toMatch(/^%PDF-/);
  } finally {
    rmSync(folder, { recursive: true });
  }
}, 900_000);
