import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { DocumentLine, DocumentRow } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';

export function DocumentLineRow({ document, line }: { document: DocumentRow; line: DocumentLine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber, formatPrice } = useFormatters();
  const { itemCode, qty, shippedQty, backOrderedQty } = line;
  const hasShipment = document.kind === 'order' && Big(shippedQty).gt(0);
  const quantity = `${formatNumber(qty)} ${line.unit}`.trim();
  return (
    <ListRow
      title={line.description || itemCode}
      subtitle={joinDetails(`${quantity} × ${formatPrice(line.unitPrice)}`, itemCode)}
      value={formatMoney(line.extension)}
      badge={
        <>
          {hasShipment && (
            <Badge
              tone="success"
              label={t('documents.shipped', { qty: formatNumber(shippedQty) })}
            />
          )}
          {Big(backOrderedQty).gt(0) && (
            <Badge
              tone="warning"
              label={t('documents.backOrdered', { qty: formatNumber(backOrderedQty) })}
            />
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('ItemDetail', { itemCode, customerId: document.customerId })
      }
    />
  );
}
