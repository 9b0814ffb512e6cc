import { useEffect, useEffectEvent, useState, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';
import {
  addToastHost,
  dismissToasts,
  messagesOf,
  nextToastId,
  notifyError,
  toasts,
  type ToastMessage,
} from './toast';
import { Touchable } from './Touchable';

/** Clears the tab bar and the action bars. */
const BOTTOM_OFFSET = 76;
/** Lets a dialog that raised the message close first, as the move of focus would cut the speech off. */
const ANNOUNCE_AFTER_MS = 300;

function Message({ message, onExpire }: { message: ToastMessage; onExpire: () => void }): ReactElement {
  const { kind, text, showMs, undo } = message;
  const spoken = undo ? `${text.replace(/\.$/, '')}. Undo is available.` : text;
  const expire = useEffectEvent(onExpire);
  useEffect(() => {
    const announce = (): void =>
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
    const timers = [setTimeout(() => expire(), showMs)];
    // A browser reads out the host's live region. iOS has no such thing.
    if (Platform.OS !== 'web') timers.push(setTimeout(announce, ANNOUNCE_AFTER_MS));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [spoken, showMs]);

  return (
    <View style={[styles.toast, { backgroundColor: useColors().text }]}>
      <Icon name={kind === 'error' ? 'alert' : 'check'} color="ground" />
      <Text grow variant="small" color="ground" style={styles.message}>
        {text}
      </Text>
      {undo && (
        <Touchable
          style={styles.undo}
          onPress={() => {
            dismissToasts((each) => each === message);
            undo().catch(notifyError);
          }}
        >
          <Text variant="overline" color="ground">
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const dismiss = (done: ToastMessage[]): void => dismissToasts((message) => done.includes(message));

/** The latest notice over the latest Undo. It stays when empty, as browsers announce only changes to a live region. */
function Tray({ host, onNew }: { host: number; onNew?: () => void }): ReactElement {
  const messages = messagesOf(host, useSyncExternalStore(toasts.subscribe, toasts.get));
  const queues = [messages.filter(({ undo }) => !undo), messages.filter(({ undo }) => undo)];
  const newest = messages.at(-1);
  const slideIn = useEffectEvent(() => onNew?.());
  useEffect(() => {
    if (newest) slideIn();
  }, [newest]);

  return (
    <View testID="toasts" aria-live={Platform.OS === 'web' ? 'polite' : undefined} style={styles.tray}>
      {queues.map((queue) => {
        const message = queue.at(-1);
        return message && <Message key={message.id} message={message} onExpire={() => dismiss(queue)} />;
      })}
    </View>
  );
}

function useHost(): number {
  const [id] = useState(nextToastId);
  useEffect(() => addToastHost(id), [id]);
  return id;
}

/** A modal covers the app's host, so each has its own. It takes up room, and so covers nothing. */
export function DialogToasts(): ReactElement {
  return <Tray host={useHost()} />;
}

export function ToastHost(): ReactElement {
  const id = useHost();
  return (
    <Toast
      config={{ tray: ({ show }) => <Tray host={id} onNew={() => show({})} /> }}
      type="tray"
      autoHide={false}
      position="bottom"
      bottomOffset={BOTTOM_OFFSET + useSafeAreaInsets().bottom}
      onHide={() => dismiss(messagesOf(id, toasts.get()))}
    />
  );
}

const styles = StyleSheet.create({
  tray: { width: '92%', maxWidth: 480, gap: SPACE.sm, pointerEvents: 'box-none', userSelect: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
  },
  message: { paddingVertical: SPACE.md },
  undo: { paddingHorizontal: SPACE.sm, justifyContent: 'center' },
});
