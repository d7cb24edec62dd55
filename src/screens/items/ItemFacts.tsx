import { useTranslation } from 'react-i18next';

import { Card, RowCard } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { ItemDetails } from '@/lib/db/itemDetails';
import { joinDetails } from '@/lib/formatters';

export function ItemFacts({
  details: { item, customer, aliases, lastPurchase },
}: {
  details: ItemDetails;
}) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPrice } = useFormatters();
  const canViewPurchases = usePermission('view_orders');
  const lastPurchaseText = lastPurchase
    ? t('items.facts.purchase', {
        qty: formatNumber(lastPurchase.lastQty),
        date: formatDate(lastPurchase.lastDate),
        price: formatPrice(lastPurchase.lastUnitPrice),
      })
    : t('items.facts.noPurchase');
  return (
    <Section title={t('items.facts.title')}>
      {item.extendedDescription !== '' && (
        <Card>
          <Text>{item.extendedDescription}</Text>
        </Card>
      )}
      <RowCard>
        <FactRow
          label={t('items.facts.aliases')}
          value={joinDetails(...aliases) || t('common.none')}
        />
        {customer && canViewPurchases && (
          <FactRow label={t('items.facts.lastBought')} value={lastPurchaseText} />
        )}
        {item.productLine !== '' && (
          <FactRow label={t('items.facts.productLine')} value={item.productLine} />
        )}
        {item.type !== 'regular' && (
          <FactRow label={t('items.facts.type')} value={t(`items.types.${item.type}`)} />
        )}
      </RowCard>
    </Section>
  );
}
