import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import type { DraftLine, TransactionType } from '@/domain/draft';
import { findRegularPrice, findShortStock, getRestriction } from '@/domain/draftLines';
import { findNextBreak } from '@/domain/pricing';
import { useFormatters } from '@/hooks/useFormatters';
import { describeShortStock } from '@/lib/describeAvailability';
import { describePriceSource } from '@/lib/describePrice';
import { useDraftStore } from '@/stores/draft';

export function LineBadges({ line, type }: { line: DraftLine; type: TransactionType }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatNumber, formatPrice } = formatters;
  const item = useDraftStore((state) => state.saleItems.get(line.itemCode));
  const restriction = getRestriction(item);
  const availableQty = findShortStock(line, item, type);
  const tier = item && !line.isPriceOverridden ? findRegularPrice(line, item).tier : null;
  const nextBreak = item && tier && type !== 'creditMemo' && findNextBreak(item.tiers, line.qty);

  return (
    <Row gap="xs" wraps>
      {restriction && <Badge tone="danger" label={t(`editor.restrictions.${restriction}`)} />}
      {line.isPriceOverridden && <Badge tone="warning" label={t('editor.line.overridden')} />}
      {tier?.rule && <Badge tone="accent" label={describePriceSource(tier)} />}
      {nextBreak && (
        <Badge
          tone="success"
          label={t('editor.line.nextBreak', {
            qty: formatNumber(nextBreak.missingQty),
            price: formatPrice(nextBreak.unitPrice),
          })}
        />
      )}
      {availableQty && (
        <Badge tone="warning" label={describeShortStock(availableQty, formatters)} />
      )}
      {line.dropShip && <Badge label={t('editor.line.dropShip')} />}
      {line.itemType !== 'regular' && <Badge label={t(`items.types.${line.itemType}`)} />}
    </Row>
  );
}
