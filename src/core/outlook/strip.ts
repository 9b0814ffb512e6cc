// The picture: a bar for each of TV 14 to 36, with the gear's bands beneath. Lengths are shares of its width or height.
import { groupsOf, unique } from '../base/lists';
import { intersectRanges } from '../base/ranges';
import type { GearItem } from '../gear/gearItem';
import { isBarredInUs } from '../gear/usStanding';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { isUhfTv } from '../regions/channels';
import { toneOf, verdictOf, type Permission, type Prospect, type Tone } from './prospects';
import { LEAST_SHARE, reachOf } from './reach';

const [LOW_KHZ, HIGH_KHZ] = US_BAND_PLAN.tvKhz;

export interface Bar {
  channel: number;
  height: number;
  /** `allowed` is filled in its tone, `inside` is hatched, `barred` is a cross and `busy` a dot. */
  look: Permission | 'busy';
  tone: Tone;
  /** Drawn pale above the bar, where part of an allowed channel has a better class of reach than the whole. */
  atBest: { height: number; tone: Tone } | null;
  /** `TV 17: Full reach`. */
  label: string;
}

export interface Bracket {
  label: string;
  /** One for each unbroken part of the band. */
  spans: [from: number, to: number][];
  /** Where its label stands, which may be wider than the band. */
  labelSpan: [from: number, to: number];
  /** Written across the bracket, the label would hide one of its ends. */
  hidesEnd: boolean;
}

export function positionOf(frequencyKhz: number): number {
  return (frequencyKhz - LOW_KHZ) / (HIGH_KHZ - LOW_KHZ);
}

/** The root gives each class of reach a like part of the height, and tells a loud channel from a very loud one. */
const heightOf = Math.sqrt;

function atBest({ bestShare, ...prospect }: Prospect): Bar['atBest'] {
  const reach = reachOf(bestShare);
  const isBetter =
    prospect.permission === 'allowed' && !prospect.busy && LEAST_SHARE[reach] > LEAST_SHARE[prospect.reach];
  return isBetter ? { height: heightOf(bestShare), tone: toneOf({ ...prospect, reach }) } : null;
}

export function barsOf(prospects: readonly Prospect[]): Bar[] {
  return prospects
    .filter(({ channel }) => isUhfTv(channel))
    .map((prospect) => ({
      channel: prospect.channel,
      height: heightOf(prospect.reachShare),
      atBest: atBest(prospect),
      look: prospect.busy && prospect.permission !== 'barred' ? 'busy' : prospect.permission,
      tone: toneOf(prospect),
      label: `TV ${prospect.channel}: ${verdictOf(prospect)}`,
    }));
}

function bracketOf(items: GearItem[], widthOf: (label: string) => number): Bracket[] {
  const { rangesKhz, blockName } = items[0].block;
  const spans = intersectRanges(rangesKhz, [US_BAND_PLAN.tvKhz]).map(([low, high]): [number, number] => [
    positionOf(low),
    positionOf(high),
  ]);
  if (spans.length === 0) return [];
  const names = unique(items.map(({ nickname }) => nickname)).join(', ');
  const label = names.includes(blockName) ? names : `${names} ${blockName}`;
  const [from, to] = [spans[0][0], spans[spans.length - 1][1]];
  const width = Math.min(1, Math.max(to - from, widthOf(label)));
  const start = Math.max(0, Math.min(1 - width, (from + to - width) / 2));
  const hidesEnd = spans.flat().some((end) => Math.abs(end - start - width / 2) <= widthOf(label) / 2);
  return [{ label, spans, labelSpan: [start, start + width], hidesEnd }];
}

/** The gear's bands, side by side where they don't overlap. Barred gear has no place in the picture. */
export function bracketLanes(gear: readonly GearItem[], widthOf: (label: string) => number): Bracket[][] {
  const bands = groupsOf(
    gear.filter((item) => !isBarredInUs(item)),
    ({ block }) => `${block.blockName} ${block.rangesKhz}`,
  );
  const lanes: Bracket[][] = [];
  for (const bracket of bands.flatMap((items) => bracketOf(items, widthOf))) {
    const [from, to] = bracket.labelSpan;
    const lane = lanes.find((others) =>
      others.every(({ labelSpan }) => labelSpan[1] <= from || labelSpan[0] >= to),
    );
    if (!lane?.push(bracket)) lanes.push([bracket]);
  }
  return lanes;
}
