import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { showErrorToast } from '@/components/ui/errorToast';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { CardList } from '@/components/ui/RecordList';
import { useFormatters } from '@/hooks/useFormatters';
import { type DeviceSession, revokeSession } from '@/lib/api/generated';
import type { ScreenProps } from '@/navigation/types';
import { requestConfirmation } from '@/stores/confirmation';

import { useDeviceSessions } from '../adminQueries';
import { AdminScreen } from '../AdminScreen';
import { useAdminMutation } from '../useAdminData';

function DeviceRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { mutateAsync } = useAdminMutation((client) =>
    revokeSession({ client, path: { session_id: session.id } }),
  );
  const device = session.deviceName || t('admin.devices.unnamed');
  const name = session.userDisplayName;

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('admin.devices.revokeTitle', { device }),
      message: t('admin.devices.revokeMessage', { name }),
      confirmLabel: t('admin.devices.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutateAsync().then(() => toast.success(t('admin.devices.revoked')), showErrorToast);
  }

  return (
    <ListRow
      title={device}
      subtitle={t('admin.devices.since', { time: formatDateTime(session.createdAt) })}
      leading={<IconTile icon="phone-portrait-outline" />}
      badge={session.isCurrent && <Badge label={t('admin.devices.current')} tone="success" />}
      trailing={
        !session.isCurrent && (
          <Button
            variant="text"
            label={t('admin.devices.revoke')}
            accessibilityLabel={t('admin.devices.revokeLabel', { device, name })}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}

export function DevicesScreen({ route }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const userId = route.params?.userId;
  return (
    <AdminScreen header={<Header title={t('admin.devices.title')} />} query={useDeviceSessions()}>
      {(sessions, refreshProps) => {
        const rows = sessions
          .filter((session) => !userId || session.userId === userId)
          .sort((first, second) => first.userDisplayName.localeCompare(second.userDisplayName));
        return rows.length === 0 ? (
          <EmptyState
            icon="phone-portrait-outline"
            tone="neutral"
            title={t('admin.devices.empty.title')}
            message={t('admin.devices.empty.message')}
          />
        ) : (
          <CardList
            {...refreshProps}
            rows={rows}
            getKey={(session) => session.id}
            getSectionTitle={(session) => session.userDisplayName}
            renderRow={(session) => <DeviceRow session={session} />}
          />
        );
      }}
    </AdminScreen>
  );
}
