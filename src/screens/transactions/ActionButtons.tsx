import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreditSheet } from '@/components/CreditSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import type { TransactionAction } from '@/domain/transactionStates';
import type { TransactionSummary } from '@/lib/db/transactionList';

import { useTransactionActions } from './useTransactionActions';

interface ActionButtonsProps {
  record: TransactionSummary;
  actions: TransactionAction[];
  /** Arranges the buttons in two columns. */
  fillsWidth?: boolean;
  onDeleted?: () => void;
}

export function ActionButtons({ record, actions, fillsWidth, onDeleted }: ActionButtonsProps) {
  const { t } = useTranslation();
  const { runAction, failedCheck, dismissCheck } = useTransactionActions(record, onDeleted);
  return (
    <Row gap="sm" wraps>
      {actions.map((action) => (
        <View key={action} style={fillsWidth && styles.half}>
          <Button
            isCompact
            variant={action === 'delete' ? 'danger' : 'secondary'}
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

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
