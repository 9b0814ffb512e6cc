import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';

interface DiscardGuard {
  /** The question, while it is being asked. */
  dialog: ReactElement | null;
  /** Lets the screen close with no question from now on. */
  release(): void;
}

/** Asks before any way of going back closes a screen that has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) =>
    isReleased.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  const dialog = held && (
    <Dialog title="Discard your changes?" closeLabel="Keep editing" onClose={() => setHeld(null)}>
      <Text>What you entered here has not been saved.</Text>
      <Button
        icon="trash"
        label="Discard"
        onPress={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
      />
    </Dialog>
  );
  return {
    dialog,
    release: () => {
      isReleased.current = true;
    },
  };
}
