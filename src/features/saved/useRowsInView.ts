import { useCallback, useState } from 'react';
import { useWindowDimensions, type ViewabilityConfig, type ViewToken } from 'react-native';

const SHORTEST_ROW = 90;
/** Rows that only fly past don't count. */
const viewabilityConfig = { minimumViewTime: 120, itemVisiblePercentThreshold: 1 };

interface RowsInView {
  includes(index: number): boolean;
  listProps: {
    viewabilityConfig: ViewabilityConfig;
    onViewableItemsChanged(change: { viewableItems: ViewToken[] }): void;
  };
}

/** A screenful of a list's rows. It goes by position, as a list reports nothing when a filter changes its rows. */
export function useRowsInView(rowCount: number): RowsInView {
  const screenful = Math.ceil(useWindowDimensions().height / SHORTEST_ROW);
  const [topIndex, setTopIndex] = useState(0);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setTopIndex((last) => viewableItems.at(0)?.index ?? last),
    [],
  );
  const first = Math.min(topIndex, Math.max(0, rowCount - screenful));
  return {
    includes: (index) => index >= first && index < first + screenful,
    listProps: { viewabilityConfig, onViewableItemsChanged },
  };
}
