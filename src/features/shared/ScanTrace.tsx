import { useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { mergedTrace } from '@/core/scans/mergedTrace';
import type { ScanFile } from '@/core/scans/scanFile';
import { traceColumns } from '@/core/scans/traceColumns';
import type { RangeKhz } from '@/core/base/ranges';
import { useColors } from '@/ui/theme';

const COLUMNS = 360;
const HEIGHT = 100;
const ROOM_UNDER_FLOOR_DB = 6;
/** A scan of nothing but noise must look flat, not be stretched to fill the strip. */
const MIN_SPAN_DB = 50;

interface Props {
  scans: readonly ScanFile[];
  doubtedIds: readonly string[];
  rangeKhz: RangeKhz;
  zoom: number;
}

/** The scans' peaks as a line that fills its parent, broken where nothing was measured. */
export function ScanTrace({ scans, doubtedIds, rangeKhz, zoom }: Props): ReactElement {
  const { text } = useColors();
  const count = COLUMNS * zoom;
  const trace = useMemo(() => mergedTrace(scans, doubtedIds), [scans, doubtedIds]);
  const path = useMemo(() => {
    const columns = traceColumns(trace.points, rangeKhz, count);
    const bottom = trace.floorDbm - ROOM_UNDER_FLOOR_DB;
    const spanDb = columns.reduce(
      (span, column) => Math.max(span, column ? column.max - bottom : 0),
      MIN_SPAN_DB,
    );
    const heightOf = (level: number): string =>
      (HEIGHT * (1 - Math.max(0, level - bottom) / spanDb)).toFixed(1);
    return columns
      .map((column, x) => (column ? `${columns[x - 1] ? 'L' : 'M'}${x + 0.5} ${heightOf(column.max)}` : ''))
      .join('');
  }, [trace, rangeKhz, count]);
  return (
    <Svg
      testID="scan-trace"
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${count} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path
        d={path}
        fill="none"
        stroke={text}
        strokeWidth={1.25}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
