import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const OUTPUT = 'public/data';

/** What a build step makes: JSON values by file name, without the step's folder or `.json`. */
export type DataFiles = Record<string, unknown>;

export function writeStep(step: string, files: DataFiles): void {
  rmSync(join(OUTPUT, step), { recursive: true, force: true });
  mkdirSync(join(OUTPUT, step), { recursive: true });
  for (const [name, value] of Object.entries(files)) {
    writeFileSync(join(OUTPUT, step, `${name}.json`), JSON.stringify(value));
  }
}
