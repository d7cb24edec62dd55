import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { showErrorToast } from '@/components/ui/errorToast';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { findPriceTier } from '@/domain/pricing';
import type { SaleItem } from '@/domain/saleItem';
import { useAccount } from '@/hooks/useAccount';
import { reportRefusals } from '@/hooks/useEditorContext';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatters';
import { useDraftStore } from '@/stores/draft';
import { addItems, removeLines } from '@/stores/editor/lineEdits';

import { useLineActions } from '../lines/useLineActions';
import { QuantityRow } from '../QuantityRow';

/** An item in a list to choose from. Its stepper is the quantity of the item's first line. */
export const ItemQuantityRow = memo(function ItemQuantityRow({
  item,
  subtitle,
}: {
  item: SaleItem;
  subtitle?: string;
}) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { formatPrice } = useFormatters();
  const { changeQuantity } = useLineActions();
  const line = useDraftStore(({ draft }) =>
    draft?.lines.find(({ itemCode }) => itemCode === item.id),
  );
  const isCreditMemo = useDraftStore(({ draft }) => draft?.type === 'creditMemo');
  const name = item.description || item.id;
  const unitPrice = line?.unitPrice ?? findPriceTier(item.tiers, '1').unitPrice;

  function setQuantity(qty: string) {
    if (line) return changeQuantity(line, qty);
    // The line of an earlier keystroke can still be in the edit queue.
    if (qty === '0') return removeLines(({ itemCode }) => itemCode === item.id);
    addItems(database, [{ itemCode: item.id, qty }], 'setQuantity').then(
      reportRefusals,
      showErrorToast,
    );
  }

  return (
    <QuantityRow
      title={name}
      subtitle={subtitle ?? joinDetails(item.id, formatPrice(unitPrice))}
      trailing={
        item.restriction && !line ? (
          <Badge label={t(`editor.restrictions.${item.restriction}`)} />
        ) : (
          <QuantityStepper
            key={item.id}
            name={name}
            value={line?.qty ?? '0'}
            isHighlighted={Boolean(line)}
            ignoresMinusSign={isCreditMemo}
            onChange={setQuantity}
          />
        )
      }
    />
  );
});
