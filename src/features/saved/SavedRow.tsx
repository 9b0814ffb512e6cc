import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Menu, type MenuItem } from '@/ui/Menu';
import { SwipeActions } from '@/ui/SwipeActions';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { notifyError } from '@/ui/toast';
import { Touchable, type Action } from '@/ui/Touchable';

interface Props {
  name: string;
  onOpen: Action;
  /** They stand between Rename and Delete. */
  actions: (MenuItem | false)[];
  onRename: () => void;
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** What a venue's row and a show's share: a tap opens it, and a swipe or its menu does the rest. */
export function SavedRow({ name, onOpen, actions, onRename, onDelete, children }: Props): ReactElement {
  const { rule } = useColors();
  const [hasMenu, setHasMenu] = useState(false);
  return (
    <>
      {/* It keeps its first onDelete, which knows the name. */}
      <SwipeActions key={name} onRename={onRename} onDelete={() => void onDelete().catch(notifyError)}>
        <View style={[styles.row, { borderColor: rule }]} testID={`saved-${name}`}>
          <Touchable covers style={styles.summary} onPress={onOpen}>
            <Text variant="heading">{name}</Text>
            {children}
          </Touchable>
          <Button
            kind="stacked"
            icon="more"
            label="More"
            aria-label={`More for ${name}`}
            style={styles.more}
            onPress={() => setHasMenu(true)}
          />
        </View>
      </SwipeActions>
      {hasMenu && (
        <Menu
          title={name}
          items={[
            { label: 'Rename', icon: 'edit', onPress: onRename },
            ...actions,
            { label: 'Delete', icon: 'trash', onPress: onDelete },
          ]}
          onClose={() => setHasMenu(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs, borderTopWidth: 1 },
  summary: { flex: 1, gap: 2, paddingVertical: SPACE.md },
  more: { justifyContent: 'flex-start', gap: 0, paddingTop: SPACE.md },
});
