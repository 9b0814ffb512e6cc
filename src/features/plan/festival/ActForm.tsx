import { useState, type ReactElement } from 'react';
import { removeAct, saveAct } from '@/core/plan/festival/acts';
import { spellOutSet } from '@/core/plan/festival/setTimes';
import type { TypedKit } from '@/core/plan/festival/typedKits';
import type { Act } from '@/core/plan/show';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Row, Section } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { useListReader } from '../../lists/useListReader';
import { Working } from '../Working';
import { KitFields } from './KitFields';
import { KitList, KitSearch } from './KitSources';
import { rearrange, withHarm, type StepProps } from './steps';
import { useActDraft } from './useActDraft';

const SET_HINT = 'Such as 7:30–8:15pm, or Day 2 19:30–20:15. Empty is all day.';

/** Adds an act, or edits one. */
export function ActForm({ planner, act, onStep, onClose }: StepProps & { act?: Act }): ReactElement {
  const { at, apply } = planner;
  const { typed, change, isDirty, set, errors, values } = useActDraft(at, act);
  const { kits } = typed;
  const reader = useListReader();
  const [aside, setAside] = useState<'search' | 'list' | 'discard' | TypedKit>();
  const [showsErrors, setShowsErrors] = useState(false);

  function leave(): void {
    planner.cancel();
    if (act) onStep({ name: 'answer', actId: act.id }, 'instead');
    else onClose();
  }

  async function save(): Promise<void> {
    setShowsErrors(true);
    if (!values) return;
    const done = withHarm(planner, `${act ? 'Saved' : 'Added'} ${values.act.name}.`);
    if (await apply(saveAct(at, values.act, values.kits), done))
      onStep({ name: 'answer', actId: values.act.id }, 'instead');
  }

  async function remove(leaving: Act): Promise<void> {
    if (await rearrange(planner, removeAct(at, leaving), `Removed ${leaving.name}.`)) onClose();
  }

  function takeKits(taken: TypedKit[]): void {
    change({ kits: taken });
    setAside(undefined);
  }

  if (aside === 'discard') {
    return (
      <Dialog title="Discard your changes?" closeLabel="Keep editing" onClose={() => setAside(undefined)}>
        <Button icon="trash" label="Discard" onPress={leave} />
      </Dialog>
    );
  }
  if (aside === 'list') return <KitList kits={kits} reader={reader} onDone={takeKits} />;
  if (aside) {
    const known = planner.plan.groups.map(({ item }) => item);
    return (
      <KitSearch kits={kits} known={known} stray={aside === 'search' ? undefined : aside} onDone={takeKits} />
    );
  }
  const footer = (
    <>
      <Working runner={planner} />
      {showsErrors && !values && <Text variant="label">Correct the marked fields</Text>}
      <Button grow kind="primary" label={act ? 'Save' : 'Add the act'} onPress={save} />
    </>
  );
  return (
    <Dialog
      tall
      title={act ? 'Edit the act' : 'Add an act'}
      footer={footer}
      onClose={isDirty ? () => setAside('discard') : leave}
    >
      <Field
        label="Name"
        value={typed.name}
        error={showsErrors ? errors.name : undefined}
        autoFocus={!act && !isDirty}
        autoCapitalize="words"
        onChangeText={(name) => change({ name })}
      />
      <Field
        label="Set time"
        value={typed.set}
        hint={set ? spellOutSet(set) : SET_HINT}
        error={showsErrors ? errors.set : undefined}
        autoCapitalize="none"
        onChangeText={(text) => change({ set: text })}
      />
      {at.show.zones.length > 1 && (
        <Segmented
          label="Zone"
          options={at.show.zones.map((zone) => ({ value: zone, label: zone }))}
          value={typed.zone}
          onChange={(zone) => change({ zone })}
        />
      )}
      <Section title="Their gear, and what it arrives on" gap="md">
        {kits.map((kit) => (
          <KitFields
            key={kit.item.id}
            kit={kit}
            showsErrors={showsErrors}
            onChange={(changed) =>
              change({ kits: kits.flatMap((each) => (each === kit ? (changed ?? []) : each)) })
            }
            onChooseBand={() => setAside(kit)}
          />
        ))}
        <Row wrap>
          <Button grow icon="search" label="Add gear" onPress={() => setAside('search')} />
          <Button grow icon="import" label="Paste or open a list" onPress={() => setAside('list')} />
        </Row>
      </Section>
      {act && <Button kind="plain" icon="trash" label="Remove the act" onPress={() => remove(act)} />}
    </Dialog>
  );
}
