import { writeFile } from 'node:fs/promises';
import Table from 'cli-table3';
import { inPlainWords } from './fileErrors';

export interface OutputOptions {
  json?: boolean;
}

/** Prints one JSON value with `--json`, and otherwise the text for people. */
export function print(options: OutputOptions, value: unknown, text: () => string): void {
  process.stdout.write(`${options.json ? JSON.stringify(value) : text()}\n`);
}

export function writeOutput(path: string, content: string | Uint8Array): Promise<void> {
  return writeFile(path, content).catch((error) => Promise.reject(inPlainWords(error, path, 'written')));
}

const BORDER_PARTS = ['top', 'bottom', 'left', 'right', 'mid', 'top-mid', 'top-left', 'top-right'].concat([
  'bottom-mid',
  'bottom-left',
  'bottom-right',
  'left-mid',
  'mid-mid',
  'right-mid',
]);

/** Aligned columns with no borders, so that rows can be grepped and pasted. */
export function table(head: string[], rows: (string | number)[][]): string {
  const columns = new Table({
    head,
    chars: { ...Object.fromEntries(BORDER_PARTS.map((part) => [part, ''])), middle: '  ' },
    style: { head: [], border: [], 'padding-left': 0, 'padding-right': 0 },
  });
  columns.push(...rows);
  return columns.toString().replace(/ +$/gm, '');
}
