import { useQueryClient } from '@tanstack/react-query';
import type { GearItem } from '@/core/gear/gearItem';
import { withOwnGear } from '@/core/plan/shows';
import type { At } from '@/core/plan/today';
import { gearQuery, useGearActions } from '@/state/useGear';
import type { Aside } from '@/state/useShowEditor';
import { useStore } from '@/state/useStore';

type ItemChange = (item: GearItem) => GearItem;

export interface ItemEdit {
  /** The stop as it will be, to plan from. */
  at: At;
  /** For `apply`, when the item is in Gear and not the show's own. */
  aside?: Aside;
}

/** Prepares a change to a gear item. `back` undoes that change alone, so what is edited in Gear meanwhile stays. */
export function useItemEdit(at: At): (item: GearItem, change: ItemChange, back: ItemChange) => ItemEdit {
  const client = useQueryClient();
  const query = gearQuery(useStore());
  const { save } = useGearActions();

  async function changeStored(id: string, change: ItemChange): Promise<void> {
    const stored = (await client.fetchQuery(query)).items.find((item) => item.id === id);
    if (stored) await save(change(stored));
  }

  return (item, change, back) => {
    const { show, today } = at;
    const changed = change(item);
    if (today.gear.every(({ id }) => id !== item.id))
      return { at: { ...at, show: withOwnGear(show, [changed]) } };
    return {
      at: {
        ...at,
        today: { ...today, gear: today.gear.map((each) => (each.id === item.id ? changed : each)) },
      },
      aside: { make: () => changeStored(item.id, change), undo: () => changeStored(item.id, back) },
    };
  };
}
