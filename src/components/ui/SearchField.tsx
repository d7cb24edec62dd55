import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { radii, sizes, spacing, typography } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        maxFontSizeMultiplier={1.4}
        placeholderTextColor={useColors().textSecondary}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
