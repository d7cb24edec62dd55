import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { usePermission } from '@/hooks/useAccount';
import { useCompany, useReferenceData } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ItemDetails } from '@/lib/db/itemDetails';
import { getReferenceName } from '@/lib/db/reference';

const COLUMNS = ['onHand', 'onOrder', 'backOrdered'] as const;

/** With large text the name takes a line of its own, above the quantities. */
const useNameCellStyle = () => (useHasLargeText() ? styles.nameLine : styles.nameCell);

function StockRow({
  row,
  availableQty,
}: {
  row: ItemDetails['stock'][number];
  availableQty: string;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const nameCellStyle = useNameCellStyle();
  const warehouse = getReferenceName(useReferenceData().warehouses, row.warehouse);
  const isAvailable = Big(availableQty).gt(0);
  const availability = isAvailable
    ? t('items.stock.available', { count: Number(availableQty), qty: formatNumber(availableQty) })
    : t('items.stock.noneAvailable');
  const label = t('items.stock.summary', {
    warehouse,
    availability,
    onHand: formatNumber(row.onHand),
    onOrder: formatNumber(row.onOrder),
    backOrdered: formatNumber(row.backOrdered),
  });
  return (
    <Row wraps accessible role="summary" aria-label={label} gap="xs" style={styles.row}>
      <Column style={nameCellStyle}>
        <Text variant="rowTitle">{warehouse}</Text>
        <Text variant="caption" color={isAvailable ? 'textSecondary' : 'warning'}>
          {availability}
        </Text>
      </Column>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          align="right"
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          color={column === 'backOrdered' && Big(row[column]).gt(0) ? 'danger' : 'text'}
          style={styles.quantityCell}
        >
          {formatNumber(row[column])}
        </Text>
      ))}
    </Row>
  );
}

export function StockTable({ details: { item, saleItem, stock } }: { details: ItemDetails }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { erpRefreshedAt } = useCompany();
  const nameCellStyle = useNameCellStyle();
  const canViewStock = usePermission('view_stock');
  if (!canViewStock || (item.type !== 'regular' && stock.length === 0)) return null;
  const title = erpRefreshedAt
    ? t('items.stock.asOf', { time: formatDateTime(erpRefreshedAt) })
    : t('items.stock.title');
  return (
    <Section title={title}>
      {stock.length === 0 ? (
        <Banner tone="neutral" message={t('items.stock.empty')} />
      ) : (
        <RowCard>
          <Row wraps aria-hidden gap="xs" align="flex-end" style={styles.row}>
            <Text variant="caption" color="textSecondary" style={nameCellStyle}>
              {t('items.stock.warehouse')}
            </Text>
            {COLUMNS.map((column) => (
              <Text
                key={column}
                variant="caption"
                color="textSecondary"
                align="right"
                maxFontSizeMultiplier={1.3}
                style={styles.quantityCell}
              >
                {t(`items.stock.${column}`)}
              </Text>
            ))}
          </Row>
          {stock.map((row) => (
            <StockRow
              key={row.id}
              row={row}
              availableQty={saleItem.availableQuantities[row.warehouse] ?? '0'}
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  nameCell: { flex: 3, minWidth: 96 },
  nameLine: { width: '100%' },
  quantityCell: { flex: 2 },
});
