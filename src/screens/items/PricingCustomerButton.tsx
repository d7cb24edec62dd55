import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing, type ColorName } from '@/constants/theme';

import type { PricingChoice } from './usePricingTarget';

interface PricingCustomerButtonProps {
  label: string;
  color: ColorName;
  choice: PricingChoice;
}

/** Says whose prices are shown, and changes the customer. */
export function PricingCustomerButton({
  label,
  color,
  choice: { chooseCustomer, clearChoice },
}: PricingCustomerButtonProps) {
  const { t } = useTranslation();
  const text = (
    <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
      {label}
    </Text>
  );
  if (!chooseCustomer) return text;
  return (
    <Row justify="space-between" style={styles.row}>
      <Touchable onPress={chooseCustomer} style={styles.button}>
        {text}
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
      {clearChoice && (
        <Touchable
          aria-label={t('items.clearCustomer')}
          onPress={clearChoice}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color={color} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the surrounding padding.
  row: { marginVertical: -spacing.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
});
