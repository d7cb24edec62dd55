import { useTranslation } from 'react-i18next';

import { NoDataState } from '@/components/NoDataState';
import { RecordList } from '@/components/ui/RecordList';
import type { Draft } from '@/domain/draft';

import { ItemQuantityRow } from './ItemQuantityRow';
import { useSaleItemSearch } from './useSaleItemSearch';

export function CatalogList({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  return (
    <RecordList
      query={useSaleItemSearch(draft, '')}
      getKey={(item) => item.id}
      renderRow={(item) => <ItemQuantityRow item={item} />}
      emptyState={
        <NoDataState
          icon="cube-outline"
          title={t('editor.sources.all.emptyTitle')}
          message={t('editor.sources.all.emptyMessage')}
        />
      }
    />
  );
}
