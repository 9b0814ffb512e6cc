// Finds a rule that a new carrier would break. In crowded spectrum there are many, so the first soon turns up.
import { countUpTo, LAST_CHAIN, OutOfWork, SUM_SHIFT, type Board, type Mix, type Source } from './board';
import { NEVER, NO_FILTER_KHZ, type Site, type Terms } from './terms';

/** The frequencies, ends included, that one rule closes while its carriers are on. With under three, they repeat. */
export interface Block {
  firstKhz: number;
  lastKhz: number;
  a: Source;
  b: Source;
  c: Source;
  /** It guards one of those, so it holds for any gear in the same zone and slots. */
  isForAnyGear: boolean;
}

/** Each block that is found brings `toKhz` down below itself, until nothing is left to look at. */
interface Query {
  site: Site;
  terms: Terms;
  fromKhz: number;
  toKhz: number;
  block: Block | null;
  work: number;
}

/** One place of a new carrier F in nA − (n−1)B = V, as `times`·F = `ofFirst`·first + `ofSecond`·second. */
interface TwoTone {
  margin: 'im3TwoKhz' | 'im5TwoKhz' | 'im7TwoKhz' | 'im9TwoKhz';
  times: number;
  ofFirst: number;
  ofSecond: number;
  hitsNew: boolean;
  hitsSecond: boolean;
}

/** In 2A−B = V, B and V can trade places. */
const THIRD_ORDER: TwoTone[] = [
  { margin: 'im3TwoKhz', times: 1, ofFirst: 2, ofSecond: -1, hitsNew: true, hitsSecond: true },
  { margin: 'im3TwoKhz', times: 2, ofFirst: 1, ofSecond: 1, hitsNew: false, hitsSecond: true },
];

const TWO_TONES = THIRD_ORDER.concat(
  (['im5TwoKhz', 'im7TwoKhz', 'im9TwoKhz'] as const).flatMap((margin, index) => {
    const n = index + 3;
    return [
      { margin, times: 1, ofFirst: n, ofSecond: 1 - n, hitsNew: true, hitsSecond: false },
      { margin, times: n - 1, ofFirst: n, ofSecond: -1, hitsNew: false, hitsSecond: true },
      { margin, times: n, ofFirst: n - 1, ofSecond: 1, hitsNew: false, hitsSecond: true },
    ];
  }),
);

/** Takes the rule that `times`·F keeps `marginKhz` from `aimKhz`, if it counts. With no `victim`, that is F itself. */
function consider(
  query: Query,
  victim: Source | null,
  marginKhz: number,
  times: number,
  aimKhz: number,
  a: Source,
  b: Source,
  c: Source,
): void {
  let firstKhz = Math.floor((aimKhz - marginKhz) / times) + 1;
  let lastKhz = Math.ceil((aimKhz + marginKhz) / times) - 1;
  const { filterKhz } = victim ? victim.terms : query.terms;
  if (filterKhz < NO_FILTER_KHZ) {
    const lowKhz = Math.max(a.frequencyKhz, b.frequencyKhz, c.frequencyKhz) - filterKhz;
    const highKhz = Math.min(a.frequencyKhz, b.frequencyKhz, c.frequencyKhz) + filterKhz;
    if (victim && (victim.frequencyKhz < lowKhz || victim.frequencyKhz > highKhz)) return;
    firstKhz = Math.max(firstKhz, victim ? victim.frequencyKhz - filterKhz : lowKhz);
    lastKhz = Math.min(lastKhz, victim ? victim.frequencyKhz + filterKhz : highKhz);
  }
  if (firstKhz > query.toKhz || lastKhz < query.fromKhz || firstKhz > lastKhz) return;
  if (!(a.isOn && b.isOn && c.isOn)) return;
  const { sharedSlots, hasSlots } = query.site;
  if (hasSlots()) {
    const slots = sharedSlots(sharedSlots(a.terms.slots, b.terms.slots), c.terms.slots);
    if (sharedSlots(slots, query.terms.slots) === NEVER) return;
  }
  query.block = { firstKhz, lastKhz, a, b, c, isForAnyGear: victim !== null };
  query.toKhz = firstKhz - 1;
}

function findSpacing(query: Query, { sources, khz, widestSpacingKhz }: Board): void {
  const { site, terms, fromKhz } = query;
  // Even with no spacing rule, two units that meet never share a frequency.
  const ownKhz = terms.spacingKhz || 1;
  const reachKhz = ownKhz > widestSpacingKhz ? ownKhz : widestSpacingKhz;
  for (let i = countUpTo(khz, query.toKhz + reachKhz) - 1; i >= 0 && khz[i] > fromKhz - reachKhz; i--) {
    const other = sources[i];
    const spacingKhz = ownKhz > other.terms.spacingKhz ? ownKhz : other.terms.spacingKhz;
    query.work += 3;
    if (khz[i] - spacingKhz >= query.toKhz || khz[i] + spacingKhz <= fromKhz) continue;
    if (!other.isOn || !site.meet(terms, other.terms)) continue;
    query.toKhz = khz[i] - spacingKhz;
    query.block = {
      firstKhz: query.toKhz + 1,
      lastKhz: khz[i] + spacingKhz - 1,
      a: other,
      b: other,
      c: other,
      isForAnyGear: spacingKhz === other.terms.spacingKhz,
    };
    if (query.toKhz < fromKhz) return;
  }
}

