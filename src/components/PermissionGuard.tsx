import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Permission, usePermission } from '@/hooks/useAccount';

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

export function PermissionGuard({
  permission,
  children,
}: {
  permission: Permission;
  children: ReactNode;
}) {
  return usePermission(permission) ? children : <NoPermissionState />;
}
