import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { CardList } from '@/components/ui/RecordList';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { type AuditEventRow, listAuditEvents } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';

import { AdminScreen } from '../AdminScreen';
import { useAdminPages } from '../useAdminData';
import { AUDIT_ACTIONS, type AuditCategory, CATEGORIES, listAuditActions } from './auditActions';
import { describeDetails } from './describeDetails';

function EventRow({ event }: { event: AuditEventRow }) {
  const { t } = useTranslation();
  const { formatTime, formatMoney } = useFormatters();
  const { icon, tone } = AUDIT_ACTIONS[event.action];
  const details = describeDetails(event.details, formatMoney);
  const actor = event.actorUserName && t('admin.audit.actor', { userName: event.actorUserName });
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column grows>
        <Text variant="rowTitle">
          {joinDetails(t(`admin.audit.actions.${event.action}`), event.subject)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(formatTime(event.createdAt), actor)}
        </Text>
        {details ? (
          <Text variant="caption" style={styles.details}>
            {details}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const [filter, setFilter] = useState<AuditCategory | 'all'>('all');
  const action = filter === 'all' ? [] : listAuditActions(filter);
  const query = useAdminPages(
    ['auditLog', filter],
    (client, beforeId) => listAuditEvents({ client, query: { action, beforeId } }),
    (page) => page.nextBeforeId,
  );
  const categoryOptions = CATEGORIES.map((value) => ({
    value,
    label: t(`admin.audit.categories.${value}`),
  }));
  const header = (
    <Header title={t('admin.audit.title')}>
      <FilterChips
        options={[{ value: 'all', label: t('common.all') }, ...categoryOptions]}
        value={filter}
        onChange={setFilter}
      />
    </Header>
  );
  return (
    <AdminScreen header={header} query={query}>
      {(pages, refreshProps) => {
        const rows = pages.flatMap((page) => page.events);
        return rows.length === 0 ? (
          <EmptyState
            icon="reader-outline"
            tone="neutral"
            title={t('admin.audit.empty.title')}
            message={t('admin.audit.empty.message')}
          />
        ) : (
          <CardList
            {...refreshProps}
            rows={rows}
            getKey={(event) => String(event.id)}
            getSectionTitle={(event) => formatFullDate(event.createdAt)}
            onEndReached={query.loadNextPage}
            renderRow={(event) => <EventRow event={event} />}
          />
        );
      }}
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { marginTop: spacing.xs },
});
