import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { messageOf } from '@/core/base/errors';
import type { Outlook } from '@/core/outlook/outlook';
import type { Fit } from '@/core/plan/fit';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Verdict } from '@/ui/Verdict';
import { useFits } from './useFits';

/** Worked out again whenever the venue's outlook changes. */
export function UnitsThatFit({ outlook }: { outlook: Outlook }): ReactElement {
  const fitOf = useEffectEvent(useFits().fitOf);
  const [result, setResult] = useState<{ outlook: Outlook; fit: Fit }>();
  const fit = result?.outlook === outlook ? result.fit : undefined;
  const isDue = useIsFocused() && !fit;

  useEffect(() => {
    if (!isDue) return;
    void fitOf(outlook.venue)
      .catch((error: unknown): Fit => ({ text: 'Couldn’t plan', detail: messageOf(error), tone: null }))
      .then((planned) => planned && setResult({ outlook, fit: planned }));
  }, [outlook, isDue]);

  return (
    <Row wrap align="baseline" style={{ rowGap: 0 }} aria-live="polite" testID={fit && 'fit'}>
      <Verdict variant="strong" text={fit?.text ?? 'Fitting your units…'} tone={fit?.tone ?? null} />
      <Text variant="label" color="muted">
        {fit?.detail}
      </Text>
    </Row>
  );
}
