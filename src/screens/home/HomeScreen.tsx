import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NeverSyncedState } from '@/components/NeverSyncedState';
import { PageHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/useAccount';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useUser();
  return (
    <Screen
      header={
        <PageHeader
          title={t('common.appName')}
          actions={
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      <NeverSyncedState title={t('home.welcome', { name })} />
    </Screen>
  );
}
