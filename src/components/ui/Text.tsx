import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that amounts line up. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
