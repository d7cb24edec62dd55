import { useTranslation } from 'react-i18next';

import {
  DOCUMENT_FILTERS,
  type DocumentGroup,
  type DocumentSearch,
} from '@/lib/db/documentFilters';

import { FilterChips } from '../ui/FilterChips';
import { SearchField } from '../ui/SearchField';

export interface DocumentSearchProps {
  group: DocumentGroup;
  /** Limits the documents to one customer. */
  customerId?: string;
  search: DocumentSearch;
  onSearchChange: (search: DocumentSearch) => void;
}

export function buildInitialSearch(group: DocumentGroup): DocumentSearch {
  return { filter: DOCUMENT_FILTERS[group][0], searchText: '' };
}

export function DocumentSearchBar({
  group,
  customerId,
  search,
  onSearchChange,
}: DocumentSearchProps) {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        placeholder={t(customerId ? 'documents.searchOneCustomer' : 'documents.search')}
        value={search.searchText}
        onChangeText={(searchText) => onSearchChange({ ...search, searchText })}
      />
      <FilterChips
        options={DOCUMENT_FILTERS[group].map((value) => ({
          value,
          label: t(`documents.filters.${value}`),
        }))}
        value={search.filter}
        onChange={(filter) => onSearchChange({ ...search, filter })}
      />
    </>
  );
}
