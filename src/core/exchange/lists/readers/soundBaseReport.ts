// The text of SoundBase's printed report. Copying from a PDF may keep its columns, or leave only single spaces.
import type { Findings, FrequencyEntry, PassedOver } from '../frequencyFile';
import { findFigures } from '../text/figures';
import { passOver } from '../text/passOver';
import { saysBackup, splitCopiedRow } from '../text/words';
import { shortfallWarning } from '../tidyFindings';

const HEADINGS = /^ *Model +Band +Name +(?:\w+ +){0,4}Frequency *$/i;
const GROUP = /^(.*) \((\d+) frequenc(?:y|ies)\)$/i;

/** The heading that stands nearest above a position in a line. */
function headingAbove(headings: string, position: number): string {
  const distance = ({ index }: RegExpExecArray): number => Math.abs(index - position);
  return [...headings.matchAll(/\w+/g)].sort((a, b) => distance(a) - distance(b))[0][0].toLowerCase();
}

function splitAligned(lead: string, headings: string): ReturnType<typeof splitCopiedRow> {
  const cells = [...lead.matchAll(/\S+(?: \S+)*/g)];
  const under = (heading: string): string | undefined =>
    cells.find(({ index }) => headingAbove(headings, index) === heading)?.[0];
  return { model: under('model'), band: under('band')?.replace(/ -.*/, ''), name: under('name') };
}

export function isSoundBaseReport(lines: string[]): boolean {
  return lines.some((line) => HEADINGS.test(line) && /spacing/i.test(line));
}

export function readSoundBaseReport(lines: string[]): Findings {
  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  /** By heading, since a group's is repeated on each of its pages. */
  const statedCounts = new Map<string, number>();
  let [headings, backup] = ['', false];
  for (const line of lines.map((untrimmed) => untrimmed.trimEnd())) {
    const group = GROUP.exec(line.trim());
    if (group) {
      backup = saysBackup(group[1]);
      statedCounts.set(group[0], Number(group[2]));
    }
    if (HEADINGS.test(line)) headings = line;
    const isAligned = /\S {2}/.test(headings) && line.includes('  ');
    for (const figure of findFigures(line)) {
      const isLast = headings !== '' && figure.form === 'full' && !/\d/.test(line.slice(figure.end));
      if (isLast && !(isAligned && headingAbove(headings, figure.start) === 'spacing')) {
        const lead = line
          .slice(0, figure.start)
          .trimEnd()
          .replace(/(^|\s)\d+[.,]\d{3}$/, '');
        const { name, ...gear } = isAligned ? splitAligned(lead, headings) : splitCopiedRow(lead);
        entries.push({ name, frequencyKhz: figure.frequencyKhz, backup, gear });
      } else passedOver.push(passOver(figure, line, 'Not in the column “Frequency”'));
    }
  }
  const statedCount = [...statedCounts.values()].reduce((sum, count) => sum + count, 0);
  const first = lines.find((line) => line.trim())?.trim() ?? '';
  return {
    format: 'SoundBase report',
    entries,
    passedOver,
    warnings: shortfallWarning(statedCount, entries.length),
    title: GROUP.test(first) || HEADINGS.test(first) ? '' : first,
  };
}
