import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';
import type { TransactionRecord } from '@/lib/db/schema';
import { useIsOnline } from '@/stores/connectivity';
import { useSettings } from '@/stores/settings';

import { describeProblem } from './describeProblem';

interface Step {
  title: string;
  detail?: string | null;
  status: keyof typeof STEP_APPEARANCES;
}

const MARKER_SIZE = 28;

const STEP_APPEARANCES = {
  done: { icon: 'checkmark', tone: 'success' },
  active: { icon: 'sync-outline', tone: 'accent' },
  upcoming: { icon: 'time-outline', tone: 'neutral' },
  hold: { icon: 'pause', tone: 'warning' },
  superseded: { icon: 'alert', tone: 'warning' },
  failed: { icon: 'close', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function useSteps(record: TransactionRecord): Step[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const sendAutomatically = useSettings((settings) => settings.sendAutomatically);
  const { state, sentAt, syncedAt } = record;
  const problem = describeProblem(record);
  const hasServerAnswer = record.resultRevision > 0 && record.sentVersion === record.version;

  function buildSendStep(): Step {
    if (state === 'syncing') return { title: t('transactions.timeline.sending'), status: 'active' };
    if (state === 'draft')
      return {
        title: t('transactions.timeline.notSent'),
        detail: t('transactions.timeline.finishDraft'),
        status: 'upcoming',
      };
    if (hasServerAnswer || state === 'synced' || state === 'failed') {
      return {
        title: t('transactions.timeline.sent'),
        detail: sentAt && formatDateTime(sentAt),
        status: 'done',
      };
    }
    if (state === 'hold')
      return { title: t('transactions.timeline.heldOnDevice'), detail: problem, status: 'hold' };
    const hint = sendAutomatically && !isOnline ? 'sendsWhenOnline' : 'sendsOnSync';
    return {
      title: t('transactions.timeline.waiting'),
      detail: problem ?? t(`transactions.timeline.${hint}`),
      status: 'active',
    };
  }

  function buildBookingStep(): Step {
    if (state === 'synced') {
      return {
        title: t('transactions.timeline.booked', { number: record.erpNumber }),
        detail: problem ?? (syncedAt && formatDateTime(syncedAt)),
        status: problem ? 'superseded' : 'done',
      };
    }
    if (state === 'failed')
      return { title: t('transactions.timeline.rejected'), detail: problem, status: 'failed' };
    if (!hasServerAnswer || state === 'draft')
      return { title: t('transactions.timeline.booking'), status: 'upcoming' };
    if (state === 'hold')
      return { title: t('transactions.timeline.heldByOffice'), detail: problem, status: 'hold' };
    return { title: t('transactions.timeline.waitingForErp'), detail: problem, status: 'active' };
  }

  return [
    {
      title: t('transactions.timeline.saved'),
      detail: formatDateTime(record.savedAt),
      status: 'done',
    },
    buildSendStep(),
    buildBookingStep(),
  ];
}

export function Timeline({ record }: { record: TransactionRecord }) {
  const styles = useStyles();
  const steps = useSteps(record);
  return (
    <View>
      {steps.map(({ title, detail, status }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} accessible gap="md" align="stretch">
            <Column align="center">
              <IconTile {...STEP_APPEARANCES[status]} size={MARKER_SIZE} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column grows style={[styles.text, !isLast && styles.spaced]}>
              <Text variant="rowTitle" color={status === 'upcoming' ? 'textSecondary' : 'text'}>
                {title}
              </Text>
              {detail ? (
                <Text variant="caption" color={status === 'failed' ? 'danger' : 'textSecondary'}>
                  {detail}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  connector: {
    flex: 1,
    width: 2,
    minHeight: spacing.sm,
    marginVertical: 2,
    backgroundColor: colors.divider,
  },
  text: { paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.md },
}));
