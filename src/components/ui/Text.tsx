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

/** Text that is already large grows less, so that an amount stays on one line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  figure: 1.3,
  pageTitle: 1.4,
  heading: 1.6,
  header: 1.4,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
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
