import type { ReactNode } from 'react';
import { Controller, type Control, type FieldError, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Translates the error; the messages of the schemas are for API clients. */
  formatError: (error: FieldError) => string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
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
          error={error && formatError(error)}
        />
      )}
    />
  );
}
