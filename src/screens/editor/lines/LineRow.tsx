import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { AdaptiveRow, Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { calculateExtension } from '@/domain/decimals';
import type { DraftLine, TransactionType } from '@/domain/draft';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createStyles } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/formatters';

import { StepperCaption } from '../StepperCaption';
import { LineBadges } from './LineBadges';
import { useLineActions } from './useLineActions';

/** Memoized: an edit replaces only its own line, so only that row renders again. */
export const LineRow = memo(function LineRow({
  line,
  type,
}: {
  line: DraftLine;
  type: TransactionType;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatMoney, formatPrice } = useFormatters();
  const { changeQuantity } = useLineActions();
  const isNarrow = useIsNarrow();
  const badges = <LineBadges line={line} type={type} />;
  return (
    <View>
      {/* The button lies under the content, since a button cannot contain the stepper's own. */}
      <Pressable
        role="button"
        aria-label={t('editor.line.edit', { name: line.description })}
        onPress={() => navigation.navigate('EditorLine', { lineId: line.id })}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      <Column gap="xs" style={styles.content}>
        <AdaptiveRow gap="md" align="flex-start" style={styles.inert}>
          <Text variant="rowTitle" numberOfLines={2}>
            {line.description}
          </Text>
          <Text variant="rowTitle" isNumeric>
            {formatMoney(calculateExtension(line.qty, line.unitPrice))}
          </Text>
        </AdaptiveRow>
        <AdaptiveRow gap="sm" align="flex-start" style={styles.transparent}>
          <Column gap="xs" style={styles.inert}>
            <StepperCaption text={joinDetails(line.itemCode, formatPrice(line.unitPrice))} />
            {!isNarrow && badges}
          </Column>
          <QuantityStepper
            key={line.id}
            name={line.description}
            value={line.qty}
            ignoresMinusSign={type === 'creditMemo'}
            onChange={(qty) => changeQuantity(line, qty)}
          />
        </AdaptiveRow>
        {isNarrow && <View style={styles.inert}>{badges}</View>}
      </Column>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  pressed: { backgroundColor: colors.surfaceMuted },
  content: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  transparent: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
}));
