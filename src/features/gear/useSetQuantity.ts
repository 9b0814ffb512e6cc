import { useQuery } from '@tanstack/react-query';
import { gearItemSchema } from '@/core/gear/gearItem';
import { arrangedFor } from '@/core/gear/typedUnits';
import { unitsOf } from '@/core/gear/units';
import { unitIdOf } from '@/core/plan/show';
import { useStore } from '@/state/useStore';
import { readShowsUsing } from '@/storage/shows';
import { AS_EDIT, type UnitsProps } from './formTypes';

/** Sets the form's quantity, and with it which units stay. Those that any plan has locked are spared. */
export function useSetQuantity({ form, saved: item }: UnitsProps): (typed: string) => void {
  const store = useStore();
  const gearId = item?.id ?? '';
  const { data: lockedIds = [] } = useQuery({
    queryKey: ['locks', gearId],
    queryFn: async () =>
      (await store.read((db) => readShowsUsing(db, [gearId])))
        .flatMap(({ stops }) => stops)
        .flatMap((stop) => stop.lockedIds),
    enabled: item !== undefined,
    gcTime: 0,
  });
  const saved = item ? unitsOf(item).map(({ number }) => number) : [];
  const locked = saved.filter((number) => lockedIds.includes(unitIdOf({ gearId, number })));

  return (typed) => {
    const quantity = gearItemSchema.shape.quantity.safeParse(Number(typed)).data;
    if (quantity)
      form.setValue('units', arrangedFor(form.getValues('units'), quantity, { saved, locked }), AS_EDIT);
    form.setValue('quantity', typed, { ...AS_EDIT, shouldValidate: form.formState.isSubmitted });
  };
}
