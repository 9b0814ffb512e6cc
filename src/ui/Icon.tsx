import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from './theme';

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Strokes on a 24-point grid. */
const PATHS = {
  search: `${circle(10.5, 10.5, 6.5)}M15.5 15.5 21 21`,
  bookmark: 'M6 3h12v18l-6-5-6 5z',
  gear: 'M6 9h12v12H6zM9 9V2M9 13h6v3H9zM15 9V7',
  book: 'M12 6v14M12 6C10 4.5 7 4 3 4v14c4 0 7 .5 9 2 2-1.5 5-2 9-2V4c-4 0-7 .5-9 2',
  info: `${circle(12, 12, 9)}M12 11v6M12 7.5v.1`,
  alert: `${circle(12, 12, 9)}M12 7v6M12 16.5v.1`,
  back: 'm14 5-7 7 7 7',
  next: 'm9 5 7 7-7 7',
  down: 'm5 9 7 7 7-7',
  up: 'm5 15 7-7 7 7',
  check: 'm4 13 5 5L20 7',
  close: 'M5 5l14 14M19 5 5 19',
  plus: 'M12 4v16M4 12h16',
  minus: 'M4 12h16',
  pin: `M12 22c-4-5-7-8.5-7-12.5a7 7 0 0 1 14 0c0 4-3 7.5-7 12.5${circle(12, 9.5, 2.2)}`,
  clock: `${circle(12, 12, 9)}M12 7v5l3.5 2`,
  map: 'M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14',
  sheet: 'M5 3h9l5 5v13H5zM14 3v5h5M8.5 13h7M8.5 17h7',
  faders: 'M6 3v18M12 3v18M18 3v18M3.5 15h5M9.5 8h5M15.5 13h5',
  scan: 'M2 18h3l2-11h4l2 11h3l1.5-7 1.5 7h3',
  share: 'M12 15V3M8 7l4-4 4 4M7 11H5v10h14V11h-2',
  import: 'M12 3v12M8 11l4 4 4-4M4 16v5h16v-5',
  print: 'M7 8V3h10v5M7 17H3V8h18v9h-4M7 13h10v8H7z',
  edit: 'M4 20l1-5L16 4l4 4L9 19zM13.5 6.5l4 4',
  trash: 'M4 7h16M9 7V3h6v4M6 7l1 14h10l1-14',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  refresh: 'M20 12a8 8 0 1 1-2.5-5.8L20 8.5M20 3.5v5h-5',
  columns: 'M3 4h18v16H3zM9 4v16M15 4v16',
  more: `${circle(5, 12, 0.8)}${circle(12, 12, 0.8)}${circle(19, 12, 0.8)}`,
  crew: `${circle(9, 8, 3.5)}M2.5 20a6.5 6 0 0 1 13 0M16 4.7a3.5 3.5 0 0 1 0 6.6M18 14.8a6 6 0 0 1 3.5 5.2`,
  star: 'm12 3 2.7 6 6.3.6-4.8 4.4 1.4 6.5-5.6-3.4-5.6 3.4 1.4-6.5L3 9.6 9.3 9z',
};

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** Decoration only: the words beside it carry the meaning. */
export const Icon = memo(function Icon({ name, color = 'muted', size = 20, filled }: Props): ReactElement {
  const stroke = useColors()[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={PATHS[name]}
        fill={filled ? stroke : 'none'}
        stroke={stroke}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
