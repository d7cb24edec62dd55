import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipRow } from '@/components/hotlists/MembershipRow';
import { NoDataState } from '@/components/NoDataState';
import { Button } from '@/components/ui/Button';
import { NoMatchesState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useAccount } from '@/hooks/useAccount';
import { useHotlistActions } from '@/hooks/useHotlists';
import { useLocalList, useLocalQuery } from '@/hooks/useLocalQuery';
import { searchHotlistCandidates } from '@/lib/db/hotlistMembers';
import { findHotlist } from '@/lib/db/hotlists';
import { joinDetails } from '@/lib/formatters';
import type { ScreenProps } from '@/navigation/types';

import { MissingHotlistState } from './HotlistDetail';
import { KIND_ICONS, MemberTile } from './MemberTile';

const KIND_TEXTS = {
  item: { search: 'items.search', empty: 'items.empty' },
  customer: { search: 'customers.search', empty: 'customers.empty.all' },
  contact: { search: 'contacts.search', empty: 'contacts.empty' },
} as const;

/** Searches the records of the list's kind. Each press is saved at once. */
export function HotlistMembersScreen({ navigation, route }: ScreenProps<'HotlistMembers'>) {
  const { hotlistId, kind } = route.params;
  const { t } = useTranslation();
  const { searchIndex } = useAccount();
  const { setMembership } = useHotlistActions();
  const [searchText, setSearchText] = useState('');
  const { data: hotlist } = useLocalQuery(['hotlist', hotlistId], (database) =>
    findHotlist(database, hotlistId),
  );
  const query = useLocalList(['hotlistCandidates', kind, searchText], (database, page) =>
    searchHotlistCandidates(database, searchIndex, { kind, searchText }, page),
  );
  const texts = KIND_TEXTS[kind];
  const memberIds = new Set(hotlist?.memberIds);
  // A press shows at once, before its commit has reloaded `hotlist`.
  const [pressedStates, setPressedStates] = useState<Record<string, boolean | undefined>>({});

  async function changeMembership(memberId: string, isMember: boolean) {
    setPressedStates((states) => ({ ...states, [memberId]: isMember }));
    if (await setMembership(hotlistId, memberId, isMember)) return;
    setPressedStates((states) => ({ ...states, [memberId]: undefined }));
  }

  const header = (
    <Header
      title={t(`hotlists.addMembers.${kind}`)}
      subtitle={joinDetails(
        hotlist?.name,
        t(`hotlists.memberCount.${kind}`, { count: memberIds.size }),
      )}
    >
      <SearchField placeholder={t(texts.search)} value={searchText} onChangeText={setSearchText} />
    </Header>
  );
  const emptyState = searchText ? (
    <NoMatchesState onClear={() => setSearchText('')} />
  ) : (
    <NoDataState
      icon={KIND_ICONS[kind]}
      title={t(`${texts.empty}.title`)}
      message={t(`${texts.empty}.message`)}
    />
  );
  return (
    <Screen
      header={header}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {hotlist === null ? (
        <MissingHotlistState />
      ) : (
        <RecordList
          query={query}
          getKey={({ id }) => id}
          emptyState={emptyState}
          renderRow={(member) => (
            <MembershipRow
              title={member.name}
              subtitle={member.details}
              leading={<MemberTile kind={kind} member={member} />}
              isMember={pressedStates[member.id] ?? memberIds.has(member.id)}
              onChange={(isMember) => changeMembership(member.id, isMember)}
            />
          )}
        />
      )}
    </Screen>
  );
}
