import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { NoMatchesState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { InitialsTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { CardList } from '@/components/ui/RecordList';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { createSearchMatcher } from '@/domain/search';
import { useAccount, useUser } from '@/hooks/useAccount';
import type { ManagedUser } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';
import type { ScreenProps } from '@/navigation/types';

import { useUsers } from '../adminQueries';
import { AdminScreen } from '../AdminScreen';
import { ROLES } from './userForm';

function selectUsers(users: ManagedUser[], search: string): ManagedUser[] {
  const matchesSearch = createSearchMatcher(search);
  const matches = users.filter((user) => matchesSearch(`${user.name} ${user.userName}`));
  return ROLES.flatMap((role) => matches.filter((user) => user.role === role));
}

function UserRow({ user, onPress }: { user: ManagedUser; onPress: () => void }) {
  const { t } = useTranslation();
  const isSelf = useUser().id === user.id;
  const scope = t(`admin.users.scopeSummaries.${user.customerScope}`, {
    count: user.allowedCustomerIds?.length ?? 0,
    code: user.salespersonCode,
  });
  const disabledBadge = user.isDisabled && <Badge label={t('admin.users.disabled')} />;
  return (
    <ListRow
      title={user.name}
      subtitle={joinDetails(user.userName, scope)}
      leading={<InitialsTile name={user.name} tone={user.isDisabled ? 'neutral' : 'accent'} />}
      badge={isSelf ? <Badge label={t('admin.users.you')} tone="accent" /> : disabledBadge}
      hasChevron
      onPress={onPress}
    />
  );
}

export function UsersScreen({ navigation }: ScreenProps<'Users'>) {
  const { t } = useTranslation();
  const { serverUrl } = useAccount();
  const [search, setSearch] = useState('');
  const header = (
    <Header
      title={t('admin.users.title')}
      actions={
        <IconButton
          icon="add"
          label={t('admin.users.new')}
          onPress={() => navigation.navigate('NewUser')}
        />
      }
    >
      <SearchField placeholder={t('admin.users.search')} value={search} onChangeText={setSearch} />
    </Header>
  );
  return (
    <AdminScreen header={header} query={useUsers()}>
      {(users, refreshProps) => {
        const rows = selectUsers(users, search);
        if (rows.length === 0) return <NoMatchesState onClear={() => setSearch('')} />;
        return (
          <CardList
            {...refreshProps}
            rows={rows}
            getKey={(user) => user.id}
            getSectionTitle={(user) => t(`admin.users.roleSections.${user.role}`)}
            footer={
              <Text selectable variant="caption" color="textSecondary" align="center">
                {t('admin.users.serverAddress', { serverUrl })}
              </Text>
            }
            renderRow={(user) => (
              <UserRow
                user={user}
                onPress={() => navigation.navigate('EditUser', { userId: user.id })}
              />
            )}
          />
        );
      }}
    </AdminScreen>
  );
}
