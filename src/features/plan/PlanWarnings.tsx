import type { ReactElement } from 'react';
import { powerLimitText } from '@/core/regions/usableSpectrum';
import { countOf } from '@/core/base/format';
import type { Clash } from '@/core/plan/clashes';
import { placeUnits } from '@/core/plan/placeUnits';
import { affectedUnits, moveAffected } from '@/core/plan/replan';
import type { Staleness } from '@/core/plan/staleUnits';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Lines } from './Lines';
import { namesOf, type Planner } from './usePlanner';

export interface TroubleProps {
  planner: Planner;
  staleness: Staleness;
  clashes: Clash[];
}

function staleLines({ units }: Staleness): string[] {
  return [...new Set(units.map(({ reason }) => reason))].map(
    (reason) =>
      `${namesOf(units.filter((each) => each.reason === reason).map(({ unit }) => unit))}: ${reason}`,
  );
}

/** What has gone wrong since the plan was made, with the smallest change that mends it. */
export function PlanWarnings({ planner, staleness, clashes }: TroubleProps): ReactElement | null {
  const { plan, outlook } = planner;
  const { licensed } = outlook.viewpoint;
  const renew = (done: string): Promise<unknown> => planner.apply(placeUnits(plan, outlook), done);

  if (staleness.units.length > 0 || clashes.length > 0) {
    const { moving, heldByLock } = affectedUnits(plan, staleness, clashes);
    const title =
      staleness.units.length > 0
        ? `No longer safe: ${namesOf(staleness.units.map(({ unit }) => unit))}`
        : countOf(clashes.length, 'clash', 'clashes');
    return (
      <Notice kind="warning" title={title}>
        <Lines items={staleLines(staleness)} describe={String} first={2} />
        <Lines items={clashes} describe={(clash) => clash.explain()} first={2} />
        {heldByLock.length > 0 && (
          <Text variant="label">{`Unlock ${namesOf(heldByLock)} to move ${heldByLock.length > 1 ? 'them' : 'it'}.`}</Text>
        )}
        {moving.length > 0 && (
          <Button
            icon="refresh"
            label={`Move only ${namesOf(moving)}`}
            onPress={() => planner.apply(moveAffected(plan, outlook))}
          />
        )}
      </Notice>
    );
  }
  if (staleness.frequencies.size > 0) {
    return (
      <Notice kind="warning" title={`No longer safe: ${countOf(staleness.frequencies.size, 'spare')}`}>
        <Button icon="refresh" label="Replace the spares" onPress={() => renew('Spares replaced.')} />
      </Notice>
    );
  }
  if (plan.licensed === licensed) return null;
  return (
    <Notice
      kind="warning"
      title={`Planned ${plan.licensed ? 'with' : 'without'} a Part 74 licence`}
      message={`Your setting has changed. ${powerLimitText(licensed)}`}
    >
      <Button icon="refresh" label="Update the plan" onPress={() => renew('Power limits updated.')} />
    </Notice>
  );
}
