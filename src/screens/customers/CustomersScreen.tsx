import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from '@/components/CustomerRow';
import { NeverSyncedState } from '@/components/NeverSyncedState';
import { NoDataState } from '@/components/NoDataState';
import { EmptyState, NoMatchesState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { PageHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { usePermission } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useCustomerList } from '@/hooks/useCustomerList';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { useSyncActions } from '@/hooks/useSyncActions';
import { CUSTOMER_FILTERS, type CustomerQuery } from '@/lib/db/customerList';

import { CustomerDetail } from './CustomerDetail';

interface SearchProps {
  search: CustomerQuery;
  onChange: (search: CustomerQuery) => void;
}

export function CustomersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshProps } = useSyncActions();
  const [search, setSearch] = useState<CustomerQuery>({ filter: 'active', searchText: '' });
  const query = useCustomerList(search);
  const { selectedId, selectRecord } = useSplitSelection((customerId) =>
    navigation.navigate('CustomerDetail', { customerId }),
  );

  const list = (
    <Screen header={<CustomersHeader search={search} onChange={setSearch} />}>
      <RecordList
        {...refreshProps}
        query={query}
        getKey={(customer) => customer.id}
        emptyState={<NoCustomersState search={search} onChange={setSearch} />}
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            isSelected={customer.id === selectedId || (customer.localId ?? '') === selectedId}
            onPress={() => selectRecord(customer.id)}
          />
        )}
      />
    </Screen>
  );
  const detail = selectedId ? (
    <CustomerDetail key={selectedId} customerId={selectedId} hasBackButton={false} />
  ) : (
    <EmptyState
      icon="business-outline"
      tone="neutral"
      title={t('customers.picker.title')}
      message={t('customers.chooseMessage')}
    />
  );
  return <SplitView list={list} detail={detail} />;
}

function CustomersHeader({ search, onChange }: SearchProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSynced } = useCompany();
  const canCreateCustomer = usePermission('create_customer');
  const canViewBalances = usePermission('view_balances');
  const filters = CUSTOMER_FILTERS.filter((filter) => filter !== 'pastDue' || canViewBalances);
  return (
    <PageHeader
      title={t('common.tabs.Customers')}
      actions={
        canCreateCustomer &&
        hasSynced && (
          <IconButton
            icon="add"
            label={t('customers.form.new')}
            onPress={() => navigation.navigate('CustomerForm')}
          />
        )
      }
    >
      <SearchField
        placeholder={t('customers.search')}
        value={search.searchText}
        onChangeText={(searchText) => onChange({ ...search, searchText })}
      />
      <FilterChips
        options={filters.map((value) => ({ value, label: t(`customers.filters.${value}`) }))}
        value={search.filter}
        onChange={(filter) => onChange({ ...search, filter })}
      />
    </PageHeader>
  );
}

function NoCustomersState({ search, onChange }: SearchProps) {
  const { t } = useTranslation();
  const { hasSynced } = useCompany();
  const { filter, searchText } = search;
  if (!hasSynced) return <NeverSyncedState />;
  if (filter === 'all') {
    return searchText ? (
      <NoMatchesState onClear={() => onChange({ filter, searchText: '' })} />
    ) : (
      <NoDataState
        icon="business-outline"
        title={t('customers.empty.all.title')}
        message={t('customers.empty.all.message')}
      />
    );
  }
  const cause = searchText ? 'filteredSearch' : filter;
  return (
    <EmptyState
      icon={searchText ? 'search-outline' : 'business-outline'}
      tone="neutral"
      title={t(`customers.empty.${cause}.title`)}
      message={t(`customers.empty.${cause}.message`)}
      action={{
        label: t(searchText ? 'customers.searchAll' : 'customers.showAll'),
        onPress: () => onChange({ filter: 'all', searchText }),
      }}
    />
  );
}
