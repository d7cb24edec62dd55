import { useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { DecimalLimits } from '@/domain/decimalInput';
import { useDecimalInput } from '@/hooks/useDecimalInput';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface DecimalFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'readOnly'> {
  value: string;
  limits: DecimalLimits;
  /** Pads the displayed value with zeros. */
  decimalPlaces?: number;
  /** The value of an empty field. Without it, an empty field is an error. */
  emptyValue?: string;
  onChange: (value: string) => void;
}

/** Applies each valid value as it is typed. Invalid text shows why, and restores the first value. */
export function DecimalField({
  value,
  limits,
  decimalPlaces,
  emptyValue,
  onChange,
  ...fieldProps
}: DecimalFieldProps) {
  const { parseText, formatText } = useDecimalInput(limits);
  const [entry, setEntry] = useState<{ text: string; initialValue: string } | null>(null);
  const parseEntry = (text: string) => parseText(text.trim() || (emptyValue ?? ''));
  const error = entry && parseEntry(entry.text).message;
  useDiscardGuard(Boolean(error));

  function changeText(text: string) {
    const initialValue = entry?.initialValue ?? value;
    setEntry({ text, initialValue });
    onChange(parseEntry(text).value ?? initialValue);
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      value={entry?.text ?? formatText(value, decimalPlaces)}
      error={error}
      onChangeText={changeText}
      onBlur={() => !error && setEntry(null)}
    />
  );
}
