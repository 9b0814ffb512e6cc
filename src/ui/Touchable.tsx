import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from './theme';
import { notifyError } from './toast';
import { useGhostTapGuard } from './useGhostTapGuard';

/** When it returns a promise, further taps are ignored until that settles, and a failure is shown. */
export type Action = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  /** For Back, which users do tap several times on purpose. */
  repeats?: boolean;
  /** It opens a screen on which a stray second tap would change something. */
  covers?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: thumb-sized, shows that it is pressed, and is safe to tap twice. */
export function Touchable({
  onPress,
  repeats,
  covers,
  style,
  disabled,
  role = 'button',
  ...rest
}: TouchableProps): ReactElement {
  const isGhost = useGhostTapGuard(covers);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function press(event?: GestureResponderEvent): void {
    if (running.current || (!repeats && isGhost(event))) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    result.catch(notifyError).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  // In a browser, Space presses only buttons, though keyboard users expect it on switches and radios too.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) press();
  }

  return (
    <Pressable
      role={role}
      aria-busy={busy || undefined}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || busy || disabled) && styles.dimmed]}
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE },
  dimmed: { opacity: 0.5 },
});
