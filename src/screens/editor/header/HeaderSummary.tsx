import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Draft } from '@/domain/draft';
import { useUser } from '@/hooks/useAccount';
import { useCompany, useReferenceData } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useShipTo } from '@/hooks/useShipTo';
import { getReferenceName } from '@/lib/db/reference';
import { joinDetails } from '@/lib/formatters';

export function HeaderSummary({ draft, onPress }: { draft: Draft; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { warehouses, salespeople } = useReferenceData();
  const { requireWarehouse } = useCompany();
  const isPortalUser = useUser().role === 'portal';
  const { shipToCode, salespersonCode, po, discountPct } = draft;
  const { data: shipTo } = useShipTo(draft);
  const isIncomplete =
    (!salespersonCode && !isPortalUser) || (requireWarehouse && !draft.warehouse);
  const date = formatDate(draft.shipDate);
  const warehouse = getReferenceName(warehouses, draft.warehouse);
  const direction = draft.type === 'creditMemo' ? 'returns' : 'ships';

  return (
    <RowCard>
      <ListRow
        title={
          warehouse
            ? t(`editor.header.${direction}.withWarehouse`, { date, warehouse })
            : t(`editor.header.${direction}.dateOnly`, { date })
        }
        subtitle={joinDetails(
          shipTo?.name || shipToCode,
          po ? t('editor.header.poSummary', { po }) : t('editor.header.noPo'),
          discountPct !== '0' &&
            t('editor.priceDetails.discountPct', { percent: formatNumber(discountPct) }),
          getReferenceName(salespeople, salespersonCode),
        )}
        badge={isIncomplete && <Badge tone="warning" label={t('editor.header.incomplete')} />}
        hasChevron
        onPress={onPress}
      />
    </RowCard>
  );
}
