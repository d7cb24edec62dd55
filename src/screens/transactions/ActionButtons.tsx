import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreditSheet } from '@/components/CreditSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { findRequiredAction, type TransactionAction } from '@/domain/transactionStates';
import type { TransactionSummary } from '@/lib/db/transactionList';

import { useTransactionActions } from './useTransactionActions';

interface ActionButtonsProps {
  record: TransactionSummary;
  actions: TransactionAction[];
  /** Fills the width, with the last two buttons in one row and the required action as primary. */
  isProminent?: boolean;
  onDeleted?: () => void;
}

export function ActionButtons({ record, actions, isProminent, onDeleted }: ActionButtonsProps) {
  const { t } = useTranslation();
  const { runAction, failedCheck, dismissCheck } = useTransactionActions(record, onDeleted);

  function getVariant(action: TransactionAction) {
    if (action === 'delete') return 'danger';
    return isProminent && action === findRequiredAction(record) ? 'primary' : 'secondary';
  }

  return (
    <Row gap="sm" wraps>
      {actions.map((action, index) => (
        <View
          key={action}
          style={isProminent && (index < actions.length - 2 ? styles.full : styles.half)}
        >
          <Button
            isCompact
            variant={getVariant(action)}
            label={t(`transactions.actions.${action}`)}
            onPress={() => runAction(action)}
          />
        </View>
      ))}
      {failedCheck && (
        <CreditSheet
          check={failedCheck}
          customerName={record.customerName}
          onCancel={dismissCheck}
          onOverride={() => runAction('override')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  full: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '45%' },
});
