import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/hooks/useCompany';
import { useSyncActions } from '@/hooks/useSyncActions';
import { describeError } from '@/lib/describeError';
import { describeCounts, listUnsentResults } from '@/lib/describeSync';
import type { SyncReport } from '@/lib/sync/report';
import { closeSyncSheet } from '@/stores/sync';

import { SyncSteps } from './SyncSteps';
import { UnsentRecords } from './UnsentRecords';

export function SyncOutcome({ report }: { report: SyncReport }) {
  const { t } = useTranslation();
  const { syncAll, syncTransactions } = useSyncActions();
  const { erpRefreshedAt } = useCompany();
  const { error, scope } = report;
  const unsentResults = listUnsentResults(report);
  const isMirrorEmpty = !error && scope === 'all' && erpRefreshedAt === null;
  return (
    <>
      <Column gap="xs" aria-live="polite">
        <Text role="heading" variant="heading">
          {error ? t('sync.failed') : t('sync.finished')}
        </Text>
        <Text color="textSecondary">{error ? t('sync.nothingLost') : describeCounts(report)}</Text>
      </Column>
      {error && (
        <Banner
          tone={error.code === 'offline' ? 'warning' : 'danger'}
          message={describeError(error)}
        />
      )}
      {isMirrorEmpty && <Banner tone="warning" message={t('sync.mirrorEmpty')} />}
      {unsentResults.length > 0 && <UnsentRecords results={unsentResults} />}
      <SyncSteps report={report} />
      {error ? (
        <Row gap="md">
          <Button grows variant="secondary" label={t('common.close')} onPress={closeSyncSheet} />
          <Button
            grows
            label={t('common.retry')}
            onPress={scope === 'all' ? syncAll : syncTransactions}
          />
        </Row>
      ) : (
        <Button label={t('common.done')} onPress={closeSyncSheet} />
      )}
    </>
  );
}
