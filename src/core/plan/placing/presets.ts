// Preset gear takes channels from one factory group, so it has too little freedom for the solver: every group is tried.
import { groupsOf, sortedBy } from '../../base/lists';
import type { Steps } from '../../base/steps';
import type { Preset } from '../../gear/gearItem';
import { groupsHolding, type PresetTable } from '../../gear/presets';
import { clashesWith, factoryKeyOf } from '../clashes';
import { isWithin } from '../../base/ranges';
import type { Placement, Scene } from '../scene';
import { better, countAsked, type Demand } from './demands';

function* placeInGroup(
  scene: Scene,
  held: readonly Placement[],
  demands: Demand[],
  presets: Preset[],
): Steps<Placement[]> {
  // Items take turns, so that a shortage is shared.
  const queue = sortedBy(
    demands.flatMap((demand) => demand.holders.map((holder, turn) => ({ ...demand, holder, turn }))),
    ({ holder, turn }) => [Number(!holder.starred), turn],
  );
  const placed: Placement[] = [];
  const triedKhz = new Set<number>();
  for (const { group, holder, room } of queue) {
    const open = room.flatMap(({ rangesKhz }) =>
      presets.filter(({ frequencyKhz }) => isWithin(rangesKhz, frequencyKhz)),
    );
    for (const { frequencyKhz } of open) {
      if (triedKhz.has(frequencyKhz) || !isWithin(group.item.block.rangesKhz, frequencyKhz)) continue;
      triedKhz.add(frequencyKhz);
      const candidate = { group, holder, frequencyKhz };
      yield 0;
      if (clashesWith(scene, [...held, ...placed], candidate).length > 0) continue;
      placed.push(candidate);
      break;
    }
  }
  return placed;
}

function* placeBand(
  scene: Scene,
  held: readonly Placement[],
  demands: Demand[],
  table: PresetTable,
): Steps<Placement[]> {
  const key = factoryKeyOf(demands[0].group);
  const settledKhz = held.flatMap(({ group, frequencyKhz }) =>
    factoryKeyOf(group) === key ? frequencyKhz : [],
  );
  let best: Placement[] = [];
  for (const presets of groupsHolding(table, settledKhz)) {
    best = better(scene, best, yield* placeInGroup(scene, held, demands, presets));
  }
  return best;
}

function* placeBands(scene: Scene, held: readonly Placement[], bands: Demand[][]): Steps<Placement[]> {
  const placed: Placement[] = [];
  for (const band of bands) {
    const { dial } = band[0].group;
    if (dial.kind === 'presets')
      placed.push(...(yield* placeBand(scene, [...held, ...placed], band, dial.table)));
  }
  return placed;
}

/** Meets those of the demands that are for preset gear. While units are left out, each band has a turn at going first. */
export function* placePresets(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
): Steps<Placement[]> {
  const wanted = demands.filter(({ group }) => group.dial.kind === 'presets');
  const bands = groupsOf(wanted, ({ group }) => factoryKeyOf(group));
  let best: Placement[] = [];
  for (let first = 0; first < bands.length && best.length < countAsked(wanted); first++) {
    best = better(
      scene,
      best,
      yield* placeBands(scene, held, [...bands.slice(first), ...bands.slice(0, first)]),
    );
  }
  return best;
}
