import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NeverSyncedState } from '@/components/NeverSyncedState';
import { NoDataState } from '@/components/NoDataState';
import { NoPermissionState } from '@/components/NoPermissionState';
import { EmptyState, NoMatchesState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { InitialsTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { useAccount, usePermission } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useLocalList } from '@/hooks/useLocalQuery';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { useSyncActions } from '@/hooks/useSyncActions';
import { listContacts } from '@/lib/db/contacts';
import { joinDetails } from '@/lib/formatters';
import type { ScreenProps } from '@/navigation/types';

import { ContactDetail } from './ContactDetail';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation();
  const { searchIndex } = useAccount();
  const canView = usePermission('view_contacts');
  const { refreshProps } = useSyncActions();
  const [searchText, setSearchText] = useState('');
  const query = useLocalList(['contacts', searchText], (database, page) =>
    listContacts(database, searchIndex, searchText, page),
  );
  const { selectedId, selectRecord } = useSplitSelection((contactId) =>
    navigation.navigate('ContactDetail', { contactId }),
  );

  if (!canView) {
    return (
      <Screen header={<Header title={t('contacts.title')} />}>
        <NoPermissionState />
      </Screen>
    );
  }

  const list = (
    <Screen
      header={
        <Header title={t('contacts.title')}>
          <SearchField
            placeholder={t('contacts.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Header>
      }
    >
      <RecordList
        {...refreshProps}
        query={query}
        getKey={(contact) => contact.id}
        emptyState={<NoContactsState searchText={searchText} onClear={() => setSearchText('')} />}
        renderRow={({ id, name, title, customerName }) => (
          <ListRow
            title={name}
            subtitle={joinDetails(title, customerName)}
            leading={<InitialsTile name={name} />}
            isSelected={id === selectedId}
            onPress={() => selectRecord(id)}
          />
        )}
      />
    </Screen>
  );
  const detail = selectedId ? (
    <ContactDetail key={selectedId} contactId={selectedId} hasBackButton={false} />
  ) : (
    <EmptyState
      icon="people-outline"
      tone="neutral"
      title={t('contacts.choose.title')}
      message={t('contacts.choose.message')}
    />
  );
  return <SplitView list={list} detail={detail} />;
}

function NoContactsState({ searchText, onClear }: { searchText: string; onClear: () => void }) {
  const { t } = useTranslation();
  const { hasSynced } = useCompany();
  if (!hasSynced) return <NeverSyncedState />;
  if (searchText) return <NoMatchesState onClear={onClear} />;
  return (
    <NoDataState
      icon="people-outline"
      title={t('contacts.empty.title')}
      message={t('contacts.empty.message')}
    />
  );
}
