// A+B−C against V means A+B = C+V, where any of the four is a victim, so the widest margin holds.
import { reachAsSource, reachAsVictim } from './filters';
import { mark, type Lane, type Source } from './lane';
import { NEVER, NO_FILTER_KHZ, type Site, type Terms } from './terms';

const isFiltered = (terms: Terms): boolean => terms.im3ThreeKhz > 0 && terms.filterKhz < NO_FILTER_KHZ;

function markFiltered(lane: Lane, trio: readonly [Source, Source, Source], change: number): void {
  const a = trio[0].frequencyKhz;
  const b = trio[1].frequencyKhz;
  const c = trio[2].frequencyKhz;
  const rule = { lane, centreKhz: 0, lowKhz: Math.min(a, b, c), highKhz: Math.max(a, b, c), change };
  for (let form = 0; form < 3; form++) {
    rule.centreKhz = a + b + c - 2 * trio[form].frequencyKhz;
    let reachKhz = reachAsVictim(rule, lane.terms.im3ThreeKhz);
    for (let i = 0; i < 3; i++) {
      reachKhz = Math.max(reachKhz, reachAsSource(rule, trio[i].terms.im3ThreeKhz, trio[i]));
    }
    mark(lane, rule.centreKhz, reachKhz, change);
  }
}

/**
 * Counts in or out the rules of `source` with each two partners, which are in the order of their tags.
 * This loop is most of the solver's time, so it counts in cells where it can. It returns its work.
 */
export function markThreeTone(
  lane: Lane,
  source: Source,
  partners: readonly Source[],
  sign: number,
  { sharedSlots }: Site,
): number {
  const { lowKhz, stepKhz, blocks, freed } = lane;
  const count = partners.length;
  const size = blocks.length;
  const endKhz = lane.highKhz - lowKhz + 1;
  const y = source.frequencyKhz - lowKhz;
  const yCell = (y / stepKhz) | 0;
  const leastKhz = Math.max(lane.terms.im3ThreeKhz, source.terms.im3ThreeKhz);
  const ownSlots = sharedSlots(lane.terms.slots, source.terms.slots);
  const hasFilter =
    isFiltered(lane.terms) || isFiltered(source.terms) || partners.some(({ terms }) => isFiltered(terms));
  const isOnGrid = !hasFilter && y % stepKhz === 0;
  const offsets: number[] = [];
  const margins: number[] = [];
  // Carriers on the lane's grid, with a margin of a step at most, block one cell with each product.
  const cells: (number | null)[] = [];
  for (let i = 0; i < count; i++) {
    const { frequencyKhz, terms } = partners[i];
    const offset = (offsets[i] = frequencyKhz - lowKhz);
    margins[i] = terms.im3ThreeKhz > leastKhz ? terms.im3ThreeKhz : leastKhz;
    cells[i] = isOnGrid && offset % stepKhz === 0 && margins[i] <= stepKhz ? (offset / stepKhz) | 0 : null;
  }
  let slowPairs = 0;
  let work = 15 * count + 2 * count * count;
  for (let i = 0; i < count; i++) {
    const a = offsets[i];
    const aCell = cells[i];
    const firstKhz = margins[i];
    const change = sign * Math.min(partners[i].tag, source.tag);
    const slots = sharedSlots(ownSlots, partners[i].terms.slots);
    const meetsAll = slots === ownSlots;
    if (!meetsAll) work += 4 * (count - i);
    for (let j = i + 1; j < count; j++) {
      const reachKhz = firstKhz >= margins[j] ? firstKhz : margins[j];
      if (reachKhz === 0 || (!meetsAll && sharedSlots(slots, partners[j].terms.slots) === NEVER)) continue;
      const bCell = cells[j];
      if (aCell !== null && bCell !== null) {
        let cell = aCell + bCell - yCell;
        if (cell >= 0 && cell < size && (blocks[cell] += change) === 0) freed.push(cell);
        cell = yCell + aCell - bCell;
        if (cell >= 0 && cell < size && (blocks[cell] += change) === 0) freed.push(cell);
        cell = yCell + bCell - aCell;
        if (cell >= 0 && cell < size && (blocks[cell] += change) === 0) freed.push(cell);
        continue;
      }
      slowPairs++;
      if (hasFilter) {
        markFiltered(lane, [source, partners[i], partners[j]], change);
        continue;
      }
      const b = offsets[j];
      for (let form = 0; form < 3; form++) {
        const centreKhz = form === 0 ? a + b - y : form === 1 ? y + a - b : y + b - a;
        const fromKhz = centreKhz - reachKhz;
        const toKhz = centreKhz + reachKhz < endKhz ? centreKhz + reachKhz : endKhz;
        for (let k = fromKhz < 0 ? 0 : ((fromKhz / stepKhz) | 0) + 1; k * stepKhz < toKhz; k++) {
          if ((blocks[k] += change) === 0) freed.push(k);
        }
      }
    }
  }
  return work + slowPairs * (hasFilter ? 80 : 5 + (3 * leastKhz) / stepKhz);
}
