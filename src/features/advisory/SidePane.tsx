import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outlook } from '@/core/outlook/outlook';
import { Segmented } from '@/ui/Segmented';
import { SPACE, useColors } from '@/ui/theme';
import { MapPane } from '../map/MapPane';
import { BlockSummary } from './BlockSummary';

const PANES = [
  { value: 'blocks', label: 'Block summary' },
  { value: 'map', label: 'Map' },
];

export function SidePane({ outlook }: { outlook: Outlook }): ReactElement {
  const [pane, setPane] = useState(outlook.gear.length > 0 ? 'blocks' : 'map');
  return (
    <View style={[styles.pane, { borderColor: useColors().rule }]}>
      <View style={styles.chooser}>
        <Segmented label="Right pane" options={PANES} value={pane} onChange={setPane} />
      </View>
      {pane === 'map' ? <MapPane outlook={outlook} /> : <BlockSummary outlook={outlook} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderLeftWidth: 1 },
  chooser: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
