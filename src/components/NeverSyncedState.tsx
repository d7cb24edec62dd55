import { useTranslation } from 'react-i18next';

import { useSyncActions } from '@/hooks/useSyncActions';
import { useSyncStatus } from '@/stores/sync';

import { EmptyState } from './ui/EmptyState';

/** What a screen shows until the first Sync All has finished. */
export function NeverSyncedState({ title }: { title?: string }) {
  const { t } = useTranslation();
  const { syncAll } = useSyncActions();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={title ?? t('home.neverSynced')}
      message={isSyncing ? t('sync.firstSyncRunning') : t('home.empty')}
      action={{
        label: isSyncing ? t('sync.showProgress') : t('sync.all.title'),
        icon: 'sync-outline',
        onPress: syncAll,
      }}
    />
  );
}
