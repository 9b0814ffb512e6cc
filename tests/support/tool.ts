import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT } from './data';

/** A folder that is removed after the test file. Call it at the top level. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'micplan-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Compiles a script in `tools` once. It runs without blocking, so that a server in the test can answer it. */
export function tool(script: string) {
  const [source, outfile] = [join(ROOT, 'tools', script), join(scratchFolder(), 'tool.cjs')];
  const define = { __dirname: JSON.stringify(dirname(source)) };
  buildSync({ entryPoints: [source], outfile, bundle: true, platform: 'node', define });
  return (...args: string[]) =>
    new Promise<{ failed: boolean; stdout: string; stderr: string }>((resolve) => {
      execFile(process.execPath, [outfile, ...args], { cwd: ROOT }, (error, stdout, stderr) =>
        resolve({ failed: error !== null, stdout, stderr }),
      );
    });
}
