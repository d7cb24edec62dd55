import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemSearchField } from '@/components/scanning/ItemSearchField';
import { ScanButton } from '@/components/scanning/ScanButton';
import type { ScanHandler } from '@/components/scanning/useCodeLookup';
import { Column, Row } from '@/components/ui/Stack';
import type { Draft } from '@/domain/draft';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { describeRestriction } from '@/lib/describeAvailability';
import { addItems } from '@/stores/editor/lineEdits';

import { DraftTotal } from '../DraftTotal';

export interface ItemSearchProps {
  draft: Draft;
  query: string;
  onQueryChange: (query: string) => void;
}

interface ItemEntryBarProps extends ItemSearchProps {
  isCompact?: boolean;
  children?: ReactNode;
}

/** Search, the attached scanner and the camera. Each scan adds one unit to the item's line. */
export function ItemEntryBar({
  draft,
  query,
  onQueryChange,
  isCompact,
  children,
}: ItemEntryBarProps) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { formatNumber } = useFormatters();

  const addScannedItem: ScanHandler = async (item) => {
    const result = await addItems(database, [{ itemCode: item.id, qty: '1' }], 'addQuantity');
    const [refusal] = result?.refusals ?? [];
    if (refusal)
      return {
        tone: 'danger',
        message: describeRestriction(refusal.restriction, refusal.description),
      };
    const [line] = result?.lines ?? [];
    if (!line) return;
    const params = { name: line.description, qty: formatNumber(line.qty) };
    return { tone: 'success', message: t('editor.items.scanned', params) };
  };

  return (
    <Row gap="sm">
      <Column grows>
        <ItemSearchField
          placeholder={t(isCompact ? 'editor.items.add' : 'editor.items.search')}
          value={query}
          onChangeText={onQueryChange}
          onItemScanned={addScannedItem}
        />
      </Column>
      <ScanButton
        mode="continuous"
        summary={<DraftTotal draft={draft} />}
        onItemScanned={addScannedItem}
      />
      {children}
    </Row>
  );
}
