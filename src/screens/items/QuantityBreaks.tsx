import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { findPriceTier, getDisplayedBreakQty, type PriceTiers } from '@/domain/pricing';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';

interface QuantityBreaksProps {
  tiers: PriceTiers;
  /** The quantity that is priced, which includes `addedQty`. */
  qty: string;
  /** What the open draft already holds. */
  addedQty: string;
  onQtyChange: (qty: string) => void;
}

/** Returns each quantity from 1 upward at which the price changes. */
function listBreaks(tiers: PriceTiers) {
  const laterTiers = tiers.filter((tier) => Big(tier.breakQty).gt(1));
  return [
    { breakQty: '1', unitPrice: findPriceTier(tiers, '1').unitPrice },
    ...laterTiers.map((tier) => ({
      breakQty: getDisplayedBreakQty(tier),
      unitPrice: tier.unitPrice,
    })),
  ].filter(({ unitPrice }, index, breaks) => unitPrice !== breaks[index - 1]?.unitPrice);
}

/** Marks the break that applies. Pressing one sets the quantity that reaches it. */
export function QuantityBreaks({ tiers, qty, addedQty, onQtyChange }: QuantityBreaksProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatPrice } = useFormatters();
  const breaks = listBreaks(tiers);
  if (breaks.length < 2) return null;
  const currentBreak = breaks.filter(({ breakQty }) => Big(breakQty).lte(qty)).at(-1);
  return (
    <Section title={t('items.breaks.title')}>
      <Card role="radiogroup" style={styles.card}>
        {breaks.map(({ breakQty, unitPrice }) => {
          const isCurrent = breakQty === currentBreak?.breakQty;
          const missingQty = Big(breakQty).minus(addedQty);
          const values = { qty: formatNumber(breakQty), price: formatPrice(unitPrice) };
          return (
            <Touchable
              key={breakQty}
              role="radio"
              aria-checked={isCurrent}
              aria-label={t('items.breaks.label', values)}
              onPress={() => onQtyChange(missingQty.gt(0) ? missingQty.toFixed() : '1')}
              style={[styles.option, isCurrent && styles.current]}
            >
              <Text variant="caption" color={isCurrent ? 'accent' : 'textSecondary'}>
                {t('items.breaks.fromQty', values)}
              </Text>
              <Text variant="rowTitle" color={isCurrent ? 'accent' : 'text'} isNumeric>
                {values.price}
              </Text>
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.accentBackground },
}));
