import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import type { Fit } from '@/core/plan/fit';
import { useSteps } from '@/state/useSteps';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { messageOf } from '@/core/base/errors';
import { Verdict } from '@/ui/Verdict';

/** Plans the user's gear at the venue, in slices, and again whenever its outlook changes. Nothing is saved. */
export function UnitsThatFit({ outlook }: { outlook: Outlook }): ReactElement {
  const { run } = useSteps();
  const [result, setResult] = useState<{ outlook: Outlook; fit: Fit }>();
  const fit = result?.outlook === outlook ? result.fit : undefined;
  const isDue = useIsFocused() && !fit;

  const plan = useEffectEvent(async ({ venue, gear, viewpoint }: Outlook): Promise<Fit | undefined> => {
    const { fitAt } = await import('@/core/plan/fit');
    const items = gear.map(({ item }) => item);
    return run(fitAt(venue, items, viewpoint.licensed));
  });
  useEffect(() => {
    if (!isDue) return;
    void plan(outlook)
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
