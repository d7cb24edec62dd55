import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Badge } from '@/components/ui/Badge';
import { NoMatchesState } from '@/components/ui/EmptyState';
import { showErrorToast } from '@/components/ui/errorToast';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import { findPriceTier } from '@/domain/pricing';
import type { SaleItem } from '@/domain/saleItem';
import { useAccount } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { reportRefusals } from '@/hooks/useEditorContext';
import { useFormatters } from '@/hooks/useFormatters';
import { describeRestriction } from '@/lib/describeAvailability';
import { describePriceUnit } from '@/lib/describeUnit';
import { joinDetails } from '@/lib/formatters';
import { requestConfirmation } from '@/stores/confirmation';
import { addItems } from '@/stores/editor/lineEdits';

import type { ItemSearchProps } from './ItemEntryBar';
import { useSaleItemSearch } from './useSaleItemSearch';

/** Tapping a result adds a line for it and ends the search. */
export function SearchResults({ draft, query, onQueryChange }: ItemSearchProps) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { warnDuplicateItems } = useCompany();
  const { formatNumber, formatPrice } = useFormatters();
  const results = useSaleItemSearch(draft, query);
  const findLine = (item: SaleItem) => draft.lines.find((line) => line.itemCode === item.id);

  async function confirmDuplicate(item: SaleItem): Promise<boolean> {
    const line = findLine(item);
    if (!line || !warnDuplicateItems) return true;
    return requestConfirmation({
      title: t('editor.duplicate.title'),
      message: t('editor.duplicate.message', {
        name: line.description,
        qty: formatNumber(line.qty),
      }),
      confirmLabel: t('editor.duplicate.confirm'),
    });
  }

  async function addLine(item: SaleItem) {
    if (item.restriction) {
      toast.warning(describeRestriction(item.restriction, item.description));
    } else if (await confirmDuplicate(item)) {
      onQueryChange('');
      reportRefusals(await addItems(database, [{ itemCode: item.id, qty: '1' }], 'addLine'));
    }
  }

  function renderBadge(item: SaleItem) {
    if (item.restriction) return <Badge label={t(`editor.restrictions.${item.restriction}`)} />;
    return findLine(item) && <Badge tone="success" label={t('editor.items.added')} />;
  }

  return (
    <RecordList
      query={results}
      getKey={(item) => item.id}
      emptyState={<NoMatchesState onClear={() => onQueryChange('')} />}
      renderRow={(item) => (
        <ListRow
          title={item.description || item.id}
          subtitle={joinDetails(item.id, item.unit && describePriceUnit(item.unit))}
          leading={
            item.restriction ? (
              <IconTile icon="ban-outline" tone="neutral" />
            ) : (
              <IconTile icon="add" />
            )
          }
          value={formatPrice(findPriceTier(item.tiers, '1').unitPrice)}
          badge={renderBadge(item)}
          onPress={() => addLine(item).catch(showErrorToast)}
        />
      )}
    />
  );
}
