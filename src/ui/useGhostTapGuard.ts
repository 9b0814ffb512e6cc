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

/**
 * When a tap removes its own control, such as a row or a dialog, the second half of a double tap would land on
 * whatever took its place. The function returned notes each tap, and says whether it is such a ghost.
 */
export function useGhostTapGuard(): (event?: GestureResponderEvent) => boolean {
  const own = useRef<Tap>(undefined);
  useEffect(
    () => () => {
      if (own.current && own.current.at > (vanished?.at ?? 0)) vanished = own.current;
    },
    [],
  );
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
    return false;
  };
}
