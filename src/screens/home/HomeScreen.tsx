import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { NeverSyncedState } from '@/components/NeverSyncedState';
import { ResumeDraftBanner } from '@/components/ResumeDraftBanner';
import { SessionExpiredBanner } from '@/components/SessionExpiredBanner';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { toCalendarDate } from '@/domain/dates';
import { useUser } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useNow } from '@/hooks/useNow';
import { useSyncActions } from '@/hooks/useSyncActions';
import { listDueCustomers } from '@/lib/db/reorderSuggestions';

import { AttentionCard } from './AttentionCard';
import { DueCustomers } from './DueCustomers';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';
import { ReorderHero } from './ReorderHero';
import { SalesHero } from './SalesHero';
import { useFirstName } from './useGreeting';

const DUE_CUSTOMER_LIMIT = 8;

function Dashboard({ now }: { now: Date }) {
  const { role, permissions } = useUser();
  const { refreshProps } = useSyncActions();
  const isTablet = useIsTablet();
  const today = toCalendarDate(now);
  const { data: dueCustomers } = useLocalQuery(['dueCustomers', today], (database) =>
    listDueCustomers(database, today, DUE_CUSTOMER_LIMIT),
  );
  const canReorder = permissions.includes('create_order') && permissions.includes('view_orders');
  const Panes = isTablet ? Row : Column;
  return (
    <ScrollContent isWide refreshControl={<RefreshControl {...refreshProps} />}>
      <Panes gap={isTablet ? 'xl' : 'md'} align={isTablet ? 'flex-start' : 'stretch'}>
        <Column gap="md" grows={isTablet}>
          {role === 'portal' ? (
            <ReorderHero now={now} hasDueItems={Boolean(dueCustomers?.length)} />
          ) : (
            <SalesHero now={now} />
          )}
          <SessionExpiredBanner />
          <ResumeDraftBanner />
          <AttentionCard />
          <HomeTiles />
        </Column>
        {canReorder && dueCustomers && (
          <Column grows={isTablet}>
            <DueCustomers customers={dueCustomers} today={today} />
          </Column>
        )}
      </Panes>
    </ScrollContent>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { hasSynced } = useCompany();
  const name = useFirstName();
  const now = useNow();
  return (
    <Screen header={<HomeHeader now={now} />}>
      {hasSynced ? (
        <Dashboard now={now} />
      ) : (
        <NeverSyncedState title={t('home.welcome', { name })} />
      )}
    </Screen>
  );
}
