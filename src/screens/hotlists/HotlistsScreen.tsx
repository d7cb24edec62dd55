import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NeverSyncedState } from '@/components/NeverSyncedState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { useCompany } from '@/hooks/useCompany';
import { useHotlists } from '@/hooks/useHotlists';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { useSyncActions } from '@/hooks/useSyncActions';
import type { ScreenProps } from '@/navigation/types';

import { HotlistDetail } from './HotlistDetail';
import { KIND_ICONS } from './MemberTile';
import { NewHotlistDialog } from './NewHotlistDialog';
import { useHotlistKinds } from './useHotlistKinds';

export function HotlistsScreen({ navigation }: ScreenProps<'Hotlists'>) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { hasSynced } = useCompany();
  const { refreshProps } = useSyncActions();
  const kinds = useHotlistKinds();
  const { data, error, refetch } = useHotlists();
  const { selectedId, selectRecord } = useSplitSelection((hotlistId) =>
    navigation.navigate('HotlistDetail', { hotlistId }),
  );
  const [isCreating, setIsCreating] = useState(false);
  const rows = data && kinds.flatMap((kind) => data.filter((hotlist) => hotlist.kind === kind));
  const shownList = rows?.find(({ id }) => id === selectedId) ?? rows?.[0];

  const createAction = {
    label: t('hotlists.newList'),
    icon: 'add' as const,
    onPress: () => setIsCreating(true),
  };
  const emptyState = (
    <EmptyState
      icon="star-outline"
      title={t('hotlists.empty.title')}
      message={t('hotlists.empty.message')}
      action={createAction}
    />
  );
  const list = (
    <Screen
      header={<Header title={t('hotlists.title')} />}
      footer={
        shownList && <Button {...createAction} variant={isTablet ? 'secondary' : 'primary'} />
      }
    >
      <RecordList
        {...refreshProps}
        query={{ rows, error, refetch }}
        getKey={({ id }) => id}
        getSectionTitle={({ kind }) => t(`hotlists.kinds.${kind}`)}
        emptyState={hasSynced ? emptyState : <NeverSyncedState />}
        renderRow={({ id, kind, name, memberIds }) => (
          <ListRow
            title={name}
            subtitle={t(`hotlists.memberCount.${kind}`, { count: memberIds.length })}
            leading={<IconTile icon={KIND_ICONS[kind]} />}
            hasChevron
            isSelected={isTablet && id === shownList?.id}
            onPress={() => selectRecord(id)}
          />
        )}
      />
    </Screen>
  );
  return (
    <>
      {shownList ? (
        <SplitView
          list={list}
          detail={
            <HotlistDetail key={shownList.id} hotlistId={shownList.id} hasBackButton={false} />
          }
        />
      ) : (
        list
      )}
      {isCreating && (
        <NewHotlistDialog
          hotlists={data ?? []}
          onCreated={selectRecord}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
