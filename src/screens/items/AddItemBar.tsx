import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { QUANTITY_LIMITS } from '@/domain/decimalInput';
import { calculateExtension } from '@/domain/decimals';
import type { DraftLine } from '@/domain/draft';
import { repriceLine } from '@/domain/draftLines';
import { findPriceTier } from '@/domain/pricing';
import { useFormatters } from '@/hooks/useFormatters';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import type { ItemDetails } from '@/lib/db/itemDetails';

interface AddItemBarProps {
  details: ItemDetails;
  /** The open draft's line for this item, which Add increases. */
  draftLine?: DraftLine;
  qty: string;
  /** `qty` plus the quantity of `draftLine`. */
  lineQty: string;
  onQtyChange: (qty: string) => void;
}

export function AddItemBar({
  details: { item, saleItem, customer },
  draftLine,
  qty,
  lineQty,
  onQtyChange,
}: AddItemBarProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { startTransaction } = useTransactionStarter();
  const [isAdding, setIsAdding] = useState(false);
  const isOverLimit = Big(lineQty).gt(QUANTITY_LIMITS.max);
  const canAdd = !saleItem.restriction && customer?.status !== 'inactive' && !isOverLimit;
  const { unitPrice } = draftLine
    ? repriceLine({ ...draftLine, qty: lineQty }, saleItem)
    : findPriceTier(saleItem.tiers, lineQty);
  const amount = formatMoney(calculateExtension(qty, unitPrice));

  async function addItem() {
    Keyboard.dismiss();
    setIsAdding(true);
    await startTransaction({ customerId: customer?.id, items: [{ itemCode: item.id, qty }] });
    setIsAdding(false);
  }

  return (
    <>
      {draftLine && (
        <Text aria-live="polite" variant="label" color="warning" align="center">
          {t(isOverLimit ? 'items.add.overLimit' : 'items.add.alreadyAdded', {
            qty: formatNumber(draftLine.qty),
            max: formatNumber(QUANTITY_LIMITS.max),
          })}
        </Text>
      )}
      <Row gap="md">
        <QuantityStepper
          name={item.description}
          value={qty}
          onChange={(nextQty) => nextQty !== '0' && onQtyChange(nextQty)}
        />
        <Button
          grows
          label={customer && canAdd ? t('items.add.withAmount', { amount }) : t('common.add')}
          isDisabled={!canAdd}
          isLoading={isAdding}
          onPress={addItem}
        />
      </Row>
    </>
  );
}
