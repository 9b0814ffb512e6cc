import { toKhz } from '../base/ranges';
import type { GearItem } from './gearItem';
import type { UnitForm } from './names';

/** What a band's gear is, which a descriptive word can rule out. */
export type Trait = GearItem['kind'] | UnitForm;

/** A number that MHz follows, at once or after the other end of a range. */
const MARKED_FREQUENCY = /\b\d{2,4}(?:[.,]\d+)?(?=(?:\s*(?:[-–]|to)\s*[\d.,]+)?\s*mhz)/g;
const BARE_FREQUENCY = /^\d{3,4}([.,]\d+)?$/;
const TYPED_WORD = /\d{3,4}[.,]\d+|[a-z0-9]+|\+/g;

/** From what people type to the words of the catalogue. */
const REWRITES: [RegExp, string][] = [
  [MARKED_FREQUENCY, ' '],
  [/mhz/g, ' '],
  // A quantity, as on a rental order.
  [/^\s*\d{1,2} ?[x×] /, ''],
  // Capsules and lavs, which fit every Shure system.
  [/\b((sm|pga?|b|beta) ?(57|58|86|87)[ac]?|ksm\d+|cvl|wl\d{2,3})\b/g, 'shure mic'],
  [/plus\b/g, '+'],
  [/\bblk/g, 'block'],
  [/\be01\b/g, 'export'],
];

/** Words that describe gear and name none, with what each rules out. */
const DESCRIPTIONS: [string, Trait[]][] = [
  ['lav lavalier lavaliere lapel headset headworn instrument guitar', ['iem', 'handheld', 'receiver']],
  ['handheld hand held stick vocal', ['iem', 'bodypack', 'receiver']],
  ['mic microphone mike plug plugon boom', ['iem']],
  ['iem ifb ear inear monitor monitoring', ['mic']],
  ['bodypack beltpack body belt pack', ['handheld']],
  ['receiver rx', ['bodypack', 'handheld']],
  ['transmitter tx', ['receiver']],
  ['wireless radio rf uhf digital analog analogue system kit set combo series band range frequency', []],
  ['dual quad channel stereo personal portable camera rack mount hop in on to and with for the my', []],
];

const RULED_OUT_BY = new Map(
  DESCRIPTIONS.flatMap(([words, traits]) =>
    words.split(' ').flatMap((word) => [word, `${word}s`].map((form) => [form, traits] as const)),
  ),
);

interface TypedWord {
  text: string;
  /** Set for a descriptive word. */
  rulesOut?: Trait[];
  /** It is still being typed, and may become a descriptive word. */
  mayDescribe: boolean;
  /** Set for a number that could be MHz. */
  frequencyKhz?: number;
}

export interface SearchText {
  /** The words run together, so that spaces, hyphens and slashes never matter. */
  letters: string;
  /** Each word, by where it starts in `letters`. */
  words: Map<number, TypedWord>;
  /** Numbers that MHz follows. */
  frequenciesKhz: number[];
}

function khzOf(megahertz: string): number {
  return toKhz(Number(megahertz.replace(',', '.')));
}

export function readSearchText(typed: string): SearchText {
  const lower = typed.toLowerCase();
  const names = REWRITES.reduce((text, [pattern, words]) => text.replace(pattern, words), lower);
  const words = new Map<number, TypedWord>();
  let letters = '';
  for (const text of names.match(TYPED_WORD) ?? []) {
    words.set(letters.length, {
      text,
      rulesOut: RULED_OUT_BY.get(text),
      mayDescribe: names.endsWith(text) && [...RULED_OUT_BY.keys()].some((word) => word.startsWith(text)),
      frequencyKhz: BARE_FREQUENCY.test(text) ? khzOf(text) : undefined,
    });
    letters += text;
  }
  return { letters, words, frequenciesKhz: (lower.match(MARKED_FREQUENCY) ?? []).map(khzOf) };
}
