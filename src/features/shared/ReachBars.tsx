import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Bar } from '@/core/outlook/strip';
import { useColors } from '@/ui/theme';
import { pathsOf, STRIP_WIDTH, type StripCarrier } from './barPaths';

interface Props {
  /** Any of TV 14 to 36. Those left out stay blank. */
  bars: readonly Bar[];
  height: number;
  carriers?: readonly StripCarrier[];
}

/** Taller is more reach. Only what is allowed has colour; inside a service area is hatched, barred is a cross, busy a dot. */
export const ReachBars = memo(function ReachBars({ bars, height, carriers = [] }: Props): ReactElement {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${STRIP_WIDTH} ${height}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      {pathsOf(bars, height, carriers).map(({ color, ...path }, index) =>
        path.strokeWidth ? (
          <Path
            key={index}
            {...path}
            fill="none"
            stroke={colors[color]}
            strokeLinecap="round"
            vectorEffect="non-scaling-stroke"
          />
        ) : (
          <Path key={index} {...path} fill={colors[color]} />
        ),
      )}
    </Svg>
  );
});
