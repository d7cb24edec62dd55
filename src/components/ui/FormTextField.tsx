import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text as it is typed. */
  formatText?: (text: string) => string;
}

/** A `TextField` bound to react-hook-form. The form's schema gives translated messages. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
