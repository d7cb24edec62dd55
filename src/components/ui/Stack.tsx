import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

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

/** A row that becomes a column with large text. Its first child, text, takes the spare width. */
export function AdaptiveRow({
  align,
  children,
  ...props
}: Pick<StackProps, 'gap' | 'align' | 'style' | 'accessible'> & {
  children: [ReactNode, ReactNode];
}) {
  const [leading, trailing] = children;
  const hasLargeText = useHasLargeText();
  const Container = hasLargeText ? Column : Row;
  return (
    <Container
      {...props}
      gap={hasLargeText ? 'xs' : props.gap}
      align={hasLargeText ? 'flex-start' : align}
    >
      <Column grows={!hasLargeText} style={styles.leading}>
        {leading}
      </Column>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({ leading: { maxWidth: '100%', pointerEvents: 'none' } });
