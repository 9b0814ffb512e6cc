// Conflicts between a plan's frequencies and other carriers, and the fewest moves that end them.
import { groupsOf } from '../base/lists';
import type { Preset } from '../gear/gearItem';
import { groupsHolding, presetIn } from '../gear/presets';
import { explainConflict, findConflicts, type ConflictKind } from '../solver/conflicts';
import type { Carrier } from '../solver/problem';
import { zonesApart, type OtherCarrier, type Placement, type Scene } from './scene';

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

/** Every conflict in which one of `ours` takes part. Different channels of one factory group suit each other by design. */
export function clashesOf(scene: Scene, ours: readonly Placement[]): Clash[] {
  if (ours.length === 0) return [];
  const all = [...ours, ...scene.others];
  const names = all.map((each) => ('holder' in each ? each.holder.name : (each.other.name ?? undefined)));
  const presets = presetsOf(ours);
  const factoryGroups = ours
    .map((each) => presets.get(each))
    .map((preset) => preset && `${preset.band} ${preset.group}`);
  const { conflicts } = findConflicts([...ours.map(carrierOf), ...scene.others], {
    limit: Infinity,
    apart: zonesApart(scene),
  });
  return conflicts.flatMap((found) => {
    const indexes = [found.victimIndex, ...found.sourceIndexes];
    const factoryGroup = factoryGroups[found.victimIndex];
    const isByDesign =
      factoryGroup &&
      indexes.every((index) => factoryGroups[index] === factoryGroup) &&
      !found.sourcesKhz.includes(found.victimKhz);
    if (isByDesign || Math.min(...indexes) >= ours.length) return [];
    return {
      kind: found.kind,
      ours: indexes.flatMap((index) => ours[index] ?? []),
      theirs: indexes.flatMap((index) => scene.others[index - ours.length] ?? []),
      victim: all[found.victimIndex],
      explain: () => explainConflict(found, names),
    };
  });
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
  const moving = blame(clashesOf(scene, [...held, ...movable]), movable, ({ ours }) => ours);
  return movable.filter((placement) => !moving.has(placement));
}
