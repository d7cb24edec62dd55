import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { HeaderBar } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsTablet } from '@/hooks/useIsTablet';
import { joinDetails } from '@/lib/formatters';
import { useIsOnline } from '@/stores/connectivity';
import { useSyncStatus } from '@/stores/sync';

export function HomeHeader({ now }: { now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, lastSyncAt, hasSynced } = useCompany();
  const { formatTimeAgo } = useFormatters();
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const isSyncing = useSyncStatus((status) => status.activeSyncCount > 0);

  function describeSync(): string {
    if (isSyncing) return t('home.syncing');
    if (!hasSynced || !lastSyncAt) return t('home.neverSynced');
    if (differenceInMinutes(now, lastSyncAt) < 1) return t('home.syncedNow');
    return t('home.synced', { timeAgo: formatTimeAgo(lastSyncAt) });
  }

  return (
    <HeaderBar>
      <Row gap="md">
        {!isTablet && <Logo />}
        <Column grows>
          <Text role="heading" variant="header" numberOfLines={1}>
            {name || t('common.appName')}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {joinDetails(!isOnline && t('home.offline'), describeSync())}
          </Text>
        </Column>
        <IconButton
          icon="settings-outline"
          label={t('home.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
    </HeaderBar>
  );
}
