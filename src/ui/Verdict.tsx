import type { ReactElement } from 'react';
import type { Rating } from '@/core/advisory/advisory';
import type { Tone } from '@/core/outlook/prospects';
import { Text, type TYPE } from './Text';
import type { ColorName } from './theme';

/** Tones share the ratings' three colours, and each has a `Fill` and a `Wash`. */
export const TONE_COLORS: Record<Tone, Rating> = { good: 'Recommended', fair: 'Caution', poor: 'Avoid' };

export function toneColor(tone: Tone | null): ColorName {
  return tone ? TONE_COLORS[tone] : 'muted';
}

interface Props {
  text: string;
  tone: Tone | null;
  variant?: keyof typeof TYPE;
}

/** A reach or a permission, in words and in its colour. */
export function Verdict({ text, tone, variant = 'label' }: Props): ReactElement {
  return (
    <Text variant={variant} color={toneColor(tone)}>
      {text}
    </Text>
  );
}
