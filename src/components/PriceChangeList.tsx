import { useTranslation } from 'react-i18next';

import type { DraftLine } from '@/domain/draft';
import type { PriceChange } from '@/domain/priceChanges';
import { useFormatters } from '@/hooks/useFormatters';

import { RowCard } from './ui/Card';
import { ListRow } from './ui/ListRow';

export function PriceChangeList({
  lines,
  changes,
}: {
  lines: DraftLine[];
  changes: PriceChange[];
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <RowCard>
      {changes.map(({ lineIndex, itemCode, oldPrice, newPrice }) => (
        <ListRow
          key={lineIndex}
          title={lines[lineIndex]?.description ?? itemCode}
          subtitle={t('checkout.prices.was', { price: formatPrice(oldPrice) })}
          value={formatPrice(newPrice)}
        />
      ))}
    </RowCard>
  );
}
