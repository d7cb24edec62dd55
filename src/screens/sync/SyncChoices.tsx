import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOutbox } from '@/hooks/sync/useOutbox';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useSyncActions } from '@/hooks/useSyncActions';
import { joinDetails } from '@/lib/formatters';
import { useIsOnline } from '@/stores/connectivity';
import { useSyncStatus } from '@/stores/sync';

export function SyncChoices() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lastSyncAt } = useCompany();
  const { syncAll, syncTransactions } = useSyncActions();
  const { queuedCount } = useOutbox();
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const isOnline = useIsOnline();
  const backlog = joinDetails(
    queuedCount > 0 && t('sync.queuedCount', { count: queuedCount }),
    pendingCount > 0 && t('sync.pendingCount', { count: pendingCount }),
  );
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('sync.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {lastSyncAt
            ? t('sync.lastSync', { time: formatDateTime(lastSyncAt) })
            : t('home.neverSynced')}
        </Text>
      </Column>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('sync.offline')} />
      )}
      {backlog !== '' && <Banner icon="swap-vertical-outline" message={backlog} />}
      <RowCard>
        <ListRow
          title={t('sync.all.title')}
          subtitle={t('sync.all.description')}
          leading={<IconTile icon="sync-outline" />}
          hasChevron
          onPress={syncAll}
        />
        <ListRow
          title={t('sync.quick.title')}
          subtitle={t('sync.quick.description')}
          leading={<IconTile icon="flash-outline" tone="success" />}
          hasChevron
          onPress={syncTransactions}
        />
      </RowCard>
    </>
  );
}
