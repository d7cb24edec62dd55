import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grows?: boolean;
  wraps?: boolean;
}

export function Column({ gap, align, justify, grows, wraps, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grows ? 1 : undefined,
    flexWrap: wraps ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: StackProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
