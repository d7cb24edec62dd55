import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import type { TransactionRecord } from '@/lib/db/schema';

import { type StepStatus, useTimelineSteps } from './useTimelineSteps';

const MARKER_SIZE = 28;

const STEP_APPEARANCES = {
  done: { icon: 'checkmark', tone: 'success' },
  active: { icon: 'sync-outline', tone: 'accent' },
  upcoming: { icon: 'time-outline', tone: 'neutral' },
  hold: { icon: 'pause', tone: 'warning' },
  superseded: { icon: 'alert', tone: 'warning' },
  failed: { icon: 'close', tone: 'danger' },
} satisfies Record<StepStatus, { icon: IconName; tone: Tone }>;

export function Timeline({ record }: { record: TransactionRecord }) {
  const styles = useStyles();
  const steps = useTimelineSteps(record);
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
