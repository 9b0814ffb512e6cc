import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
const onPath = folders.map((folder) => join(folder, 'chromium'));

/** Playwright's launch options: the browser named by `CHROMIUM`, or `chromium` on the PATH, or Playwright's own. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? onPath.find(existsSync),
  args: ['--disable-quic'],
};