/** A+B−C against V means A+B = C+V, where any of the four is a victim. So for each C, it looks for a sum near C+F. */
function findThreeTone(query: Query, { sources, widest, chains }: Mix): void {
  const { terms, fromKhz } = query;
  const ownKhz = terms.im3ThreeKhz;
  const reachKhz = ownKhz > widest.im3ThreeKhz ? ownKhz : widest.im3ThreeKhz;
  // All four are inside the victim's filter.
  const spanKhz = 2 * Math.max(terms.filterKhz, widest.filterKhz);
  let work = 0;
  for (let i = 0; reachKhz > 0 && i < sources.length && query.toKhz >= fromKhz; i++) {
    const c = sources[i];
    work += 4;
    if (c.frequencyKhz < fromKhz - spanKhz || c.frequencyKhz > query.toKhz + spanKhz) continue;
    const sharedKhz = ownKhz > c.terms.im3ThreeKhz ? ownKhz : c.terms.im3ThreeKhz;
    const lowKhz = fromKhz + c.frequencyKhz;
    let highKhz = query.toKhz + c.frequencyKhz;
    for (let chain = (lowKhz - reachKhz) >> SUM_SHIFT; chain <= (highKhz + reachKhz) >> SUM_SHIFT; chain++) {
      for (let pair = chains[chain & LAST_CHAIN]; pair && lowKhz <= highKhz; pair = pair.next, work++) {
        const { sumKhz } = pair;
        const marginKhz = pair.marginKhz > sharedKhz ? pair.marginKhz : sharedKhz;
        if (sumKhz + marginKhz <= lowKhz || sumKhz - marginKhz >= highKhz) continue;
        const { a, b } = pair;
        if (a === c || b === c) continue;
        considerThreeTone(query, marginKhz, a, b, c);
        highKhz = query.toKhz + c.frequencyKhz;
      }
    }
  }
  query.work += work;
}

/** The widest margin holds the others, unless a filter spares its victim. */
function considerThreeTone(query: Query, widestKhz: number, a: Source, b: Source, c: Source): void {
  const aimKhz = a.frequencyKhz + b.frequencyKhz - c.frequencyKhz;
  const widest = a.terms.im3ThreeKhz === widestKhz ? a : c.terms.im3ThreeKhz === widestKhz ? c : null;
  if ((widest ? widest.terms : query.terms).filterKhz === NO_FILTER_KHZ)
    consider(query, widest, widestKhz, 1, aimKhz, a, b, c);
  else {
    for (const victim of [null, a, b, c])
      consider(query, victim, (victim ?? query).terms.im3ThreeKhz, 1, aimKhz, a, b, c);
  }
}

/** The first carrier that suits each second one only ever rises, so one sweep finds them all. */
function findTwoTone(query: Query, { sources, khz, widest }: Mix, form: TwoTone): void {
  const { margin, times, ofFirst, ofSecond, hitsNew, hitsSecond } = form;
  const { fromKhz } = query;
  const ownKhz = hitsNew ? query.terms[margin] : 0;
  const reachKhz = hitsSecond && widest[margin] > ownKhz ? widest[margin] : ownKhz;
  const count = khz.length;
  if (reachKhz === 0 || count === 0) return;
  const direction = ofSecond < 0 ? 1 : -1;
  const lowKhz = times * fromKhz - reachKhz;
  let highKhz = times * query.toKhz + reachKhz;
  let second = direction > 0 ? 0 : count - 1;
  let first = countUpTo(khz, Math.floor((lowKhz - ofSecond * khz[second]) / ofFirst));
  let turns = 0;
  for (; turns < count && first < count; turns++, second += direction) {
    const partKhz = ofSecond * khz[second];
    while (first < count && ofFirst * khz[first] + partKhz <= lowKhz) first++;
    for (let i = first; i < count && ofFirst * khz[i] + partKhz < highKhz; i++) {
      if (i === second) continue;
      const aimKhz = ofFirst * khz[i] + partKhz;
      const a = sources[i];
      const b = sources[second];
      if (ownKhz > 0) consider(query, null, ownKhz, times, aimKhz, a, b, b);
      if (hitsSecond) consider(query, b, b.terms[margin], times, aimKhz, a, b, b);
      highKhz = times * query.toKhz + reachKhz;
      if (query.toKhz < fromKhz) i = first = count;
    }
  }
  query.work += 10 + 2 * turns;
}

/** A block of `fromKhz` for a carrier on these terms, or else the one that begins lowest up to `toKhz`. */
export function findBlock(board: Board, terms: Terms, fromKhz: number, toKhz = fromKhz): Block | null {
  const query: Query = { site: board.site, terms, fromKhz, toKhz, block: null, work: 25 };
  const mix = board.mixes[terms.presence] as Mix;
  findSpacing(query, board);
  findThreeTone(query, mix);
  for (let i = 0; i < TWO_TONES.length && query.toKhz >= fromKhz; i++) findTwoTone(query, mix, TWO_TONES[i]);
  const { effort } = board;
  effort.work += query.work;
  if (effort.mostWork && effort.work > effort.mostWork) throw new OutOfWork();
  return query.block;
}
