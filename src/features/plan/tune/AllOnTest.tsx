import type { ReactElement } from 'react';
import { shortListOf } from '@/core/base/format';
import type { StopReview } from '@/core/plan/review/review';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useSendPdf } from '../useSendPdf';

const STEPS = [
  'Turn every transmitter on, and spread them out as they will be used.',
  'Turn one off. Its receiver’s RF meter should drop to nothing.',
  'Turn it on again, and try the next.',
];

export function AllOnTest({ plan }: { plan: StopReview }): ReactElement {
  const sendPdf = useSendPdf(plan);
  const unfit = plan.groups.flatMap(({ lines, shortfall }) =>
    lines.filter(({ tuning }) => (tuning ? tuning.problem : shortfall?.needsChoice)).map(({ name }) => name),
  );
  return (
    <Column gap="lg">
      <Text variant="figure" level={2}>
        The all-on test
      </Text>
      {unfit.length > 0 && (
        <Notice kind="warning" message={`Leave off ${shortListOf(unfit, 8)}: no safe frequency yet.`} />
      )}
      {STEPS.map((step, index) => (
        <Row key={step} gap="md" align="baseline">
          <Text variant="heading" color="muted">
            {index + 1}
          </Text>
          <Text grow>{step}</Text>
        </Row>
      ))}
      <Text variant="strong">If a meter stays up, tap that unit in the plan and Mark bad.</Text>
      {plan.tally.tuned > 0 && (
        <Button icon="print" label="Labels, as a PDF" onPress={() => sendPdf('labels')} />
      )}
    </Column>
  );
}
