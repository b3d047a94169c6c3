import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { explainField } from '@/lib/explain';

import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  error,
  ...props
}: Props<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error ?? explainField(fieldState.error?.message)}
          {...props}
        />
      )}
    />
  );
}
