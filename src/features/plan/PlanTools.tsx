import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { CheckDialog } from './CheckDialog';
import { OthersDialog } from './OthersDialog';
import { ShareDialog } from './ShareDialog';
import type { Planner } from './usePlanner';

/** The bar of tools for the day. It holds what was typed into them, so closing one loses nothing. */
export function PlanTools({ planner }: { planner: Planner }): ReactElement {
  const { plan, outlook } = planner;
  const [open, setOpen] = useState<'others' | 'check' | 'share'>();
  const [othersText, setOthersText] = useState('');
  const [checkText, setCheckText] = useState('');
  const close = (): void => setOpen(undefined);
  return (
    <>
      <Button
        grow
        kind="stacked"
        icon="plus"
        label={plan.others.length > 0 ? `Others (${plan.others.length})` : 'Others'}
        onPress={() => setOpen('others')}
      />
      <Button grow kind="stacked" icon="check" label="Check" onPress={() => setOpen('check')} />
      <Button
        grow
        kind="stacked"
        icon="sheet"
        label="Cheat sheet"
        onPress={() => router.navigate(`/advisory/${outlook.advisory.id}/sheet`)}
      />
      <Button grow kind="primary" icon="share" label="Share" onPress={() => setOpen('share')} />
      {open === 'others' && (
        <OthersDialog planner={planner} text={othersText} onChangeText={setOthersText} onClose={close} />
      )}
      {open === 'check' && (
        <CheckDialog planner={planner} text={checkText} onChangeText={setCheckText} onClose={close} />
      )}
      {open === 'share' && <ShareDialog planner={planner} onClose={close} />}
    </>
  );
}
