import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { CardList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import type { Hotlist } from '@/domain/hotlists';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listHotlistMembers, type HotlistMember } from '@/lib/db/hotlistMembers';
import { findHotlist } from '@/lib/db/hotlists';
import type { ScreenProps } from '@/navigation/types';

import { HotlistMemberRow } from './HotlistMemberRow';
import { HotlistMenu } from './HotlistMenu';
import { KIND_ICONS } from './MemberTile';

export function MissingHotlistState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="star-outline"
      tone="neutral"
      title={t('hotlists.missing.title')}
      message={t('hotlists.missing.message')}
    />
  );
}

function MemberList({ hotlist, members }: { hotlist: Hotlist; members: HotlistMember[] }) {
  const { t } = useTranslation();
  if (members.length === 0) {
    return (
      <EmptyState
        icon={KIND_ICONS[hotlist.kind]}
        title={t('hotlists.noMembers.title')}
        message={t(`hotlists.noMembers.${hotlist.kind}`)}
      />
    );
  }
  return (
    <CardList
      rows={members}
      getKey={({ id }) => id}
      renderRow={(member) => <HotlistMemberRow hotlist={hotlist} member={member} />}
    />
  );
}

export function HotlistDetail({
  hotlistId,
  hasBackButton = true,
}: {
  hotlistId: string;
  hasBackButton?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLocalQuery(['hotlistMembers', hotlistId], async (database) => {
    const hotlist = await findHotlist(database, hotlistId);
    return hotlist && { hotlist, members: await listHotlistMembers(database, hotlist) };
  });
  const hotlist = query.data?.hotlist;
  const header = (
    <Header
      title={hotlist?.name ?? t('hotlists.title')}
      subtitle={
        hotlist && t(`hotlists.memberCount.${hotlist.kind}`, { count: hotlist.memberIds.length })
      }
      hasBackButton={hasBackButton}
      actions={
        hotlist && (
          <HotlistMenu
            hotlist={hotlist}
            onDeleted={hasBackButton ? navigation.goBack : undefined}
          />
        )
      }
    />
  );
  const footer = hotlist && (
    <Button
      icon="add"
      label={t(`hotlists.addMembers.${hotlist.kind}`)}
      onPress={() => navigation.navigate('HotlistMembers', { hotlistId, kind: hotlist.kind })}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {(data) => (data ? <MemberList {...data} /> : <MissingHotlistState />)}
      </QueryView>
    </Screen>
  );
}

export function HotlistDetailScreen({ route }: ScreenProps<'HotlistDetail'>) {
  return <HotlistDetail hotlistId={route.params.hotlistId} />;
}
