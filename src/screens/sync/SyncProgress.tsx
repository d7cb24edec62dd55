import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { SyncReport } from '@/lib/sync/report';
import { closeSyncSheet } from '@/stores/sync';

import { getProgressFraction } from './steps';
import { SyncSteps } from './SyncSteps';

export function SyncProgress({ report }: { report: SyncReport }) {
  const { t } = useTranslation();
  const fraction = getProgressFraction(report);
  return (
    <>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t('sync.running')}
        </Text>
        <Text variant="caption" color="textSecondary" isNumeric>
          {t('sync.percent', { percent: Math.round(fraction * 100) })}
        </Text>
      </Row>
      <ProgressBar label={t('sync.running')} fraction={fraction} />
      <SyncSteps report={report} />
      <Button variant="secondary" label={t('sync.keepWorking')} onPress={closeSyncSheet} />
    </>
  );
}
