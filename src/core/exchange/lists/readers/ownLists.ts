// Our own exports. Their form is fixed, so a unit may have any name, even one that looks like a frequency.
import { isBlank, type Row } from '../containers/row';
import type { Findings, FrequencyEntry, PassedOver } from '../frequencyFile';
import { findCellFigures, findFigures, toKhzBySize } from '../text/figures';
import { passOver } from '../text/passOver';
import { shortfallWarning } from '../tidyFindings';
import { writesInFull } from './freeText';
import { isRowOfTotals, unescapeFormula } from './tableRow';

const TITLE = 'Frequency plan: ';
const UNIT_LINE = /^(.*): (\d{2,4}\.\d{3}) MHz(?: \((.*)\))?$/;
const TUNED_COUNT = /\d+(?= of \d+ tuned)|(?<= of )\d+(?= inside TV areas)/;
const GROUP_HEADING = ' · ';
const HEADINGS = ['Name', 'Frequency (MHz)', 'Display', 'Gear', 'Zone', 'Use'];

/** Our notes name ranges, but any other figure may have been added by hand. */
function passOverNote(note: string): PassedOver[] {
  return findFigures(note)
    .filter(({ form }) => form !== 'edge' && !(form === 'bare' && note.includes(GROUP_HEADING)))
    .map((figure) => passOver(figure, note, 'In a note, and not on a unit’s line'));
}

/** Somebody else's list may have our title, but not our lines. */
export function isOwnMessage(lines: string[]): boolean {
  if (!lines.some((line) => line.startsWith(TITLE))) return false;
  return (
    lines.some((line) => UNIT_LINE.test(line.trimEnd())) ||
    (lines[0].startsWith(TITLE) && !lines.some(writesInFull))
  );
}

export function readOwnMessage(lines: string[]): Findings {
  const titleIndex = lines.findIndex((line) => line.startsWith(TITLE));
  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  for (const line of lines.filter((_, index) => index !== titleIndex)) {
    const match = UNIT_LINE.exec(line.trimEnd());
    if (!match) {
      passedOver.push(...passOverNote(line));
      continue;
    }
    const [, name, megahertz, note = ''] = match;
    // The zone comes last, as its name may hold commas.
    const [before, zone] = note.split(/(?:^|, )zone (.*)/);
    const parts = before.split(', ');
    entries.push({
      name,
      frequencyKhz: toKhzBySize(Number(megahertz)),
      zone,
      backup: parts.includes('spare'),
    });
    if (writesInFull(note)) passedOver.push(...passOverNote(note));
  }
  const statedCount = Number(TUNED_COUNT.exec(lines[titleIndex + 1] ?? '')?.[0]);
  const warnings = shortfallWarning(statedCount, entries.filter(({ backup }) => !backup).length);
  return {
    format: 'Mic Planner list',
    entries,
    passedOver,
    warnings,
    title: lines[titleIndex].slice(TITLE.length),
  };
}

export function isOwnTable(rows: Row[]): boolean {
  const first = rows.find((row) => !isBlank(row));
  return HEADINGS.every((heading, column) => first?.cells[column] === heading);
}

export function readOwnTable(rows: Row[]): Findings {
  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  for (const row of rows.filter((each) => !isBlank(each)).slice(1)) {
    const { cells, line } = row;
    const [name, frequency = '', , model, zone, use = '', ...notes] = cells.map(unescapeFormula);
    const figures = findCellFigures(frequency);
    // A unit may be called Total, but it always has a use.
    const isUnit = frequency !== '' && (use !== '' || !isRowOfTotals(row));
    const taken = figures.find(({ form }) => isUnit && form === 'full');
    if (isUnit) {
      entries.push({
        name,
        frequencyKhz: taken?.frequencyKhz ?? NaN,
        zone,
        backup: /^spare$/i.test(use),
        gear: { model },
      });
    }
    passedOver.push(
      ...figures.filter((figure) => figure !== taken).map((figure) => ({ ...passOver(figure, line), name })),
      ...(frequency === '' ? [name, ...notes] : notes).filter(writesInFull).flatMap(passOverNote),
    );
  }
  return { format: 'Mic Planner list', entries, passedOver };
}
