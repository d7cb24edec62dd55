import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { describeRecord, listSentResults } from '@/lib/describeSync';
import type { SyncReport } from '@/lib/sync/report';

import { listSteps, type Step, type StepState } from './steps';

const TILES: Record<StepState, { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'time-outline', tone: 'neutral' },
  running: { icon: 'sync-outline', tone: 'accent' },
  done: { icon: 'checkmark', tone: 'success' },
  stopped: { icon: 'pause-outline', tone: 'warning' },
};

export function SyncSteps({ report }: { report: SyncReport }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function describeStep({ name, state }: Step): string {
    if (name === 'sent' && state === 'running') return t('sync.sending');
    if (name === 'sent' && state === 'done') {
      return listSentResults(report).map(describeRecord).join(', ') || t('sync.nothingSent');
    }
    return t(`sync.stepStates.${state}`);
  }

  return (
    <View style={styles.rows}>
      {listSteps(report).map((step, index) => (
        <Fragment key={step.name}>
          {index > 0 && <Divider isInset />}
          <ListRow
            title={t(`sync.steps.${step.name}`)}
            subtitle={describeStep(step)}
            leading={<IconTile {...TILES[step.state]} />}
            value={step.count > 0 ? formatNumber(step.count) : undefined}
          />
        </Fragment>
      ))}
    </View>
  );
}

// The margins cancel the rows' own padding, which aligns them with the sheet's heading.
const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
