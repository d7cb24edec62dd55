import { useTranslation } from 'react-i18next';

import { ConfirmationButton } from '@/components/ConfirmationButton';
import { PriceChangeList } from '@/components/PriceChangeList';
import { ReadOnlyLineList } from '@/components/ReadOnlyLineList';
import { StateBadge } from '@/components/StateBadge';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getDisplayedTotal } from '@/domain/totals';
import { findRequiredAction, isCancelledByOffice, listActions } from '@/domain/transactionStates';
import { useFormatters } from '@/hooks/useFormatters';
import { useTransactionRecord } from '@/hooks/useTransactionRecord';
import type { TransactionRecord } from '@/lib/db/schema';
import { describeTransaction } from '@/lib/describeTransaction';
import type { ScreenProps } from '@/navigation/types';

import { ActionButtons } from './ActionButtons';
import { Timeline } from './Timeline';
import { TransactionSummaryCards } from './TransactionSummaryCards';
import { useFollowUpAction } from './useFollowUpAction';

interface TransactionDetailProps {
  localId: string;
  hasBackButton: boolean;
  onClose: () => void;
}

function TransactionContent({
  record,
  onDeleted,
}: {
  record: TransactionRecord;
  onDeleted: () => void;
}) {
  const { formatMoney } = useFormatters();
  const actions = listActions(record);
  return (
    <ReadOnlyLineList
      lines={record.lines}
      header={
        <Card>
          <Row gap="sm" justify="space-between" wraps>
            <Text variant="pageTitle" isNumeric>
              {formatMoney(getDisplayedTotal(record))}
            </Text>
            <StateBadge state={record.state} errorCode={record.errorCode} />
          </Row>
          <Divider />
          <Timeline record={record} />
          {actions.includes('acceptPrices') && (
            <PriceChangeList lines={record.lines} changes={record.priceChanges} />
          )}
          {actions.length > 0 && (
            <ActionButtons isProminent record={record} actions={actions} onDeleted={onDeleted} />
          )}
        </Card>
      }
      footer={<TransactionSummaryCards record={record} />}
    />
  );
}

export function TransactionDetail({ localId, hasBackButton, onClose }: TransactionDetailProps) {
  const { t } = useTranslation();
  const query = useTransactionRecord(localId);
  const record = query.data?.isCancelled ? null : query.data;
  const erpNumber = record?.state === 'synced' ? record.erpNumber : null;
  const followUp = useFollowUpAction(record);
  return (
    <Screen
      header={
        <Header
          title={
            record ? describeTransaction(record.type, erpNumber) : t('common.tabs.Transactions')
          }
          subtitle={record?.customerName}
          hasBackButton={hasBackButton}
          actions={
            record &&
            !isCancelledByOffice(record) && <ConfirmationButton record={{ ...record, erpNumber }} />
          }
        />
      }
      footer={
        (followUp || hasBackButton) && (
          <Row gap="md" align="stretch">
            {followUp && <Button grows variant="secondary" {...followUp} />}
            {hasBackButton && (
              <Button
                grows
                variant={record && findRequiredAction(record) ? 'secondary' : 'primary'}
                label={t('common.done')}
                onPress={onClose}
              />
            )}
          </Row>
        )
      }
    >
      <QueryView query={query}>
        {() =>
          record ? (
            <TransactionContent record={record} onDeleted={onClose} />
          ) : (
            <EmptyState
              icon="trash-outline"
              tone="neutral"
              title={t('transactions.deleted.title')}
              message={t('transactions.deleted.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function TransactionDetailScreen({ route, navigation }: ScreenProps<'TransactionDetail'>) {
  return (
    <TransactionDetail localId={route.params.localId} hasBackButton onClose={navigation.goBack} />
  );
}
