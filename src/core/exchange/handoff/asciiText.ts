import { oneLine, withoutAccents } from '../../base/text';

/** Characters that Unicode does not decompose to ASCII, by what stands in for them. */
const LOOKALIKES: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212\u00b7\u2022]/g, '-'],
  [/[\u2018\u2019\u02bb\u02bc\u2032]/g, "'"],
  [/[\u201c\u201d]/g, '"'],
  [/ß/g, 'ss'],
  [/æ/g, 'ae'],
  [/Æ/g, 'AE'],
  [/œ/g, 'oe'],
  [/Œ/g, 'OE'],
  [/ø/g, 'o'],
  [/Ø/g, 'O'],
  [/ł/g, 'l'],
  [/Ł/g, 'L'],
  [/×/g, 'x'],
  [/\u03bc/g, 'u'],
  [/°/g, ' deg'],
];

/** One line of printable ASCII. Accents are dropped, and a character with no lookalike becomes `?`. */
export function asciiText(text: string): string {
  const unaccented = withoutAccents(text).replace(/[\u200b-\u200f\ufe0f]/g, '');
  const plain = LOOKALIKES.reduce(
    (folded, [pattern, lookalike]) => folded.replace(pattern, lookalike),
    unaccented,
  );
  return oneLine(plain).replace(/[\ud800-\udbff][\udc00-\udfff]|[^ -~]/g, '?');
}
