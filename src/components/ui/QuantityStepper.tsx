import Big from 'big.js';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { toast } from 'sonner-native';

import { fonts, radii, sizes } from '@/constants/theme';
import { QUANTITY_LIMITS } from '@/domain/decimalInput';
import { useDecimalInput } from '@/hooks/useDecimalInput';
import { createStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface QuantityStepperProps extends Pick<
  TextInputProps,
  'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'
> {
  ref?: Ref<TextInput>;
  /** The item's name, for screen readers. */
  name: string;
  value: string;
  /** Receives each valid quantity as it is typed, and 0 only when the entry ends. */
  onChange: (qty: string) => void;
  isHighlighted?: boolean;
  ignoresMinusSign?: boolean;
}

/** Text being typed. `value` is what `onChange` last received, which the prop can lag behind. */
interface Entry {
  text: string;
  initialValue: string;
  value: string;
}

export function QuantityStepper({
  name,
  value,
  onChange,
  isHighlighted,
  ignoresMinusSign,
  ...inputProps
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { parseText, formatText } = useDecimalInput({
    ...QUANTITY_LIMITS,
    allowsZero: true,
    ignoresMinusSign,
  });
  const [entry, setEntry] = useState<Entry | null>(null);
  const text = entry?.text ?? formatText(value);

  function changeText(typedText: string) {
    const initialValue = entry?.initialValue ?? value;
    // Invalid text, such as a barcode from an attached scanner, restores the initial quantity.
    const typedValue = parseText(typedText).value;
    const nextValue = typedValue === null || typedValue === '0' ? initialValue : typedValue;
    setEntry({ text: typedText, initialValue, value: nextValue });
    if (nextValue !== (entry?.value ?? value)) onChange(nextValue);
  }

  function endEntry() {
    if (!entry) return;
    setEntry(null);
    const { value: typedValue, message } = parseText(entry.text);
    if (message && entry.text !== '') toast.error(message, { description: name });
    if (typedValue === '0' && value !== '0') onChange('0');
  }

  function stepQuantity(step: number) {
    setEntry(null);
    const nextValue = Big(value).plus(step);
    if (nextValue.lte(QUANTITY_LIMITS.max)) onChange(nextValue.lt(0) ? '0' : nextValue.toFixed());
  }

  return (
    <Row style={[styles.stepper, isHighlighted && styles.highlighted]}>
      <Touchable
        aria-label={t('common.quantity.decrease', { name })}
        disabled={value === '0'}
        onPress={() => stepQuantity(-1)}
        style={styles.button}
      >
        <Icon name="remove" color={value === '0' ? 'inputBorder' : 'text'} />
      </Touchable>
      <TextInput
        aria-label={t('common.quantity.label', { name })}
        inputMode="decimal"
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t(
          inputProps.returnKeyType === 'next' ? 'common.next' : 'common.done',
        )}
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        value={text}
        onChangeText={changeText}
        onBlur={endEntry}
        style={[styles.input, text.length > 3 && styles.wideInput]}
        {...inputProps}
      />
      <Touchable
        aria-label={t('common.quantity.increase', { name })}
        onPress={() => stepQuantity(1)}
        style={styles.button}
      >
        <Icon name="add" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accentBackground },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: 16,
    color: colors.text,
    outlineColor: colors.accent,
  },
  wideInput: { width: 72 },
}));
