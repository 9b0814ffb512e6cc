import type { GearItem } from '@/core/gear/gearItem';
import { notifyWithUndo } from '@/ui/toast';
import { useGearActions } from '@/state/useGear';

export function useDeleteGear(): (item: GearItem) => Promise<void> {
  const { save, remove } = useGearActions();
  return async (item) => {
    await remove(item.id);
    notifyWithUndo(`Deleted ${item.nickname}`, () => save(item));
  };
}
