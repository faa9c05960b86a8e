import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error'> {
  /** Defaults to the form of the enclosing `FormScreen`. */
  control?: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the schema refuses the value; the schema's own messages are for API clients. */
  invalidText: string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error && (error.type === 'server' ? error.message : invalidText)}
        />
      )}
    />
  );
}
