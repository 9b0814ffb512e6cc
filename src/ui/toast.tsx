import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, TOUCH_SIZE, useColors } from './theme';

const BRIEF_MS = 2500;
const ERROR_MS = 8000;
export const UNDO_MS = 8000;
const HAND_OVER_MS = 1000;
/** Clears the tab bar and the action bars. */
const BOTTOM_OFFSET = 76;

let latest: { params: ToastShowParams; shownAt: number } | undefined;

function show(params: ToastShowParams): void {
  latest = { params, shownAt: Date.now() };
  Toast.show(params);
}

export function notify(message: string): void {
  show({ type: 'success', text1: message, visibilityTime: BRIEF_MS });
}

export function notifyWithUndo(message: string, undo: () => Promise<unknown>): void {
  show({ type: 'success', text1: message, props: { undo }, visibilityTime: UNDO_MS });
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function notifyError(error: unknown): void {
  show({ type: 'error', text1: messageOf(error), visibilityTime: ERROR_MS });
}

type Params = ToastConfigParams<{ undo?: () => Promise<unknown> }>;

function Message({ type, text1, props: { undo }, isVisible }: Params): ReactElement | null {
  const { text } = useColors();
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: text }]}>
      <Icon name={type === 'error' ? 'alert' : 'check'} color="ground" />
      <Text grow variant="small" color="ground" style={styles.message}>
        {text1}
      </Text>
      {undo && (
        <Pressable
          role="button"
          style={({ pressed }) => [styles.undo, pressed && styles.pressed]}
          onPress={() => {
            latest = undefined;
            Toast.hide();
            undo().catch(notifyError);
          }}
        >
          <Text variant="overline" color="ground">
            Undo
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const renderMessage = (params: Params): ReactElement => <Message {...params} />;
const CONFIG = { success: renderMessage, error: renderMessage };

export function ToastHost(): ReactElement {
  return (
    <Toast config={CONFIG} position="bottom" bottomOffset={BOTTOM_OFFSET + useSafeAreaInsets().bottom} />
  );
}

/** A modal covers the app's own host. A message raised as the modal closes moves to that host. */
export function ModalToastHost(): ReactElement {
  useEffect(
    () => () => {
      if (latest && Date.now() - latest.shownAt < HAND_OVER_MS) setTimeout(show, 0, latest.params);
    },
    [],
  );
  return <ToastHost />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
  },
  message: { paddingVertical: SPACE.md },
  undo: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.sm, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
