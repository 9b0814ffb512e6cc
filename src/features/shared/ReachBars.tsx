import { Fragment, memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, Line, Pattern, Rect } from 'react-native-svg';
import type { Tone } from '@/core/outlook/prospects';
import { positionOf, type Bar } from '@/core/outlook/strip';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import { useColors } from '@/ui/theme';
import { TONE_COLORS } from '@/ui/Verdict';

const { tvChannels } = US_BAND_PLAN;
/** As shares of one channel's width. */
const BAR_INSET = 0.08;
const CROSS_INSET = 0.28;
const MIN_BAR_HEIGHT = 3;
const SIGN_HEIGHT = 8;
const HATCH_PITCH = 4;
/** Carriers have a lane of their own above the bars. */
const CARRIER_LANE = 12;

export interface StripCarrier {
  frequencyKhz: number;
  /** Set when something is wrong with it. */
  tone?: Tone;
}

interface Props {
  /** Any of TV 14 to 36. Those left out stay blank. */
  bars: readonly Bar[];
  height: number;
  carriers?: readonly StripCarrier[];
}

const percent = (share: number): string => `${100 * share}%`;

/** Taller is more reach. Only what is allowed has colour; inside a service area is hatched, barred is a cross, busy a dot. */
export const ReachBars = memo(function ReachBars({ bars, height, carriers = [] }: Props): ReactElement {
  const colors = useColors();
  const hatchId = useId().replace(/\W/g, '');
  const floor = height - 1;
  const ceiling = carriers.length > 0 ? CARRIER_LANE : 0;

  function draw({ channel, look, tone, atBest, ...bar }: Bar): ReactElement {
    const across = (share: number): string => percent((channel - tvChannels[0] + share) / tvChannels.length);
    const column = { x: across(BAR_INSET), width: percent((1 - 2 * BAR_INSET) / tvChannels.length) };
    const barHeight = Math.max(MIN_BAR_HEIGHT, bar.height * (floor - ceiling));
    const standing = { ...column, y: floor - barHeight, height: barHeight };
    const [top, bottom] = [floor - 3 - SIGN_HEIGHT, floor - 3];
    switch (look) {
      case 'allowed':
        return (
          <Fragment key={channel}>
            <Rect {...column} y={ceiling} height={floor - ceiling} fill={colors.panel} />
            {atBest && (
              <Rect
                {...column}
                y={floor * (1 - atBest.height)}
                height={floor * atBest.height}
                fill={colors[`${TONE_COLORS[atBest.tone]}Fill`]}
                opacity={0.4}
              />
            )}
            <Rect {...standing} fill={colors[`${TONE_COLORS[tone]}Fill`]} />
          </Fragment>
        );
      case 'inside':
        return (
          <Rect
            key={channel}
            {...standing}
            fill={`url(#${hatchId})`}
            stroke={colors.outline}
            strokeWidth={0.75}
          />
        );
      case 'busy':
        return (
          <Circle
            key={channel}
            cx={across(0.5)}
            cy={(top + bottom) / 2}
            r={SIGN_HEIGHT / 2}
            fill={colors.AvoidFill}
          />
        );
      case 'barred':
        return (
          <G key={channel} stroke={colors.muted} strokeWidth={1.5} strokeLinecap="round">
            <Line x1={across(CROSS_INSET)} x2={across(1 - CROSS_INSET)} y1={top} y2={bottom} />
            <Line x1={across(CROSS_INSET)} x2={across(1 - CROSS_INSET)} y1={bottom} y2={top} />
          </G>
        );
    }
  }

  return (
    <Svg width="100%" height={height} aria-hidden>
      <Defs>
        <Pattern id={hatchId} patternUnits="userSpaceOnUse" width={HATCH_PITCH} height={HATCH_PITCH}>
          <Line
            x1={0}
            y1={HATCH_PITCH}
            x2={HATCH_PITCH}
            y2={0}
            stroke={colors.outline}
            strokeLinecap="square"
          />
        </Pattern>
      </Defs>
      {bars.map(draw)}
      <Rect x={0} y={floor} width="100%" height={1} fill={colors.outline} />
      {carriers.map(({ frequencyKhz, tone }, index) => {
        const [x, ink] = [percent(positionOf(frequencyKhz)), colors[tone ? TONE_COLORS[tone] : 'text']];
        return (
          <Line
            key={index}
            x1={x}
            x2={x}
            y1={0}
            y2={tone ? floor : ceiling - 2}
            strokeWidth={1.25}
            stroke={ink}
          />
        );
      })}
    </Svg>
  );
});
