// Builds `public/data` from `data/` and the gazetteer packages. The web build fetches those files, the command
// line reads them, and phones bundle them through `generated/bundledFiles.ts`. It runs the steps that are named,
// or else those that are out of date, side by side.
import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { OUTPUT } from './dataFiles';
import { isStale } from './isStale.mjs';

/** Each step's last program that ran to its end. As deep as `tools/STEP`, so paths from `__dirname` hold. */
const PROGRAMS = 'build/data';

/** For each folder of `tools`, the file and function that build it. */
const STEPS: Record<string, string> = {
  outlines: 'buildOutlines',
  places: 'buildPlaces',
  stations: 'buildStations',
  terrain: 'buildTerrain',
  gear: 'buildGear',
  notes: 'buildNotes',
};

/** All of our code that a step runs, and no more. */
async function programOf(step: string): Promise<string> {
  const name = STEPS[step];
  const contents = `import { ${name} } from './${step}/${name}';
    import { writeStep } from './dataFiles';
    writeStep('${step}', ${name}());`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: 'tools' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  return outputFiles[0].text;
}

async function runStep(step: string, isForced: boolean): Promise<void> {
  const program = await programOf(step);
  const [finished, running] = [`${step}.cjs`, `${step}.running.cjs`].map((name) => join(PROGRAMS, name));
  const isOld = [finished, join(OUTPUT, step)].some((path) => isStale(path, ['data', 'package-lock.json']));
  if (!isForced && !isOld && readFileSync(finished, 'utf8') === program) return;
  rmSync(finished, { force: true });
  writeFileSync(running, program);
  await promisify(execFile)(process.execPath, [running]);
  renameSync(running, finished);
}

function writePhoneIndex(): void {
  const entries = readdirSync(OUTPUT).flatMap((step) =>
    readdirSync(join(OUTPUT, step)).map(
      (file) =>
        `  '${step}/${file.replace(/\.json$/, '')}': () => require('../${OUTPUT}/${step}/${file}'),\n`,
    ),
  );
  mkdirSync('generated', { recursive: true });
  writeFileSync(
    'generated/bundledFiles.ts',
    `export const bundledFiles: Record<string, () => unknown> = {\n${entries.join('')}};\n`,
  );
}

async function main(named: string[]): Promise<void> {
  mkdirSync(PROGRAMS, { recursive: true });
  const isForced = named.length > 0;
  await Promise.all((isForced ? named : Object.keys(STEPS)).map((step) => runStep(step, isForced)));
  writePhoneIndex();
}

void main(process.argv.slice(2));
