import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { outlookOf } from '@/core/outlook/outlook';
import { formatDate } from '@/core/base/format';
import type { OtherSite } from '@/core/plan/plan';
import { holdAcross } from '@/core/plan/replan';
import { otherSiteOf } from '@/core/plan/sites';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { ErrorState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { jobQuery, useSavedList } from '@/state/useVenue';
import { useStore } from '@/state/useStore';
import type { Planner } from './usePlanner';

const MAX_SHOWN = 12;

export function LocationsDialog({
  planner,
  onClose,
}: {
  planner: Planner;
  onClose: () => void;
}): ReactElement {
  const { plan, outlook } = planner;
  const store = useStore();
  const client = useQueryClient();
  const { data: saved, error, refetch } = useSavedList();
  const [chosenIds, setChosenIds] = useState(plan.otherSites.map(({ advisoryId }) => advisoryId));
  const [filter, setFilter] = useState('');

  const choices = [
    ...plan.otherSites
      .filter(({ advisoryId }) => saved?.every(({ id }) => id !== advisoryId))
      .map(({ advisoryId, name }) => ({
        id: advisoryId,
        name,
        detail: 'No longer saved. The plan keeps its channels',
      })),
    ...(saved ?? [])
      .filter(({ id, summary }) => summary && id !== outlook.advisory.id)
      .map(({ id, name, createdAt }) => ({ id, name, detail: `Run ${formatDate(createdAt)}` })),
  ];
  const matches = choices
    .filter(({ name }) => name.toLowerCase().includes(filter.trim().toLowerCase()))
    .slice(0, MAX_SHOWN);
  const shown = choices.filter((choice) => chosenIds.includes(choice.id) || matches.includes(choice));

  async function siteOf(id: string): Promise<OtherSite> {
    const known = plan.otherSites.find(({ advisoryId }) => advisoryId === id);
    if (known) return known;
    const { advisory, survey } = await client.fetchQuery(jobQuery(store, id));
    return otherSiteOf(outlookOf(advisory, survey, outlook.viewpoint));
  }

  async function save(): Promise<void> {
    const otherSites = await Promise.all(chosenIds.map(siteOf));
    onClose();
    await planner.apply(holdAcross(plan, outlook, otherSites), 'Locations changed.');
  }

  function content(): ReactElement {
    if (error) return <ErrorState title="Couldn’t list the saved places" error={error} onRetry={refetch} />;
    if (!saved) return <LoadingState label="Listing the saved places…" />;
    if (choices.length === 0)
      return <Text>No other place is saved. Scout the job’s other locations first.</Text>;
    return (
      <>
        {choices.length > MAX_SHOWN && (
          <Field
            label={`Find among ${choices.length} saved places`}
            icon="search"
            value={filter}
            onChangeText={setFilter}
          />
        )}
        {shown.map(({ id, name, detail }) => (
          <Toggle
            key={id}
            kind="checkbox"
            label={name}
            detail={detail}
            value={chosenIds.includes(id)}
            onChange={(on) =>
              setChosenIds(on ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
            }
          />
        ))}
        <Button kind="primary" label="Plan for these places" onPress={save} />
      </>
    );
  }

  return (
    <Dialog title="Other locations" onClose={onClose}>
      <Text variant="small" color="muted">
        A channel must be open at every location, and shows its worst verdict. Only the units that would not
        hold will move.
      </Text>
      {content()}
    </Dialog>
  );
}
