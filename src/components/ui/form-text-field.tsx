import type { ComponentProps, ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends ComponentProps<
  typeof TextField
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
}

/** A `TextField` whose value and error come from a React Hook Form field. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...props
}: FormTextFieldProps<TValues, TOutput>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}
