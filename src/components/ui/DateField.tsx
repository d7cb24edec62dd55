import { useState } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useThemeName } from '@/hooks/useTheme';

import { Field, type FieldProps } from './Field';
import { ValueButton } from './ValueButton';

interface DateFieldProps extends FieldProps {
  value: string;
  minimumDate: string;
  onChange: (date: string) => void;
}

export function DateField({ value, minimumDate, onChange, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const { formatFullDate } = useFormatters();
  const { languageTag } = useLocale();
  const colorScheme = useThemeName();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Field {...fieldProps}>
      <ValueButton
        label={fieldProps.label}
        value={formatFullDate(value)}
        icon="calendar-outline"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <DatePicker
          label={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          locale={languageTag}
          colorScheme={colorScheme}
          onSelect={(date) => {
            setIsExpanded(false);
            onChange(date);
          }}
          onDismiss={() => setIsExpanded(false)}
        />
      )}
    </Field>
  );
}
