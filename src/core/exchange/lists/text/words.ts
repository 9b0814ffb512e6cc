// What the words around a frequency say.
import type { ListedGear } from '../frequencyFile';

const BACKUP = /^(?:spare|back[ -]?up|b\/u|alt|alternate|reserve)s?(?: freq[a-z]*)?(?: #?\d+| \(\d+\))?:?$/i;
/** `G57`, `J8E`, `Q1-9`, `A1B1` or `Block 21`, or Sennheiser's letters after a generation, as in `G4 Aw+`. */
const COPIED_ROW = [
  /^(.{1,40}? G[34]) ([A-G][BS]?w?[1+]?)(?: (.*))?$/,
  /^(.{1,40}?) (Block \d+|[A-Z]{1,2}\d[\dA-Z+-]{0,4})(?: - \S+)?(?: (.*))?$/,
];

/** True of `Spare 2`, and not of `Backup vocals`, who are on air. */
export function saysBackup(text: string): boolean {
  return BACKUP.test(text);
}

/** The zone that a line such as `RF zone: Hall` starts. */
export function zoneStartedBy(text: string): string | undefined {
  return /^(?:RF\s)?zone\s?:(.+)$/i.exec(text)?.[1].trim();
}

export function kindNamedBy(text: string): ListedGear['kind'] {
  if (/\b(iems?|ifbs?|in[\s-]ears?)\b/i.test(text)) return 'iem';
  return /\b(mics?|microphones?)\b/i.test(text) ? 'mic' : undefined;
}

/** The whole numbers of a list such as `20, 21, 25`. */
export function channelsIn(text: string): number[] {
  return (text.match(/\b\d\d?\b/g) ?? []).map(Number);
}

/** Splits `AD4D-A G57 Host`: a report's model, band and name, once copying from a PDF has lost its columns. */
export function splitCopiedRow(text: string): { model?: string; band?: string; name?: string } {
  const spaced = text.replace(/\s+/g, ' ').trim();
  const match = COPIED_ROW.map((pattern) => pattern.exec(spaced)).find(Boolean);
  return match ? { model: match[1], band: match[2], name: match[3] } : { name: spaced };
}
