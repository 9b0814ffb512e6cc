// Builds `public/data` from `data/` and the gazetteer packages. The web build fetches those files, the command
// line reads them, and phones bundle them through `generated/bundledFiles.ts`. Name steps to build only those.
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DataFiles } from './dataFiles';

const OUTPUT = 'public/data';

const STEPS: Record<string, () => Promise<DataFiles>> = {
  stations: async () => (await import('./stations/buildStations')).buildStations(),
  terrain: async () => (await import('./terrain/buildTerrain')).buildTerrain(),
  places: async () => (await import('./places/buildPlaces')).buildPlaces(),
  outlines: async () => (await import('./outlines/buildOutlines')).buildOutlines(),
  gear: async () => (await import('./gear/buildGear')).buildGear(),
  notes: async () => (await import('./notes/buildNotes')).buildNotes(),
};

function writeStep(step: string, files: DataFiles): void {
  rmSync(join(OUTPUT, step), { recursive: true, force: true });
  mkdirSync(join(OUTPUT, step), { recursive: true });
  for (const [name, value] of Object.entries(files)) {
    writeFileSync(join(OUTPUT, step, `${name}.json`), JSON.stringify(value));
  }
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
  for (const step of named.length > 0 ? named : Object.keys(STEPS)) writeStep(step, await STEPS[step]());
  writePhoneIndex();
}

void main(process.argv.slice(2));
