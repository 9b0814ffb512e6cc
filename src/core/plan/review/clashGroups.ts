// Sixty clashes are usually the doing of two or three transmitters, so they are told by who causes them.
import { formatFrequency, listOf, shortListOf } from '../../base/format';
import { sortedBy, unique } from '../../base/lists';
import { blame, CLASH_ORDER, type Clash } from '../clashes';
import type { OtherCarrier, Placement, Scene } from '../scene';

const MAX_DETAILS = 20;

type Party = Placement | OtherCarrier;

export interface ClashGroup {
  name: string;
  frequencyKhz: number;
  /** Null for another crew's transmitter. */
  unitId: string | null;
  count: number;
  /** `Too close to Lav 1. Mixes onto Lav 3 and Boom.` */
  summary: string;
  /** The worst of them, each in a sentence. */
  details: string[];
}

const nameOf = (party: Party): string =>
  'holder' in party ? party.holder.name : (party.other.name ?? formatFrequency(party.frequencyKhz));
const partiesOf = ({ ours, theirs }: Clash): Party[] => [...ours, ...theirs];
const gravityOf = ({ kind }: Clash): number => CLASH_ORDER.indexOf(kind);

function summaryOf(culprit: Party, clashes: Clash[]): string {
  const names = (parties: Party[]): string =>
    shortListOf(unique(parties.filter((party) => party !== culprit)).map(nameOf));
  const products = clashes.filter(({ kind }) => kind !== 'spacing');
  const neighbours = names(clashes.filter(({ kind }) => kind === 'spacing').flatMap(partiesOf));
  const victims = names(products.map(({ victim }) => victim));
  const isOnlyHit = !neighbours && !victims;
  return [
    neighbours && `Too close to ${neighbours}.`,
    victims && `Mixes onto ${victims}.`,
    isOnlyHit &&
      `Hit by a mix of ${listOf(
        partiesOf(products[0])
          .filter((party) => party !== culprit)
          .map(nameOf),
      )}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Worst first. What involves another crew is laid at its door, since our own plan was made free of clashes. */
export function groupClashes({ others, tuned, stop }: Scene, clashes: readonly Clash[]): ClashGroup[] {
  // Among our own, a typed frequency is the likelier cause.
  const ours = sortedBy(tuned, ({ holder }) => [Number(stop.lockedIds.includes(holder.id))]);
  const blamed = [
    ...blame<Party>(clashes, others, partiesOf),
    ...blame<Party>(
      clashes.filter(({ theirs }) => theirs.length === 0),
      ours,
      partiesOf,
    ),
  ].map(([culprit, own]) => ({ culprit, own: sortedBy(own, (clash) => [gravityOf(clash)]) }));
  return sortedBy(blamed, ({ own }) => [gravityOf(own[0]), -own.length]).map(({ culprit, own }) => ({
    name: nameOf(culprit),
    frequencyKhz: culprit.frequencyKhz,
    unitId: 'holder' in culprit ? culprit.holder.id : null,
    count: own.length,
    summary: summaryOf(culprit, own),
    details: own.slice(0, MAX_DETAILS).map(({ explain }) => explain()),
  }));
}
