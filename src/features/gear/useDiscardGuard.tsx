import { router, useLocalSearchParams, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { notifyWithUndo } from '@/ui/toast';

interface DiscardGuard {
  /** The question, while it is being asked. */
  dialog: ReactElement | null;
  /** Lets the screen close with no question from now on. */
  release(): void;
}

/** Passes from an Undo to the form that it reopens. */
let rescued: FieldValues | undefined;

/**
 * Asks before going back closes a form that has unsaved changes. A browser's own Back button cannot be held,
 * so that gets an Undo which reopens the form as it was.
 */
export function useDiscardGuard<Typed extends FieldValues, Values>(
  form: UseFormReturn<Typed, unknown, Values>,
): DiscardGuard {
  const navigation = useNavigation();
  const [href] = useState({ pathname: usePathname(), params: useLocalSearchParams() });
  const { isDirty } = form.formState;
  const isReleased = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  function release(): void {
    isReleased.current = true;
  }

  function leave(action: NavigationAction): void {
    release();
    setHeld(null);
    navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data: { action } }) => (isReleased.current ? leave(action) : setHeld(action)));

  const restore = useEffectEvent(() => {
    if (rescued) form.reset(rescued as Typed, { keepDefaultValues: true });
    rescued = undefined;
  });
  const offerUndo = useEffectEvent(() => {
    if (!isDirty || isReleased.current) return;
    const typed = form.getValues();
    notifyWithUndo('Your changes were discarded', async () => {
      rescued = typed;
      router.push(href);
    });
  });
  useEffect(() => {
    restore();
    return () => offerUndo();
  }, []);

  const dialog = held && (
    <Dialog title="Discard your changes?" closeLabel="Keep editing" onClose={() => setHeld(null)}>
      <Text>What you entered here has not been saved.</Text>
      <Button icon="trash" label="Discard" onPress={() => leave(held)} />
    </Dialog>
  );
  return { dialog, release };
}
