import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STATE_TONES, StateBadge } from '@/components/StateBadge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TYPE_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { getDisplayedTotal } from '@/domain/totals';
import { listActions } from '@/domain/transactionStates';
import { useFormatters } from '@/hooks/useFormatters';
import type { TransactionSummary } from '@/lib/db/transactionList';
import { describeTransaction } from '@/lib/describeTransaction';
import { joinDetails } from '@/lib/formatters';

import { ActionButtons } from './ActionButtons';
import { describeProblem } from './describeProblem';

interface TransactionRowProps {
  record: TransactionSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function TransactionRow({ record, isSelected, onPress }: TransactionRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const { type, state, erpNumber } = record;

  const problem = describeProblem(record);
  // New prices are accepted on the detail screen, which lists them.
  const quickActions = listActions(record).filter(
    (action) => action === 'edit' || action === 'retry' || action === 'release',
  );
  return (
    <>
      <ListRow
        title={record.customerName}
        subtitle={
          state === 'synced'
            ? describeTransaction(type, erpNumber)
            : joinDetails(t(`common.types.${type}`), formatTime(record.savedAt))
        }
        leading={<IconTile icon={TYPE_ICONS[type]} tone={STATE_TONES[state]} />}
        value={formatMoney(getDisplayedTotal(record))}
        badge={<StateBadge state={state} errorCode={record.errorCode} />}
        isSelected={isSelected}
        onPress={onPress}
      />
      {problem && state !== 'draft' && !isSelected ? (
        <Column gap="sm" style={styles.problem}>
          <Text variant="caption" color="textSecondary">
            {problem}
          </Text>
          {state !== 'queued' && quickActions.length > 0 && (
            <ActionButtons key={record.localId} record={record} actions={quickActions} />
          )}
        </Column>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
