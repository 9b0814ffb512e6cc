import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
const onPath = (name: string): string | undefined =>
  folders.map((folder) => join(folder, name)).find(existsSync);

/** Playwright's launch options: the browser named by `CHROMIUM`, or `chromium` on the PATH, or Playwright's own. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium'),
  args: ['--disable-quic'],
};

/** The same engine without a browser's own windows and toolbars, which are costly to open for every test. */
export const HEADLESS_SHELL = {
  ...CHROMIUM,
  executablePath: process.env.CHROMIUM ?? onPath('chromium-headless-shell') ?? CHROMIUM.executablePath,
};
