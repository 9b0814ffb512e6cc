import { useState } from 'react';
import type { View } from 'react-native';

/** A request, from the spectrum strip, to open a channel's row and scroll to it. */
export interface Reveal {
  channel: number;
  scrollTo(row: View): void;
}

/** Open or closed by taps. A new request opens it again, and it stays open when the request moves on. */
export function useRevealable(
  startsOpen: boolean,
  reveal: Reveal | undefined,
): [open: boolean, toggle: () => void] {
  const [open, setOpen] = useState(startsOpen);
  const [seen, setSeen] = useState<Reveal>();
  if (reveal && reveal !== seen) {
    setSeen(reveal);
    setOpen(true);
  }
  return [open, () => setOpen(!open)];
}
