import { useTranslation } from 'react-i18next';

import { useSyncActions } from '@/hooks/useSyncActions';

import { EmptyState } from './ui/EmptyState';
import type { IconName } from './ui/Icon';

interface NoDataStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** What a list shows when the last sync brought it no rows. */
export function NoDataState(props: NoDataStateProps) {
  const { t } = useTranslation();
  const { syncAll } = useSyncActions();
  return (
    <EmptyState
      {...props}
      action={{ label: t('sync.all.title'), icon: 'sync-outline', onPress: syncAll }}
    />
  );
}
