import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STATE_TONES, StateBadge } from '@/components/StateBadge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TYPE_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { getToday, toCalendarDate } from '@/domain/dates';
import { getDisplayedTotal } from '@/domain/totals';
import { listActions, type TransactionAction } from '@/domain/transactionStates';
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

const QUICK_ACTIONS: TransactionAction[] = ['edit', 'retry', 'release'];

export function TransactionRow({ record, isSelected, onPress }: TransactionRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatTime } = useFormatters();
  const { type, state, erpNumber, savedAt } = record;
  const isSavedToday = toCalendarDate(new Date(savedAt)) === getToday();

  const problem = describeProblem(record);

  function renderActions() {
    const actions = listActions(record);
    // New prices are accepted on the detail screen, which lists them.
    if (actions.includes('acceptPrices')) {
      return (
        <Row>
          <Button
            isCompact
            variant="secondary"
            label={t('transactions.showPrices')}
            onPress={onPress}
          />
        </Row>
      );
    }
    const quickActions = actions.filter((action) => QUICK_ACTIONS.includes(action));
    return (
      quickActions.length > 0 && (
        <ActionButtons key={record.localId} record={record} actions={quickActions} />
      )
    );
  }

  return (
    <>
      <ListRow
        title={record.customerName}
        subtitle={
          state === 'synced'
            ? describeTransaction(type, erpNumber)
            : joinDetails(
                t(`common.types.${type}`),
                isSavedToday ? formatTime(savedAt) : formatDate(savedAt),
              )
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
          {state !== 'queued' && renderActions()}
        </Column>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
