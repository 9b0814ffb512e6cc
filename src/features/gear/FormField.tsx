import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Field } from '@/ui/Field';

interface Props<Typed extends FieldValues, Values> extends ComponentProps<typeof Field> {
  control: Control<Typed, unknown, Values>;
  name: FieldPathByValue<Typed, string>;
}

/** A text field of a form, with its error beside it. */
export function FormField<Typed extends FieldValues, Values>({
  control,
  name,
  ...rest
}: Props<Typed, Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
