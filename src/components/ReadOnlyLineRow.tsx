import { calculateExtension } from '@/domain/decimals';
import type { DraftLine } from '@/domain/draft';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatters';

import { ListRow } from './ui/ListRow';

export function ReadOnlyLineRow({ line }: { line: DraftLine }) {
  const { formatMoney, formatNumber, formatPrice } = useFormatters();
  const { description, itemCode, qty, unitPrice } = line;
  return (
    <ListRow
      title={description}
      subtitle={joinDetails(itemCode, `${formatNumber(qty)} × ${formatPrice(unitPrice)}`)}
      value={formatMoney(calculateExtension(qty, unitPrice))}
    />
  );
}
