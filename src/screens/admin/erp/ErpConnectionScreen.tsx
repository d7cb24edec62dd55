import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/errorToast';
import { FactRow } from '@/components/ui/FactRow';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import {
  type ErpConnectionFields,
  type MirrorReport,
  requestErpRefresh,
} from '@/lib/api/generated';
import { describeErrorCode } from '@/lib/describeError';
import type { ScreenProps } from '@/navigation/types';

import { useErpReport } from '../adminQueries';
import { AdminScreen } from '../AdminScreen';
import { ExplainedRow } from '../ExplainedRow';
import { useAdminMutation } from '../useAdminData';
import { MirrorCard } from './MirrorCard';
import { WarningRow } from './WarningRow';

function RefreshButton({ isScanPending }: { isScanPending: boolean }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useAdminMutation((client) => requestErpRefresh({ client }));
  return (
    <Button
      icon="refresh"
      label={t(isScanPending ? 'admin.erp.refreshing' : 'admin.erp.refreshNow')}
      isLoading={isPending || isScanPending}
      onPress={() => mutate(undefined, { onError: showErrorToast })}
    />
  );
}

function ProblemsSection({ mirror }: { mirror: MirrorReport }) {
  const { t } = useTranslation();
  if (!mirror.errorCode && mirror.warnings.length === 0) return null;
  return (
    <Section title={t('admin.needsAttention')}>
      <RowCard>
        {mirror.errorCode && (
          <ExplainedRow
            title={t('admin.erp.lastError')}
            subtitle={describeErrorCode(mirror.errorCode)}
            leading={<IconTile icon="alert-circle-outline" tone="danger" />}
            diagnostic={mirror.errorText}
          />
        )}
        {mirror.warnings.map((warning) => (
          <WarningRow key={`${warning.table} ${warning.key}`} warning={warning} />
        ))}
      </RowCard>
    </Section>
  );
}

function Facts({ connection, mirror }: { connection: ErpConnectionFields; mirror: MirrorReport }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const formatInstant = (instant: string | null) =>
    instant ? formatDateTime(instant) : t('admin.erp.never');
  return (
    <>
      <RowCard>
        <FactRow label={t('admin.erp.lastRefresh')} value={formatInstant(mirror.lastRefreshAt)} />
        <FactRow label={t('admin.erp.lastFullScan')} value={formatInstant(mirror.lastFullScanAt)} />
      </RowCard>
      <Section title={t('admin.erp.connection')}>
        <RowCard>
          <FactRow label={t('admin.fields.companyCode')} value={connection.companyCode} />
          <FactRow label={t('admin.fields.userName')} value={connection.userName} />
          <FactRow
            label={t('admin.fields.tableReader')}
            value={t(`admin.erp.readers.${connection.tableReader}`)}
          />
          <ListRow title={t('admin.fields.webServicesUrl')} subtitle={connection.webServicesUrl} />
          <ListRow
            title={t('admin.fields.sdataUrl')}
            subtitle={connection.sdataUrl || t('common.none')}
          />
        </RowCard>
      </Section>
    </>
  );
}

export function ErpConnectionScreen({ navigation }: ScreenProps<'ErpConnection'>) {
  const { t } = useTranslation();
  return (
    <AdminScreen
      header={<Header title={t('admin.erp.title')} />}
      query={useErpReport()}
      renderFooter={({ connection }) => (
        <Button
          variant={connection ? 'secondary' : 'primary'}
          label={t(connection ? 'admin.erp.edit' : 'admin.erp.connect')}
          onPress={() => navigation.navigate('ErpConnectionForm')}
        />
      )}
    >
      {({ connection, mirror }, refreshProps) => (
        <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
          <MirrorCard mirror={mirror}>
            {connection && <RefreshButton isScanPending={mirror.isScanPending} />}
          </MirrorCard>
          <ProblemsSection mirror={mirror} />
          {connection && <Facts connection={connection} mirror={mirror} />}
        </ScrollContent>
      )}
    </AdminScreen>
  );
}
