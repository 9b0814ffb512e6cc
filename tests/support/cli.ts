import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { ROOT } from './data';

/** Runs the built command line. */
export const micplan = (...args: string[]) => pipeToMicplan('', ...args);

export function pipeToMicplan(input: string | Uint8Array, ...args: string[]) {
  const main = join(ROOT, process.env.MICPLAN_CLI_DIR ?? 'build/cli', 'main.mjs');
  const { status, stdout, stderr } = spawnSync(process.execPath, [main, ...args], {
    input,
    encoding: 'utf8',
    maxBuffer: 64e6,
  });
  return { status, stdout, stderr, json: () => JSON.parse(stdout) };
}
