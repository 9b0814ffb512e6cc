import type { GearItem } from '@/core/gear/gearItem';
import { notifyWithUndo } from '@/ui/toast';
import { withDraft } from '@/state/unfinished';
import { useGearActions } from '@/state/useGear';

export function useDeleteGear(): (item: GearItem) => Promise<void> {
  const { save, remove } = useGearActions();
  return async (item) => {
    await remove(item.id);
    notifyWithUndo(`Deleted ${item.nickname}`, () => withDraft({ kind: 'gear', item }, () => save(item)));
  };
}
