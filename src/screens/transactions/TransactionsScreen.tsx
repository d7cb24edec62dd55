import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { PageHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { countDaysBetween, getToday, toCalendarDate } from '@/domain/dates';
import { useCanCreateTransaction } from '@/hooks/useCanCreateTransaction';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLocalList } from '@/hooks/useLocalQuery';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import { useUnsyncedCounts } from '@/hooks/useUnsyncedCounts';
import { listTransactions, type TransactionSummary } from '@/lib/db/transactionList';
import type { TabParamList } from '@/navigation/types';

import { NoTransactionsState } from './NoTransactionsState';
import { TransactionDetail } from './TransactionDetail';
import { TransactionRow } from './TransactionRow';

const FILTERS = ['all', 'waiting', 'hold', 'failed', 'draft'] as const;

export function TransactionsScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Transactions'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { hasSynced } = useCompany();
  const { formatDate } = useFormatters();
  const { refreshProps } = useSyncActions();
  const { startTransaction } = useTransactionStarter();
  const canCreate = useCanCreateTransaction();
  const filter = route.params?.filter ?? 'all';
  const [searchText, setSearchText] = useState('');
  const { selectedId, selectRecord, clearSelection } = useSplitSelection((localId) =>
    navigation.navigate('TransactionDetail', { localId }),
  );
  const counts = useUnsyncedCounts();
  const query = useLocalList(['transactions', filter, searchText], (database, page) =>
    listTransactions(database, { filter, searchText }, page),
  );
  const shownId = isTablet ? (selectedId ?? query.rows?.[0]?.localId) : null;

  const filterOptions = FILTERS.map((value) => {
    const recordCount = value === 'all' ? 0 : counts?.[value];
    return {
      value,
      label: [t(`transactions.filters.${value}`), recordCount].filter(Boolean).join(' '),
    };
  });

  function getSectionTitle({ state, savedAt }: TransactionSummary): string {
    if (state === 'failed' || state === 'hold') return t('transactions.sections.attention');
    if (state === 'draft') return t('transactions.filters.draft');
    const ageInDays = countDaysBetween(toCalendarDate(new Date(savedAt)), getToday());
    if (ageInDays === 0) return t('transactions.sections.today');
    return ageInDays === 1 ? t('transactions.sections.yesterday') : formatDate(savedAt);
  }

  const list = (
    <Screen
      header={
        <PageHeader
          title={t('common.tabs.Transactions')}
          actions={
            canCreate &&
            hasSynced && (
              <IconButton
                icon="add"
                label={t('common.newTransaction')}
                onPress={startTransaction}
              />
            )
          }
        >
          <SearchField
            placeholder={t('transactions.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <FilterChips
            options={filterOptions}
            value={filter}
            onChange={(value) => tabNavigation.setParams({ filter: value })}
          />
        </PageHeader>
      }
    >
      <RecordList
        {...refreshProps}
        query={query}
        emptyState={
          <NoTransactionsState
            filter={filter}
            searchText={searchText}
            onClearSearch={() => setSearchText('')}
            onShowAll={() => tabNavigation.setParams({ filter: 'all' })}
          />
        }
        getKey={(record) => record.localId}
        getSectionTitle={getSectionTitle}
        renderRow={(record) => (
          <TransactionRow
            record={record}
            isSelected={record.localId === shownId}
            onPress={() => selectRecord(record.localId)}
          />
        )}
      />
    </Screen>
  );
  const detail = shownId ? (
    <TransactionDetail
      key={shownId}
      localId={shownId}
      hasBackButton={false}
      onClose={clearSelection}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      tone="neutral"
      title={t('transactions.noSelection.title')}
      message={t('transactions.noSelection.message')}
    />
  );
  return <SplitView list={list} detail={detail} />;
}
