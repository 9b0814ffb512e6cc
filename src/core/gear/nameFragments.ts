import type { Block } from './gearItem';
import { namesOf, type Model, type SeriesNames } from './names';

/** How much of a name a fragment is, best first: all, some of its words, or the start of a word or number. */
const FITS = ['unit', 'whole', 'words', 'start', 'digits'] as const;

interface Fragment {
  /** `unit` is the whole name of a series or model; `whole`, of a maker or band. */
  fit: (typeof FITS)[number];
  model?: Model;
}

/** Everything that someone could type of some names, in lower case with the words run together. */
export type Fragments = Map<string, Fragment>;

const bySeries = new Map<SeriesNames, Fragments>();
const byBand = new WeakMap<Block, Fragments[]>();

/** A model number starts a word of its own, as in `PSM 900` and `UCR 411a`. */
function wordsOf(name: string): string[] {
  const spaced = name.toLowerCase().replace(/([a-z]{2})(\d)/g, '$1 $2');
  return spaced.match(/[a-z0-9]+|\+/g) ?? [];
}

/** The fit of `text`, where `rest` is what it leaves of its last word. */
function partialFit(text: string, rest: string): Fragment['fit'] {
  // The letters after a model number are often left off: `ew 512` for `ew 512P`.
  if (rest === '' || (/\d$/.test(text) && /^[a-z]/.test(rest))) return 'words';
  return /^\d+$/.test(text) ? 'digits' : 'start';
}

function fragmentsOf(names: (Fragment & { name: string })[]): Fragments {
  const fragments: Fragments = new Map();
  for (const { name, fit: wholeFit, model } of names) {
    const words = wordsOf(name);
    const whole = words.join('');
    for (let first = 0; first < words.length; first++) {
      let text = '';
      for (const word of words.slice(first)) {
        for (let index = 0; index < word.length; index++) {
          text += word[index];
          const fit = text === whole ? wholeFit : partialFit(text, word.slice(index + 1));
          const known = fragments.get(text);
          if (!known || FITS.indexOf(fit) < FITS.indexOf(known.fit)) fragments.set(text, { fit, model });
        }
      }
    }
  }
  return fragments;
}

function seriesFragments(names: SeriesNames): Fragments {
  const fragments =
    bySeries.get(names) ??
    fragmentsOf([
      ...names.maker.map((name) => ({ name, fit: 'whole' as const })),
      ...names.series.map((name) => ({ name, fit: 'unit' as const })),
      ...names.models.map((model) => ({ name: model.name, fit: 'unit' as const, model })),
    ]);
  bySeries.set(names, fragments);
  return fragments;
}

/** The fragments of a band's maker, series and models, and those of its own name. */
export function fragmentsFor(block: Block): Fragments[] {
  let fragments = byBand.get(block);
  if (!fragments) {
    // The label of a `B1 US` unit says only `B1`.
    const codes = [block.blockName, block.blockName.replace(/ US$/, '')];
    fragments = [seriesFragments(namesOf(block)), fragmentsOf(codes.map((name) => ({ name, fit: 'whole' })))];
    byBand.set(block, fragments);
  }
  return fragments;
}
