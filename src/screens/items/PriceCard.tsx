import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { findPriceTier } from '@/domain/pricing';
import { useFormatters } from '@/hooks/useFormatters';
import type { ItemDetails } from '@/lib/db/itemDetails';
import { describePriceReason } from '@/lib/describePrice';
import { describePriceUnit } from '@/lib/describeUnit';
import { joinDetails } from '@/lib/formatters';
import { useSettings } from '@/stores/settings';

import { PricingCustomerButton } from './PricingCustomerButton';
import type { PricingChoice } from './usePricingTarget';

interface PriceCardProps {
  details: ItemDetails;
  qty: string;
  choice: PricingChoice;
}

export function PriceCard({ details: { item, saleItem, customer }, qty, choice }: PriceCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatPrice } = formatters;
  const showSrp = useSettings((settings) => settings.showSrp);
  const tier = findPriceTier(saleItem.tiers, qty);
  const retailPrice =
    showSrp && Big(item.srp).gt(0) && t('items.retail', { price: formatPrice(item.srp) });
  return (
    <HeroCard>
      <Column gap="xs">
        <PricingCustomerButton
          label={
            customer ? t('items.priceFor', { name: customer.name }) : t('items.chooseCustomer')
          }
          color="onHeroSecondary"
          choice={choice}
        />
        <Row wraps align="baseline" style={styles.priceRow}>
          <Text variant="figure" color="onHero" isNumeric>
            {formatPrice(tier.unitPrice)}
          </Text>
          {Big(tier.unitPrice).lt(item.priceBase) && (
            <Text
              aria-label={t('items.insteadOf', { price: formatPrice(item.priceBase) })}
              color="onHeroSecondary"
              style={styles.basePrice}
            >
              {formatPrice(item.priceBase)}
            </Text>
          )}
          {item.unit !== '' && <Text color="onHeroSecondary">{describePriceUnit(item.unit)}</Text>}
        </Row>
        <Text variant="caption" color="onHeroSecondary">
          {joinDetails(describePriceReason(tier, formatters), retailPrice)}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  priceRow: { columnGap: spacing.sm, pointerEvents: 'none' },
  basePrice: { textDecorationLine: 'line-through' },
});
