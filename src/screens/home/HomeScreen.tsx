import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/useAccount';

export function HomeScreen() {
  const { t } = useTranslation();
  const { name } = useUser();
  return (
    <Screen header={<PageHeader title={t('common.appName')} />}>
      <EmptyState
        icon="cloud-download-outline"
        title={t('home.welcome', { name })}
        message={t('home.empty')}
      />
    </Screen>
  );
}
