import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useLocalList, useLocalQuery } from '@/hooks/useLocalQuery';
import { useSyncActions } from '@/hooks/useSyncActions';
import { listDocuments, summarizeDocuments } from '@/lib/db/documents';

import { NeverSyncedState } from '../NeverSyncedState';
import { NoDataState } from '../NoDataState';
import { EmptyState, NoMatchesState } from '../ui/EmptyState';
import { RecordList } from '../ui/RecordList';
import { DocumentListItem } from './DocumentListItem';
import { buildInitialSearch, type DocumentSearchProps } from './DocumentSearchBar';
import { DocumentTotals } from './DocumentTotals';

interface DocumentListProps extends DocumentSearchProps {
  selectedId?: string | null;
  onSelect: (documentId: string) => void;
}

export function DocumentList({ selectedId, onSelect, ...searchProps }: DocumentListProps) {
  const { searchIndex } = useAccount();
  const { refreshProps } = useSyncActions();
  const { customerId, search } = searchProps;
  const query = { ...search, customerId, today: getToday() };
  const documents = useLocalList(['documents', query], (database, page) =>
    listDocuments(database, searchIndex, query, page),
  );
  const { data: totals } = useLocalQuery(
    ['documentSummary', query],
    async (database) => ({
      filter: query.filter,
      summary: await summarizeDocuments(database, searchIndex, query),
    }),
    { placeholderData: keepPreviousData },
  );
  return (
    <RecordList
      {...refreshProps}
      query={documents}
      getKey={(document) => document.id}
      header={totals?.summary.documentCount ? <DocumentTotals {...totals} /> : null}
      emptyState={<NoDocumentsState {...searchProps} />}
      renderRow={(document) => (
        <DocumentListItem
          document={document}
          isCustomerShown={document.customerId !== customerId}
          isSelected={document.id === selectedId}
          onPress={() => onSelect(document.id)}
        />
      )}
    />
  );
}

function NoDocumentsState({ group, customerId, search, onSearchChange }: DocumentSearchProps) {
  const { t } = useTranslation();
  const { hasSynced } = useCompany();
  const initialSearch = buildInitialSearch(group);
  if (!hasSynced) return <NeverSyncedState />;
  if (search.searchText) {
    return <NoMatchesState onClear={() => onSearchChange({ ...search, searchText: '' })} />;
  }
  const content = {
    icon: group === 'orders' ? 'cart-outline' : 'document-text-outline',
    title: t(`documents.empty.${search.filter}`),
    message: t(`documents.${group}.emptyMessage`),
  } as const;
  if (search.filter === initialSearch.filter) {
    // A customer's screen has its own main action, New Transaction.
    return customerId ? <EmptyState {...content} /> : <NoDataState {...content} />;
  }
  return (
    <EmptyState
      {...content}
      action={{
        label: t(`documents.${group}.showOpen`),
        onPress: () => onSearchChange(initialSearch),
      }}
    />
  );
}
