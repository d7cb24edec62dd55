import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. */
  grows?: boolean;
  accessibilityLabel?: string;
}

const PALETTES: Record<
  ButtonVariant | 'disabled',
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'border' },
  danger: { content: 'danger', fill: 'dangerBackground' },
  text: { content: 'accent' },
  disabled: { content: 'textSecondary', fill: 'surfaceMuted' },
};

/** Half of a row fits a long word only up to this scale. */
const SHARED_ROW_MAX_FONT_SCALE = 1.4;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isDisabled,
  isLoading,
  grows,
  accessibilityLabel,
}: ButtonProps) {
  const colors = useColors();
  const { content, fill, border } = PALETTES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || variant === 'text') && styles.compact,
        variant === 'text' && styles.text,
        grows && styles.growing,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <Text
        variant={isCompact || variant === 'text' ? 'rowTitle' : 'button'}
        color={content}
        align="center"
        maxFontSizeMultiplier={grows ? SHARED_ROW_MAX_FONT_SCALE : 2}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  text: { paddingHorizontal: spacing.xs },
  growing: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
