// A list with no count and no closing line shows a cut only where it falls inside the last line.
import type { Findings } from './frequencyFile';

/** Fewer figures than this show no habit of writing three decimals. */
const MIN_FIGURES_IN_FULL = 2;
const MAX_QUOTED = 60;

const cellCount = (line: string): number => line.replace(/"[^"]*("|$)/g, '').split(/[,;\t]/).length;

/** `491.12`, under `482.350` and `484.900`. */
function endsInShortFigure({ entries }: Findings, lines: string[]): boolean {
  const ending = /(?:^|[^\d.])(\d{3,4}(?:\.\d{0,2})?)$/.exec(lines[lines.length - 1])?.[1];
  if (Math.round(Number(ending) * 1000) !== entries.at(-1)?.frequencyKhz) return false;
  const inFull = lines.join('\n').match(/\b\d{3,4}\.\d{3}\b/g) ?? [];
  return inFull.length >= Math.max(MIN_FIGURES_IN_FULL, entries.length - 1);
}

/** A program gives each row all its cells, where a person may leave the last ones out. */
function endsInShortRow({ format }: Findings, lines: string[]): boolean {
  if (format !== 'WSM list' && format !== 'Mic Planner list') return false;
  const heading = lines.find((line) => /^"?name"?[,;\t]/i.test(line)) ?? '';
  return cellCount(lines[lines.length - 1]) < cellCount(heading);
}

/** Adds a warning if the text seems to break off in its last line. */
export function noticingBrokenEnd(found: Findings, lines: string[]): Findings {
  const last = lines[lines.length - 1].trim();
  if (!last || found.warnings?.length || !(endsInShortRow(found, lines) || endsInShortFigure(found, lines)))
    return found;
  const warning = `It seems to break off at “${last.slice(-MAX_QUOTED)}”. Check that line, and whether more should follow.`;
  return { ...found, warnings: [warning] };
}
