// What a plan says of itself, worded once for the screen, the sheet, the exports and the command line.
import { listOf, shortListOf } from '../../base/format';
import { groupsOf, unique } from '../../base/lists';
import { transmitsBesideReceivers } from '../../gear/roles';
import { INSIDE_RULE } from '../../outlook/prospects';
import { isWorkable } from '../../outlook/reach';
import { isUhfTv } from '../../regions/channels';
import { powerLimitText } from '../../regions/usableSpectrum';
import { isBandUnknown } from '../festival/kits';
import { ROLE_GAP_KHZ, tooNear } from '../roleGap';
import type { Scene } from '../scene';
import type { GroupReview, Line } from './lines';

export interface Tally {
  total: number;
  tuned: number;
  /** Units with no frequency that some option might place. */
  needChoice: number;
  /** Units that find their own frequency, or work outside the TV channels. */
  byHand: number;
  /** Tuned units that something is wrong with. */
  unsafe: number;
  inside: number;
  /** Tuned units with short reach or none. */
  weak: number;
}

export function tallyOf(groups: readonly GroupReview[]): Tally {
  const lines = groups.flatMap((group) => group.lines);
  const tunings = lines.flatMap(({ tuning }) => tuning ?? []);
  const needChoice = groups.flatMap(({ shortfall }) =>
    shortfall?.needsChoice ? shortfall.unitIds : [],
  ).length;
  return {
    total: lines.length,
    tuned: tunings.length,
    needChoice,
    byHand: lines.length - tunings.length - needChoice,
    unsafe: tunings.filter(({ problem }) => problem).length,
    inside: tunings.filter(({ permission }) => permission === 'inside').length,
    weak: tunings.filter(({ reach }) => !isWorkable(reach)).length,
  };
}

/** `12 of 14 tuned · 2 need a choice`. */
export function stateOf({ total, tuned, needChoice, byHand, unsafe, inside, weak }: Tally): string {
  const need = (count: number, what: string): string => `${count} ${count === 1 ? 'needs' : 'need'} ${what}`;
  const isAllThere = tuned === total && unsafe === 0;
  const isAllByHand = byHand > 0 && byHand === total;
  return [
    !(isAllThere && inside > 0) && !isAllByHand && `${tuned} of ${total} tuned`,
    unsafe > 0 && `${unsafe} not safe`,
    needChoice > 0 && need(needChoice, 'a choice'),
    byHand > 0 && `${byHand} to tune by hand`,
    inside > 0 && `${inside}${isAllThere ? ` of ${total}` : ''} inside TV areas`,
    weak > 0 && unsafe + needChoice === 0 && `${weak} short of reach`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** `Keep 7, retune 3`, where it is known what the units arrive on. */
export function retuneSummary(lines: readonly Line[]): string | null {
  const [kept, moved] = [
    lines.filter((line) => line.kept).length,
    lines.filter(({ fromKhz }) => fromKhz).length,
  ];
  if (moved === 0)
    return kept > 0 && lines.every(({ tuning }) => !tuning?.problem) ? `Keep all ${kept}` : null;
  return kept > 0 ? `Keep ${kept}, retune ${moved}` : `Retune ${moved}`;
}

/** What is wrong, which whoever gets a copy must know. */
export function warningsOf(gone: Scene['gone'], groups: readonly GroupReview[]): string[] {
  const troubled = groups.flatMap(({ lines }) =>
    lines.flatMap(({ name, tuning }) => (tuning?.problem ? { name, ...tuning.problem } : [])),
  );
  const all = [...troubled, ...gone.map(({ name }) => ({ name, text: 'No longer in the gear' }))];
  return groupsOf(all, ({ text }) => text).map(
    (alike) =>
      `${alike[0].text}: ${shortListOf(
        alike.map(({ name }) => name),
        8,
      )}.`,
  );
}

function spareNote(groups: readonly GroupReview[]): string | false {
  const tuned = groups.filter(
    ({ lines, shortfall }) => lines.some(({ tuning }) => tuning) && !shortfall?.channels.length,
  );
  const bare = tuned.filter(({ spares }) => spares.length === 0);
  if (bare.length === 0) return false;
  return bare.length === tuned.length
    ? 'This plan has no spares.'
    : `No spare for ${shortListOf(unique(bare.map(({ item }) => item.nickname)))}.`;
}

/** What every copy of the plan says, though nothing is wrong. */
export function notesOf(scene: Scene, groups: readonly GroupReview[]): string[] {
  const tunings = groups
    .flatMap(({ lines, spares }) => [...lines, ...spares])
    .flatMap(({ tuning }) => tuning ?? []);
  const itemsWhere = (holds: (group: GroupReview) => boolean): string =>
    shortListOf(unique(groups.filter(holds).map(({ item }) => item.nickname)));
  const elsewhere = tunings.filter(({ channel, power }) => power && !(channel && isUhfTv(channel)));
  const ownIds = groups.map(({ id }) => id);
  const crowding = tooNear(scene.tuned, []).filter(
    ({ group }) => ownIds.includes(group.id) && transmitsBesideReceivers(group.item),
  );
  const envelopes = itemsWhere(({ item }) => item.block.extent === 'envelope');
  const guessed = itemsWhere(
    ({ item, lines, spares }) =>
      isBandUnknown(item) && [...lines, ...spares].some(({ tuning, kept }) => tuning && !kept),
  );
  const secondHand = itemsWhere(
    ({ item, lines }) => item.presets.length === 0 && lines.some(({ tuning }) => tuning?.preset),
  );
  const suggestsInside = groups.some(({ shortfall }) =>
    scene.airwaves.conditions.some(
      ({ channel, permission }) => permission === 'inside' && shortfall?.channels.includes(channel),
    ),
  );
  const closedAs = unique(groups.flatMap(({ shortfall }) => shortfall?.closedAs ?? []));
  const closed = itemsWhere(({ shortfall }) => shortfall?.closedAs !== undefined);
  return [
    closed && `Every channel of ${closed} is ${closedAs.join(', or ')}.`,
    (suggestsInside || tunings.some(({ permission }) => permission === 'inside')) && INSIDE_RULE,
    ...unique(groups.flatMap(({ tight }) => tight?.cost ?? [])).map(
      (cost) => `${itemsWhere(({ tight }) => tight?.cost === cost)}: ${cost}`,
    ),
    crowding.length > 0 &&
      `${shortListOf(crowding.map(({ holder }) => holder.name))} ${crowding.length === 1 ? 'is' : 'are'} within ${ROLE_GAP_KHZ / 1000} MHz of a mic: keep ${crowding.length === 1 ? 'its antenna' : 'their antennas'} away from the receivers.`,
    spareNote(groups),
    guessed && `The band of ${guessed} is not known: check that it tunes its new frequencies.`,
    secondHand && `The presets of ${secondHand} are unconfirmed: check them against the manual.`,
    envelopes && `The range of ${envelopes} is an outer limit. If a unit tunes less, enter its own in Gear.`,
    powerLimitText(scene.today.licensed),
    elsewhere.length > 0 &&
      `Outside the UHF TV band the limit is ${listOf(unique(elsewhere.map(({ channel, power }) => (channel ? `${power} on VHF` : power))))}.`,
  ].filter((note): note is string => Boolean(note));
}
