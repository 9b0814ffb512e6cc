import { withoutAccents } from '../base/text';
import { BOLD_WIDTHS, REGULAR_WIDTHS, type Widths } from './helvetica';

/** Other scripts and emoji come from whatever font the device has, so they get generous room. */
const OTHER_SCRIPT_WIDTH = 1000;
const SYMBOL_WIDTH = 1300;
const SYMBOL = /[\u2190-\u2bff\ud800-\udbff]/;
const SECOND_HALF = /[\udc00-\udfff]/;

/** A character with the accents and emoji modifiers that belong to it. */
const CLUSTER = /.(?:[\u0300-\u036f\u20e3\ufe0f\u{1f3fb}-\u{1f3ff}]|\u200d[^ ])*/gu;
/** Controls and half characters, which XML refuses, and the marks that would reverse a line. */
const UNPRINTABLE = /[\s\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufffe\uffff]+/gu;

const LOOKALIKES: Record<string, string | undefined> = {
  '−': '–',
  ʻ: '‘',
  ʼ: '’',
  Ł: 'L',
  ł: 'l',
  Đ: 'Ð',
  đ: 'd',
  ı: 'i',
};

export interface Font {
  size: number;
  bold?: boolean;
}

export function clustersOf(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}

/** The cluster itself if Helvetica has it, or else what reads the same there: `ī` gives `i`. */
export function inHelvetica(cluster: string): string | undefined {
  if (cluster.length === 1 && REGULAR_WIDTHS[cluster.charCodeAt(0)]) return cluster;
  const plain = LOOKALIKES[cluster] ?? withoutAccents(cluster);
  return plain.length === 1 && REGULAR_WIDTHS[plain.charCodeAt(0)] ? plain : undefined;
}

function foreignWidth(character: string, widths: Widths): number {
  if (SECOND_HALF.test(character)) return 0;
  const standIn = inHelvetica(character);
  return (
    (standIn && widths[standIn.charCodeAt(0)]) || (SYMBOL.test(character) ? SYMBOL_WIDTH : OTHER_SCRIPT_WIDTH)
  );
}

export function widthOf(text: string, { size, bold }: Font): number {
  const widths = bold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let total = 0;
  for (let index = 0; index < text.length; index++)
    total += widths[text.charCodeAt(index)] ?? foreignWidth(text[index], widths);
  return (total * size) / 1000;
}

/** The font's size, or a smaller one down to `least`, at which the text fits on one line. */
export function sizeToFit(text: string, font: Font, width: number, least: number): number {
  return Math.max(least, Math.min(font.size, Math.floor((font.size * width) / widthOf(text, font))));
}

/** As much of the start of the text as fits, in whole clusters. */
function startWithin(text: string, font: Font, width: number): string {
  let start = '';
  let room = width;
  for (const cluster of clustersOf(text)) {
    room -= widthOf(cluster, font);
    if (room < 0) break;
    start += cluster;
  }
  return start;
}

/** Breaks at spaces, and inside a word only when it is wider than a line. Past `maxLines` it ends in an ellipsis. */
export function wrap(text: string, font: Font, width: number, maxLines = Infinity): string[] {
  const clean = text.replace(UNPRINTABLE, ' ').normalize('NFC').trim();
  if (widthOf(clean, font) <= width) return clean ? [clean] : [];
  const space = widthOf(' ', font);
  const lines: string[] = [];
  let room = 0;
  for (let word of clean.split(' ')) {
    if (lines.length > maxLines) break;
    let needed = widthOf(word, font);
    if (space + needed <= room) {
      lines[lines.length - 1] += ` ${word}`;
      room -= space + needed;
      continue;
    }
    while (needed > width && lines.length <= maxLines) {
      const start = startWithin(word, font, width) || [...word][0];
      lines.push(start);
      word = word.slice(start.length);
      needed = widthOf(word, font);
    }
    if (word) lines.push(word);
    room = word ? width - needed : 0;
  }
  if (lines.length <= maxLines) return lines;
  const last = startWithin(lines[maxLines - 1], font, width - widthOf('…', font));
  return [...lines.slice(0, maxLines - 1), `${last.trimEnd()}…`];
}
