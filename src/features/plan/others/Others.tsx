import { useState, type ReactElement } from 'react';
import { useFileDrop } from '@/services/fileDrop';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/Segmented';
import { ListSource } from '../../lists/ListSource';
import { OwnShowPreview } from '../../lists/OwnShowPreview';
import { useListReader } from '../../lists/useListReader';
import type { PlannerProps } from '../planner';
import { OthersList } from './OthersList';
import { OthersPreview } from './OthersPreview';

const USES = [
  { value: false, label: 'Other crews' },
  { value: true, label: 'My own show' },
];

/** The plan's Others button, and all that it opens. It also takes a file dropped on the plan. */
export function Others({ planner }: PlannerProps): ReactElement {
  const { length: count } = planner.plan.stop.others;
  const reader = useListReader();
  const [step, setStep] = useState<'list' | 'add' | null>(null);
  const [isOwn, setOwn] = useState(false);
  const isDragging = useFileDrop((files) => {
    setStep('add');
    reader.read(files);
  });

  function closing(putAway: () => void): () => void {
    return () => {
      setStep(null);
      setOwn(false);
      putAway();
    };
  }

  function adding(): ReactElement {
    const { preview } = reader;
    if (!preview)
      return <ListSource title="Add other crews" reader={reader} onClose={closing(reader.reset)} />;
    const props = {
      ...preview,
      onDone: closing(reader.finish),
      children: <Segmented label="Whose frequencies" options={USES} value={isOwn} onChange={setOwn} />,
    };
    return isOwn ? (
      <OwnShowPreview {...props} over={planner.at} />
    ) : (
      <OthersPreview {...props} planner={planner} />
    );
  }

  return (
    <>
      <Button
        grow
        kind="stacked"
        icon={isDragging ? 'import' : 'crew'}
        label={isDragging ? 'Drop the list' : count > 0 ? `Others (${count})` : 'Others'}
        onPress={() => setStep(count > 0 ? 'list' : 'add')}
      />
      {step === 'list' && (
        <OthersList planner={planner} onAdd={() => setStep('add')} onClose={() => setStep(null)} />
      )}
      {step === 'add' && adding()}
    </>
  );
}
