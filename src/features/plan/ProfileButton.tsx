import { useState, type ReactElement } from 'react';
import type { GearItem } from '@/core/gear/gearItem';
import { withItem } from '@/core/plan/edits';
import { changeGear } from '@/core/plan/replan';
import { Button } from '@/ui/Button';
import { notifyError } from '@/ui/toast';
import { ProfileEditor } from '../gear/ProfileEditor';
import type { Planner } from './usePlanner';

/** Edits the profile of the plan's own copy of an item. */
export function ProfileButton({ planner, item }: { planner: Planner; item: GearItem }): ReactElement {
  const { plan, outlook } = planner;
  const [editing, setEditing] = useState(false);

  // Not awaited, so that the editor closes and the search's progress shows.
  function save(profile: GearItem['profile']): void {
    const gear = withItem(plan.gear, { ...item, profile });
    planner.apply(changeGear(plan, outlook, gear), 'Profile changed for this plan.').catch(notifyError);
  }

  return (
    <>
      <Button
        kind="plain"
        label="Profile"
        aria-label={`Profile of ${item.nickname}`}
        onPress={() => setEditing(true)}
      />
      {editing && <ProfileEditor item={item} onSave={save} onClose={() => setEditing(false)} />}
    </>
  );
}
