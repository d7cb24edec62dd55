import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** An amount or a count, at the trailing edge above `badge`. */
  value?: string;
  badge?: ReactNode;
  /** A control at the trailing edge, for a row without `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  badge,
  trailing,
  hasChevron,
  isSelected,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  // A narrow row drops its tile to keep the title readable beside a value or a control.
  const isCrowded = useIsNarrow() && Boolean(value || (hasLargeText && trailing));
  const Summary = hasLargeText ? Row : Column;
  const summary = Boolean(value || badge) && (
    <Summary
      wraps={hasLargeText}
      align={hasLargeText ? 'center' : 'flex-end'}
      style={hasLargeText ? styles.summaryBelow : styles.summary}
    >
      {value ? (
        <Text variant="rowTitle" align="right" isNumeric>
          {value}
        </Text>
      ) : null}
      {badge}
    </Summary>
  );
  const content = (
    <>
      {!isCrowded && leading}
      <Column grows>
        <Text variant="rowTitle" color={titleColor} numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={hasLargeText ? 4 : 2}>
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && summary}
      </Column>
      {!hasLargeText && summary}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.surfaceMuted },
  summaryBelow: { columnGap: spacing.sm },
  summary: { gap: 2, maxWidth: '50%' },
}));
