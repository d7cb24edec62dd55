import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { sizes, spacing, typography } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/useTheme';

import { Field, type FieldProps, useFieldStyles } from './Field';
import type { ChoiceProps } from './FilterChips';
import { ValueButton } from './ValueButton';

interface SelectFieldProps<Value extends string> extends FieldProps, ChoiceProps<Value> {
  isDisabled?: boolean;
}

/** The system's picker: a wheel that opens below the field on iOS, and a menu elsewhere. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const colors = useColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  // Without its own item, an unlisted value would be displayed as the first option.
  const items = selectedOption ? options : [{ value, label: value }, ...options];
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      enabled={!isDisabled}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      dropdownIconColor={colors.textSecondary}
      style={isWheel ? undefined : styles.menu}
      itemStyle={isWheel ? styles.wheelItem : undefined}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps}>
      {isWheel ? (
        <>
          <ValueButton
            label={fieldProps.label}
            value={selectedOption?.label ?? value}
            icon="chevron-down"
            isExpanded={isExpanded}
            isDisabled={isDisabled}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded && picker}
        </>
      ) : (
        <View
          style={[
            fieldStyles.box,
            styles.menuBox,
            Boolean(fieldProps.error) && fieldStyles.invalid,
          ]}
        >
          {picker}
        </View>
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  menuBox: { paddingHorizontal: spacing.sm },
  menu: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  wheelItem: { color: colors.text },
}));
