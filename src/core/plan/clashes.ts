// Conflicts between a plan's frequencies and other carriers, and the fewest moves that end them.
import { groupsOf } from '../base/lists';
import type { Preset } from '../gear/gearItem';
import { groupsHolding, presetIn } from '../gear/presets';
import { conflictsAmong, explainConflict, type ConflictKind } from '../solver/conflicts';
import type { Carrier } from '../solver/problem';
import { zonesApart, type OtherCarrier, type Placement, type Scene } from './scene';
import type { Other } from './show';

/** A crowd makes clashes by the ten thousand, and this many tell all that anyone can act on. */
const CLASHES_PER_UNIT = 60;

/** From the worst. */
export const CLASH_ORDER: ConflictKind[] = ['spacing', 'im3Two', 'im3Three', 'im5Two', 'im7Two', 'im9Two'];

export interface Clash {
  kind: ConflictKind;
  ours: Placement[];
  theirs: OtherCarrier[];
  victim: Placement | OtherCarrier;
  explain(): string;
}

export function carrierOf({ group: { profile, zone, slots }, frequencyKhz }: Placement): Carrier {
  return { frequencyKhz, profile, zone, slots };
}

/** For preset gear, each frequency's setting in the factory group that most of its band uses, or else in any group. */
export function presetsOf(placements: readonly Placement[]): Map<Placement, Preset & { band: string }> {
  const presets = new Map<Placement, Preset & { band: string }>();
  for (const sharing of groupsOf(placements, ({ group }) => factoryKeyOf(group))) {
    const { dial } = sharing[0].group;
    if (dial.kind !== 'presets') continue;
    const { table } = dial;
    const [shared] = groupsHolding(
      table,
      sharing.map(({ frequencyKhz }) => frequencyKhz),
    );
    for (const placement of sharing) {
      const preset = presetIn([...shared, ...table.groups.flat()], placement.frequencyKhz);
      if (preset) presets.set(placement, { ...preset, band: table.band });
    }
  }
  return presets;
}

/** The same for units that must share a factory group: those of one band that are on air together. */
export function factoryKeyOf({ dial, zone, actId }: Placement['group']): string | null {
  return dial.kind === 'presets'
    ? JSON.stringify([dial.table.band, dial.table.unconfirmed, zone, actId])
    : null;
}

/**
 * The conflicts in which one of `ours` takes part: for each unit all of them, or else its worst `CLASHES_PER_UNIT` at
 * least. Different channels of one factory group suit each other by design.
 */
export function clashesOf(
  scene: Scene,
  ours: readonly Placement[],
  { of = ours, causedBy }: { of?: readonly Placement[]; causedBy?: ReadonlySet<Other> } = {},
): Clash[] {
  if (ours.length === 0) return [];
  const all = [...ours, ...scene.others];
  const names = all.map((each) => ('holder' in each ? each.holder.name : (each.other.name ?? undefined)));
  const presets = presetsOf(ours);
  const factoryGroups = ours
    .map((each) => presets.get(each))
    .map((preset) => preset && `${preset.band} ${preset.group}`);
  const wanted = ours.map((unit) => (of.includes(unit) ? CLASHES_PER_UNIT : 0));
  const isWanted = (index: number): boolean => index < ours.length && wanted[index] > 0;
  const clashes: Clash[] = [];
  for (const found of conflictsAmong(
    [...ours.map(carrierOf), ...scene.others],
    zonesApart(scene),
    isWanted,
  )) {
    if (!isWanted(found.victimIndex) && !found.sourceIndexes.some(isWanted)) continue;
    const indexes = [found.victimIndex, ...found.sourceIndexes];
    const factoryGroup = factoryGroups[found.victimIndex];
    const isByDesign =
      factoryGroup &&
      indexes.every((index) => factoryGroups[index] === factoryGroup) &&
      !found.sourcesKhz.includes(found.victimKhz);
    const theirs = indexes
      .filter((index) => index >= ours.length)
      .map((index) => scene.others[index - ours.length]);
    if (isByDesign || (causedBy && !theirs.some(({ other }) => causedBy.has(other)))) continue;
    const own = indexes.filter((index) => index < ours.length);
    for (const index of own) wanted[index]--;
    clashes.push({
      kind: found.kind,
      ours: own.map((index) => ours[index]),
      theirs,
      victim: all[found.victimIndex],
      explain: () => explainConflict(found, names),
    });
  }
  return clashes;
}

/** The clashes that one more unit would take part in. */
export function clashesWith(scene: Scene, held: readonly Placement[], unit: Placement): Clash[] {
  return clashesOf(scene, [...held, unit], { of: [unit] });
}

/** Lays the clashes at the doors of few culprits: each time, the one in most of those left. Among equals, the last. */
export function blame<Culprit>(
  clashes: readonly Clash[],
  culprits: readonly Culprit[],
  partiesOf: (clash: Clash) => readonly unknown[],
): Map<Culprit, Clash[]> {
  const involving = new Map<unknown, Set<Clash>>(culprits.map((culprit) => [culprit, new Set()]));
  for (const clash of clashes) partiesOf(clash).forEach((party) => involving.get(party)?.add(clash));
  const countOf = (culprit: Culprit): number => involving.get(culprit)?.size ?? 0;
  const blamed = new Map<Culprit, Clash[]>();
  while (culprits.some(countOf)) {
    const worst = culprits.reduce((a, b) => (countOf(b) >= countOf(a) ? b : a));
    const own = [...(involving.get(worst) ?? [])];
    blamed.set(worst, own);
    for (const clash of own) partiesOf(clash).forEach((party) => involving.get(party)?.delete(clash));
  }
  return blamed;
}

/** As many of `movable` as can stay without a clash that their moving would end. The earlier ones stay first. */
export function compatibleOf<Movable extends Placement>(
  scene: Scene,
  held: readonly Placement[],
  movable: readonly Movable[],
): Movable[] {
  if (movable.length === 0) return [];
  const clashes = clashesOf(scene, [...held, ...movable], { of: movable });
  const moving = blame(clashes, movable, ({ ours }) => ours);
  const staying = movable.filter((placement) => !moving.has(placement));
  // With so many, some may not have been listed.
  return clashes.length < CLASHES_PER_UNIT ? staying : compatibleOf(scene, held, staying);
}
