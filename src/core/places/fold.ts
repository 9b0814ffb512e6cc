// Names and typed text are folded alike, so that case, accents, punctuation and abbreviations don't matter.
import { foldText } from '../base/text';

const LONG_FORMS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    hts: 'heights',
    bch: 'beach',
    spgs: 'springs',
    cd: 'ciudad',
    intl: 'international',
    ctr: 'center',
    centr: 'center',
    centre: 'center',
    theatr: 'theater',
    theatre: 'theater',
    amphitheatr: 'amphitheater',
    amphitheatre: 'amphitheater',
    bros: 'brothers',
  }),
);

/** Lower-case ASCII words. */
export function foldWords(text: string): string[] {
  const folded = foldText(text)
    .replace(/&/g, ' and ')
    // Dotted initials, as in "D.C." and "U.S.A.", are one word.
    .replace(/\b[a-z](?:\.[a-z]\b)+/g, (initials) => initials.replace(/\./g, ''));
  return folded.match(/[a-z0-9]+/g) ?? [];
}

/** What a name is filed under. It has no spaces, so "La Guardia" finds LaGuardia and "Mc Lean" McLean. */
export function keyOf(words: readonly string[]): string {
  const significant = words[0] === 'the' && words.length > 1 ? words.slice(1) : words;
  return significant.map((word) => LONG_FORMS.get(word) ?? word).join('');
}

/** The starts of keys that half-typed words may lead to: "st" is Saint Louis, and also Stockton. */
export function prefixesOf(words: readonly string[]): string[] {
  const key = keyOf(words);
  const literal = keyOf(words.slice(0, -1)) + words[words.length - 1];
  return key === literal ? [key] : [key, literal];
}
