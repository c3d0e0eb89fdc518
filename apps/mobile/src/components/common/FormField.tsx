import { translateMessage, type MessageKey } from '@nearhand/shared/i18n';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

const BY_ZOD_CODE: Record<string, MessageKey> = {
  too_small: 'common.form.required',
  too_big: 'common.form.tooLong',
};

/** A react-hook-form text field. A custom error message in the schema must be a translation key. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...text
}: FormFieldProps<Values, Output>): ReactNode {
  const { t, i18n } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const key =
    error &&
    (error.message && i18n.exists(error.message)
      ? (error.message as MessageKey)
      : (BY_ZOD_CODE[error.type] ?? 'common.form.invalid'));
  return (
    <TextField
      {...text}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={key ? translateMessage(t, key) : text.error}
    />
  );
}
