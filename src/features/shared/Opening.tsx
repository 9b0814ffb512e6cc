import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import { LoadingState } from '@/ui/States';
import { useHasLasted } from '@/ui/useHasLasted';

/** The real screen nearly always comes sooner, and one that only flashed would delay it. */
const SHOW_AFTER_MS = 250;

/** Stands in for a screen whose record or code is still being read. */
export function Opening({
  title,
  back,
  label,
}: {
  title: string;
  back: Href;
  label: string;
}): ReactElement | null {
  if (!useHasLasted(SHOW_AFTER_MS)) return null;
  return (
    <Screen title={title} back={back}>
      <LoadingState label={label} />
    </Screen>
  );
}
