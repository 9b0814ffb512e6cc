import type { ReactElement } from 'react';
import type { StepRunner } from '@/state/useSteps';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { ProgressBar } from '@/ui/States';
import { useHasLasted } from '@/ui/useHasLasted';

/** Most edits are done by then, and a bar that only flashed would jolt the page. */
const SHOW_AFTER_MS = 300;

function Bar({ done, onStop }: { done: number; onStop: () => void }): ReactElement | null {
  if (!useHasLasted(SHOW_AFTER_MS)) return null;
  return (
    <Row gap="lg" style={{ width: '100%' }}>
      <Column grow>
        <ProgressBar label="Finding frequencies" done={done} />
      </Column>
      <Button kind="plain" label="Stop" onPress={onStop} />
    </Row>
  );
}

/** The progress of a slow edit, and a way to stop it. */
export function Working({ runner: { progress, cancel } }: { runner: StepRunner }): ReactElement | null {
  return progress === null ? null : <Bar done={progress} onStop={cancel} />;
}
