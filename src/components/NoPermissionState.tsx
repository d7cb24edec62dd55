import { useTranslation } from 'react-i18next';

import { EmptyState } from './ui/EmptyState';

export function NoPermissionState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('common.noPermission.title')}
      message={t('common.noPermission.message')}
    />
  );
}
