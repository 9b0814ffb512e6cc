import { useEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 450;
const SAME_SPOT = 24;

interface Tap {
  x: number;
  y: number;
  at: number;
}

/** The last tap on a control that has since left the screen. */
let vanished: Tap | undefined;

function noteVanished(tap: Tap | undefined): void {
  if (tap && tap.at > (vanished?.at ?? 0)) vanished = tap;
}

/**
 * When a tap removes its own control, such as a row or a dialog, or `covers` it with another screen, the second half
 * of a double tap would land on whatever took its place. The function returned notes each tap, and says whether it
 * is such a ghost.
 */
export function useGhostTapGuard(covers = false): (event?: GestureResponderEvent) => boolean {
  const own = useRef<Tap>(undefined);
  useEffect(() => () => noteVanished(own.current), []);
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (!x || !y) return false;
    const at = Date.now();
    if (
      vanished &&
      at - vanished.at < DOUBLE_TAP_MS &&
      Math.hypot(x - vanished.x, y - vanished.y) < SAME_SPOT
    )
      return true;
    own.current = { x, y, at };
    if (covers) noteVanished(own.current);
    return false;
  };
}
