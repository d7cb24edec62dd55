import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useCustomerList } from '@/hooks/useCustomerList';
import type { Customer } from '@/lib/db/customers';

import { CustomerRow } from './CustomerRow';
import { EmptyState, NoMatchesState } from './ui/EmptyState';
import { Header } from './ui/Header';
import { IconButton } from './ui/IconButton';
import { ModalLayer } from './ui/ModalLayer';
import { RecordList } from './ui/RecordList';
import { Screen } from './ui/Screen';
import { SearchField } from './ui/SearchField';
import { SideInsetView } from './ui/SideInsetView';

interface CustomerPickerProps {
  selectedId?: string;
  onSelect: (customer: Customer) => void;
  /** Called only when the user leaves without choosing. */
  onClose: () => void;
}

/**
 * A full-screen choice among the active customers, open while it is rendered. A search also lists
 * inactive customers, marked and disabled.
 */
export function CustomerPicker({ selectedId, onSelect, onClose }: CustomerPickerProps) {
  const { t } = useTranslation();
  const { hasSynced } = useCompany();
  const [searchText, setSearchText] = useState('');
  const query = useCustomerList({ filter: searchText ? 'all' : 'active', searchText });
  const header = (
    <Header
      title={t('customers.picker.title')}
      hasBackButton={false}
      actions={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    >
      <SearchField
        placeholder={t('customers.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </Header>
  );
  const emptyState = searchText ? (
    <NoMatchesState onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon="business-outline"
      title={t('customers.empty.active.title')}
      message={t(hasSynced ? 'customers.empty.active.message' : 'home.empty')}
      action={{ label: t('common.close'), onPress: onClose }}
    />
  );
  return (
    <ModalLayer onRequestClose={onClose}>
      <SideInsetView>
        <Screen header={header}>
          <RecordList
            query={query}
            getKey={(customer) => customer.id}
            emptyState={emptyState}
            renderRow={(customer) => (
              <CustomerRow
                customer={customer}
                isSelected={customer.id === selectedId}
                onPress={customer.status === 'active' ? () => onSelect(customer) : undefined}
              />
            )}
          />
        </Screen>
      </SideInsetView>
    </ModalLayer>
  );
}
