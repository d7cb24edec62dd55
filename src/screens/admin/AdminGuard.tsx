import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPermissionState } from '@/components/NoPermissionState';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUser } from '@/hooks/useAccount';
import { toAppError } from '@/lib/api/errors';
import { useIsOnline } from '@/stores/connectivity';
import { openPasswordPrompt, useSession } from '@/stores/session';

import type { AdminQuery } from './combineQueries';

export interface AdminGuardProps<Data> {
  header: ReactNode;
  query: AdminQuery<Data>;
  children: (data: Data) => ReactNode;
}

function MissingDataState({ query }: { query: AdminQuery<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasToken = useSession((session) => session.token !== null);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('admin.offline.title')}
        message={t('admin.offline.message')}
      />
    );
  }
  if (!hasToken) {
    return (
      <EmptyState
        icon="key-outline"
        title={t('admin.sessionEnded')}
        message={t('errors.session_expired')}
        action={{ label: t('signIn.prompt.title'), onPress: openPasswordPrompt }}
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

/** Returns the loaded data, or else the state that a screen shows in its place. */
export function useGuardedData<Data>(
  query: AdminQuery<Data>,
): { data: Data; fallback: null } | { data: null; fallback: NonNullable<ReactNode> } {
  const isAdmin = useUser().role === 'admin';
  // The server learns of a demotion before the device's user record does.
  const isRefused = query.error !== null && toAppError(query.error).code === 'permission_denied';
  if (!isAdmin || isRefused) return { data: null, fallback: <NoPermissionState /> };
  if (query.data === undefined) return { data: null, fallback: <MissingDataState query={query} /> };
  return { data: query.data, fallback: null };
}

/** Shows `header` over the fallback state until `children`, a whole screen, has its data. */
export function AdminGuard<Data>({ header, query, children }: AdminGuardProps<Data>) {
  const guarded = useGuardedData(query);
  if (guarded.fallback === null) return children(guarded.data);
  return <Screen header={header}>{guarded.fallback}</Screen>;
}
