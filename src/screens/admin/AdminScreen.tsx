import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Screen, useContentStyle } from '@/components/ui/Screen';
import { describeError } from '@/lib/describeError';
import { useIsOnline } from '@/stores/connectivity';

import { type AdminGuardProps, useGuardedData } from './AdminGuard';
import type { AdminQuery } from './combineQueries';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

interface AdminScreenProps<Data> extends Omit<AdminGuardProps<Data>, 'children'> {
  renderFooter?: (data: Data) => ReactNode;
  children: (data: Data, refreshProps: RefreshProps) => ReactNode;
}

function StaleDataBanner({ query }: { query: AdminQuery<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const contentStyle = useContentStyle();
  if (isOnline && !query.error) return null;
  return (
    <View style={[contentStyle, styles.banner]}>
      {isOnline ? (
        <Banner
          tone="danger"
          message={describeError(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      ) : (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('admin.offline.banner')} />
      )}
    </View>
  );
}

/** A screen of server data, with pull to refresh. Data that failed to reload stays, with why. */
export function AdminScreen<Data>({
  header,
  query,
  renderFooter,
  children,
}: AdminScreenProps<Data>) {
  const guarded = useGuardedData(query);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  if (guarded.fallback !== null) return <Screen header={header}>{guarded.fallback}</Screen>;
  return (
    <Screen header={header} footer={renderFooter?.(guarded.data)}>
      <StaleDataBanner query={query} />
      {children(guarded.data, { refreshing: isRefreshing, onRefresh: refreshData })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: 0 },
});
