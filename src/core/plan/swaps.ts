// The option of other bands for the units that are left out.
import { listOf } from '../base/format';
import { groupsOf, sortedBy, unique } from '../base/lists';
import { asPart, type Steps } from '../base/steps';
import type { CatalogBlock } from '../gear/catalogue';
import { blockLabel, fullName } from '../gear/coverage';
import type { GearItem } from '../gear/gearItem';
import { rentalOf } from './otherBands';
import { demandsBeside } from './placing/demands';
import { solveFor } from './placing/solveFor';
import { frequenciesOf } from './planStop';
import { sceneOf, type Group, type Scene } from './scene';
import { withOwnGear } from './shows';
import { stopOf, withStop } from './today';
import { countLeftOut, leftOut, type Found, type LeftOut, type Try } from './trials';

const MAX_GROUPS_SWAPPED = 4;
/** With more left out no band will fit them all, so a group tries only its likeliest. */
const MOST_MISSING_TO_COMPARE = 48;
/** With more left out, a swap that could gain only by retuning the rest is not worth a plan of its own. */
const MOST_MISSING_TO_RETUNE_FOR = 24;

interface Swap {
  /** `6 B1`. */
  from: string;
  to: string;
  block: CatalogBlock;
  rental: GearItem;
}

function describeSwaps(swaps: Swap[]): Pick<Found, 'title' | 'detail'> {
  const phrases = groupsOf(swaps, ({ to }) => to).map(
    (alike) => `${listOf(alike.map(({ from }) => from))} for ${alike[0].to}`,
  );
  const rented = unique(swaps.map(({ block }) => fullName(block)));
  return { title: `Swap ${phrases.join('; ')}`, detail: `Rent or borrow ${listOf(rented)}.` };
}

/** The stop with the stand-ins on whatever is free, which is enough to compare bands by. */
function* sketched(before: Scene, rental: GearItem, unitIds: string[]): Steps<Scene> {
  const { choices } = before.stop;
  const standIns = { ...choices.standIns, ...Object.fromEntries(unitIds.map((id) => [id, rental.id])) };
  const show = withOwnGear(withStop(before, { choices: { ...choices, standIns } }), [rental]);
  const scene = sceneOf({ ...before, show });
  const demands = demandsBeside(scene, scene.tuned).filter(({ group }) => group.item.id === rental.id);
  const tuned = [...scene.tuned, ...(yield* asPart(solveFor(scene, scene.tuned, demands, 'quick'), 0, 0))];
  const after = { ...scene, show: withStop(scene, { frequenciesKhz: frequenciesOf(tuned) }), tuned };
  return { ...after, stop: stopOf(after) };
}

interface Sketch {
  scene: Scene;
  missing: number;
  swaps: Swap[];
}

/** Swaps only the units that are left out, group after group, each for the band that then fits the most. */
export function* otherBand(
  scene: Scene,
  attempt: Try,
  bandsFor: (group: Group) => CatalogBlock[],
): Steps<Found | null> {
  const short = sortedBy(leftOut(scene), ({ unitIds }) => [-unitIds.length]);
  const seriesCount = unique(short.map(({ group }) => group.item.block.series)).length;

  function* swapped(before: Sketch, { group, unitIds }: LeftOut, block: CatalogBlock): Steps<Sketch> {
    const [own, rental] = [group.item.block, rentalOf(block, group, unitIds.length)];
    const after = yield* sketched(before.scene, rental, unitIds);
    // Band codes alone are plain only within one series.
    const isKin = block.series === own.series;
    const from = `${unitIds.length} ${isKin && seriesCount === 1 ? own.blockName : blockLabel(own)}`;
    const swap = { from, to: isKin ? block.blockName : blockLabel(block), block, rental };
    return { scene: after, missing: countLeftOut(after), swaps: [...before.swaps, swap] };
  }

  function* planned({ scene: { stop }, swaps }: Sketch): Steps<Found> {
    const show = yield* attempt({ choices: stop.choices, rentals: swaps.map(({ rental }) => rental) });
    return { kind: 'otherBand', show, ...describeSwaps(swaps) };
  }

  let best: Sketch = { scene, missing: countLeftOut(scene), swaps: [] };
  const doubtful: [LeftOut, CatalogBlock][] = [];
  for (const each of short.slice(0, MAX_GROUPS_SWAPPED)) {
    const before = best;
    const bands = bandsFor(each.group).slice(0, before.missing > MOST_MISSING_TO_COMPARE ? 1 : undefined);
    for (const block of bands) {
      if (best.missing <= before.missing - each.unitIds.length) break;
      const trial = yield* swapped(before, each, block);
      if (trial.missing < best.missing) best = trial;
    }
    if (best === before && bands.length > 0) doubtful.push([each, bands[0]]);
  }
  const sure = best.swaps.length > 0 ? yield* planned(best) : null;
  if (doubtful.length === 0 || best.missing > MOST_MISSING_TO_RETUNE_FOR) return sure;
  for (const [each, block] of doubtful) best = yield* swapped(best, each, block);
  const bolder = yield* planned(best);
  const missingIn = ({ show }: Pick<Found, 'show'>): number => countLeftOut(sceneOf({ ...scene, show }));
  return missingIn(bolder) < missingIn(sure ?? scene) ? bolder : sure;
}
