import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetRows } from '@/components/ui/ActionSheet';
import { Divider } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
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
    <SheetRows>
      {listSteps(report).map((step, index) => (
        <Fragment key={step.name}>
          {index > 0 && <Divider isInset />}
          <ListRow
            title={t(`sync.steps.${step.name}`)}
            subtitle={describeStep(step)}
            leading={<IconTile {...TILES[step.state]} />}
            // A narrow row with a `value` drops its tile, which here shows the step's state.
            trailing={
              step.count > 0 && (
                <Text variant="rowTitle" isNumeric>
                  {formatNumber(step.count)}
                </Text>
              )
            }
          />
        </Fragment>
      ))}
    </SheetRows>
  );
}
