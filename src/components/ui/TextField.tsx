import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/hooks/useTheme';

import { Field, type FieldProps, useFieldStyles } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Stack';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isPassword,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row
        style={[
          styles.box,
          inputProps.readOnly && styles.disabled,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          // An iOS number pad has no return key. This label adds a button for it above the pad.
          inputAccessoryViewButtonLabel={t(
            inputProps.returnKeyType === 'next' ? 'common.next' : 'common.done',
          )}
          maxFontSizeMultiplier={2}
          placeholderTextColor={useColors().textSecondary}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </Field>
  );
}
