import { useTranslation } from 'react-i18next';

import { NeverSyncedState } from '@/components/NeverSyncedState';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/useAccount';

export function HomeScreen() {
  const { t } = useTranslation();
  const { name } = useUser();
  return (
    <Screen header={<PageHeader title={t('common.appName')} />}>
      <NeverSyncedState title={t('home.welcome', { name })} />
    </Screen>
  );
}
