import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card, Divider } from '@/components/ui/Card';
import { AmountRow } from '@/components/ui/FactRow';
import { AMOUNT_LIMITS, QUANTITY_LIMITS } from '@/domain/decimalInput';
import { calculateExtension, roundDecimal } from '@/domain/decimals';
import type { DraftLine, TransactionType } from '@/domain/draft';
import { findRegularPrice } from '@/domain/draftLines';
import { findNextBreak } from '@/domain/pricing';
import type { SaleItem } from '@/domain/saleItem';
import { usePermission } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { describePriceReason } from '@/lib/describePrice';
import { changeLine } from '@/stores/editor/lineEdits';

import { DecimalField } from '../DecimalField';

interface PriceCardProps {
  line: DraftLine;
  item: SaleItem;
  type: TransactionType;
}

export function PriceCard({ line, item, type }: PriceCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatMoney, formatNumber, formatPrice } = formatters;
  const { priceDecimals } = useCompany();
  const canOverridePrice = usePermission('override_price');
  // A banner's action replaces the fields, which drops any text that is still being typed.
  const [fieldsKey, setFieldsKey] = useState(0);
  const { unitPrice: regularPrice, tier } = findRegularPrice(line, item);
  const priceReason = tier ? describePriceReason(tier, formatters) : t('editor.priceSources.erp');
  const nextBreak = !line.isPriceOverridden && tier && findNextBreak(item.tiers, line.qty);

  function changePrice(price: string) {
    const unitPrice = roundDecimal(price, priceDecimals);
    changeLine(line.id, { unitPrice, isPriceOverridden: !Big(price).eq(regularPrice) });
  }

  function applyAction(changes: Partial<DraftLine>) {
    changeLine(line.id, changes);
    setFieldsKey(fieldsKey + 1);
  }

  return (
    <Card key={fieldsKey}>
      <DecimalField
        label={t('editor.line.quantity')}
        value={line.qty}
        limits={{ ...QUANTITY_LIMITS, ignoresMinusSign: type === 'creditMemo' }}
        onChange={(qty) => changeLine(line.id, { qty })}
      />
      <DecimalField
        label={t('editor.line.unitPrice')}
        hint={line.isPriceOverridden ? undefined : priceReason}
        readOnly={!canOverridePrice}
        value={line.unitPrice}
        limits={{ ...AMOUNT_LIMITS, decimalPlaces: priceDecimals }}
        decimalPlaces={priceDecimals}
        onChange={changePrice}
      />
      {line.isPriceOverridden && (
        <Banner
          tone="warning"
          icon="pricetag-outline"
          message={t('editor.line.overriddenDetail', { price: formatPrice(regularPrice) })}
          action={{
            label: t('editor.line.reset'),
            onPress: () => applyAction({ isPriceOverridden: false }),
          }}
        />
      )}
      {nextBreak && type !== 'creditMemo' && (
        <Banner
          tone="success"
          icon="trending-down-outline"
          message={t('editor.line.nextBreak', {
            qty: formatNumber(nextBreak.missingQty),
            price: formatPrice(nextBreak.unitPrice),
          })}
          action={{
            label: t('editor.line.raiseTo', { qty: formatNumber(nextBreak.breakQty) }),
            onPress: () => applyAction({ qty: nextBreak.breakQty }),
          }}
        />
      )}
      <Divider />
      <AmountRow
        label={t('editor.line.amount')}
        value={formatMoney(calculateExtension(line.qty, line.unitPrice))}
      />
    </Card>
  );
}
