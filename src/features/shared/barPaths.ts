// The strip's outlines. Shapes of one colour share a path, as an element for each made a list of strips slow to draw.
import { groupsOf } from '@/core/base/lists';
import type { Tone } from '@/core/outlook/prospects';
import { positionOf, type Bar } from '@/core/outlook/strip';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import type { ColorName } from '@/ui/theme';
import { TONE_COLORS } from '@/ui/Verdict';

const { tvChannels } = US_BAND_PLAN;

// Lengths across are in hundredths of a channel, and stretch with the strip. Heights are in points.
const CHANNEL_WIDTH = 100;
export const STRIP_WIDTH = CHANNEL_WIDTH * tvChannels.length;
const BAR_WIDTH = 84;
const CROSS_WIDTH = 44;
const MIN_BAR_HEIGHT = 3;
const SIGN_HEIGHT = 8;
const SIGN_GAP = 3;
const HATCH_PITCH = 4;
/** Across one bar, which on a phone is about as wide. */
const HATCH_RISE = 12;
/** Carriers have a lane of their own above the bars. */
const CARRIER_LANE = 12;

export interface StripCarrier {
  frequencyKhz: number;
  /** Set when something is wrong with it. */
  tone?: Tone;
}

export interface StripPath {
  d: string;
  color: ColorName;
  /** Set for a line. Anything else is filled. */
  strokeWidth?: number;
  opacity?: number;
}

const leftOf = ({ channel }: Bar, width: number): number =>
  (channel - tvChannels[0] + 0.5) * CHANNEL_WIDTH - width / 2;

const fillOf = (tone: Tone): ColorName => `${TONE_COLORS[tone]}Fill`;

const box = (bar: Bar, top: number, floor: number): string =>
  `M${leftOf(bar, BAR_WIDTH)} ${top}h${BAR_WIDTH}V${floor}h${-BAR_WIDTH}z`;

/** Lines that rise to the right, cut off at the bar's top and foot. */
function hatching(bar: Bar, top: number, floor: number): string {
  const left = leftOf(bar, BAR_WIDTH);
  const run = BAR_WIDTH / HATCH_RISE;
  let lines = '';
  for (let atLeft = floor + HATCH_RISE - HATCH_PITCH; atLeft > top; atLeft -= HATCH_PITCH) {
    const from = Math.min(atLeft, floor);
    const rise = from - Math.max(atLeft - HATCH_RISE, top);
    lines += `M${left + (atLeft - from) * run} ${from}l${rise * run} ${-rise}`;
  }
  return lines;
}

/** From back to front. */
export function pathsOf(
  bars: readonly Bar[],
  height: number,
  carriers: readonly StripCarrier[],
): StripPath[] {
  const floor = height - 1;
  const ceiling = carriers.length > 0 ? CARRIER_LANE : 0;
  const signTop = floor - SIGN_GAP - SIGN_HEIGHT;
  const topOf = (share: number): number =>
    floor - Math.max(MIN_BAR_HEIGHT, Math.round(2 * share * (floor - ceiling)) / 2);
  const [allowed, inside, busy, barred] = (['allowed', 'inside', 'busy', 'barred'] as const).map((look) =>
    bars.filter((bar) => bar.look === look),
  );
  const layers: StripPath[][] = [
    allowed.map((bar) => ({ d: box(bar, ceiling, floor), color: 'panel' })),
    allowed.flatMap((bar) =>
      bar.atBest
        ? { d: box(bar, topOf(bar.atBest.height), floor), color: fillOf(bar.atBest.tone), opacity: 0.4 }
        : [],
    ),
    allowed.map((bar) => ({ d: box(bar, topOf(bar.height), floor), color: fillOf(bar.tone) })),
    inside.map((bar) => ({
      d: box(bar, topOf(bar.height), floor) + hatching(bar, topOf(bar.height), floor),
      color: 'outline',
      strokeWidth: 0.85,
    })),
    // A dot is the round ends of a very short line, since a circle would stretch.
    busy.map((bar) => ({
      d: `M${leftOf(bar, 0)} ${signTop + SIGN_HEIGHT / 2}v0.1`,
      color: 'AvoidFill',
      strokeWidth: SIGN_HEIGHT,
    })),
    barred.map((bar) => ({
      d: `M${leftOf(bar, CROSS_WIDTH)} ${signTop}l${CROSS_WIDTH} ${SIGN_HEIGHT}m0 ${-SIGN_HEIGHT}l${-CROSS_WIDTH} ${SIGN_HEIGHT}`,
      color: 'muted',
      strokeWidth: 1.5,
    })),
    [{ d: `M0 ${floor}h${STRIP_WIDTH}v1H0z`, color: 'outline' }],
    carriers.map(({ frequencyKhz, tone }) => ({
      d: `M${(positionOf(frequencyKhz) * STRIP_WIDTH).toFixed(1)} 0V${tone ? floor : ceiling - 2}`,
      color: tone ? TONE_COLORS[tone] : 'text',
      strokeWidth: 1.25,
    })),
  ];
  return layers
    .flatMap((shapes) => groupsOf(shapes, ({ color }) => color))
    .map((alike) => ({ ...alike[0], d: alike.map(({ d }) => d).join('') }));
}
