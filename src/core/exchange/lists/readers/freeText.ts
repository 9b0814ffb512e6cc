// One rule: a figure is a frequency if it is written in full, with decimals or a unit. A bare whole number is one
// only where nothing else could be meant: in a list with no figure in full, or on a line with no words.
import type { FrequencyFile } from '../frequencyFile';
import { findFigures, type Figure } from '../text/figures';
import { passOver } from '../text/passOver';
import { saysBackup } from '../text/words';

const MAX_NAME_LENGTH = 120;
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;
const LIST_MARK = /^\s*(?:\d{1,3}[.)]\s|\[[^\]]*\d:\d\d[^\]]*\])/;
const EDGE_MARKS = /^[\s.,;:|/=@*•·>"'[\]{})_–—-]+|[\s.,;:：|/=@*•·>→"'[\]{}(_–—-]+$/g;
const OUTER_BRACKETS = /^\(?([^()]*)\)?$/;
const JOINING_WORDS = /^(?:and|&|or)(?: |$)|(?: (?:is|are))?(?: (?:on|at))?$/g;

export type LineFindings = Pick<FrequencyFile, 'entries' | 'passedOver'>;

function tidyName(text: string): string {
  const spaced = text.replace(/[\u200b\u200e\u200f]/g, '').replace(/\s+/g, ' ');
  return spaced
    .slice(0, MAX_NAME_LENGTH)
    .replace(LIST_MARK, '')
    .replace(EDGE_MARKS, '')
    .replace(OUTER_BRACKETS, '$1')
    .replace(JOINING_WORDS, '');
}

/** Names stand before their figures if the line starts with one, and otherwise after them. */
function namesOf(line: string, figures: Figure[]): string[] {
  const gaps = [0, ...figures.map(({ end }) => end)].map((from, index) =>
    line.slice(from, figures[index]?.start),
  );
  const [first, last] = [tidyName(gaps[0]), tidyName(gaps[figures.length])];
  const namesLead = first !== '' && !(/^\d+$/.test(first) && last);
  const between = gaps.slice(1, -1).map((gap) => {
    const parts = gap.split(/[,;|]/).map(tidyName).filter(Boolean);
    return parts[namesLead ? parts.length - 1 : 0] ?? '';
  });
  return namesLead ? [first, ...between] : [...between, last];
}

export function writesInFull(line: string): boolean {
  return findFigures(line).some(({ form }) => form === 'full' || form === 'unclear');
}

export function readFreeLine(line: string, listWritesInFull: boolean): LineFindings {
  const takesBare = !listWritesInFull || !LETTER.test(line.replace(/[km]hz/gi, ''));
  const isTaken = ({ form }: Figure): boolean => form === 'full' || (form === 'bare' && takesBare);
  const figures = findFigures(line);
  if (figures.length === 0) return { entries: [], passedOver: [] };
  const taken = figures.filter(isTaken);
  const names = namesOf(line, taken);
  const namesIfAllTaken = taken.length < figures.length ? namesOf(line, figures) : names;
  return {
    entries: taken.map(({ frequencyKhz }, index) => ({
      name: names[index],
      frequencyKhz,
      backup: saysBackup(names[index] || names[0]),
    })),
    passedOver: figures.flatMap((figure, index) =>
      isTaken(figure) ? [] : { ...passOver(figure, line), name: namesIfAllTaken[index] },
    ),
  };
}
