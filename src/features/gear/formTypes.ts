import type { UseFormReturn } from 'react-hook-form';
import type { GearItem } from '@/core/gear/gearItem';
import type { GearValues, TypedGear } from '@/core/gear/typedGear';

export const AS_EDIT = { shouldDirty: true, shouldValidate: true };

export interface FormProps {
  form: UseFormReturn<TypedGear, unknown, GearValues>;
}

export interface UnitsProps extends FormProps {
  /** The item as it is stored. A new one has none. */
  saved: GearItem | undefined;
}
