import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { showErrorToast } from '@/components/ui/errorToast';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { CardList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { UnresolvedPaymentRow } from '@/lib/api/generated';
import { describeTransaction } from '@/lib/describeTransaction';
import { joinDetails } from '@/lib/formatters';
import { requestConfirmation } from '@/stores/confirmation';

import { useUnresolvedPayments } from '../adminQueries';
import { AdminScreen } from '../AdminScreen';
import { ExplainedRow } from '../ExplainedRow';
import { ApprovalDialog } from './ApprovalDialog';
import { usePaymentResolution } from './usePaymentResolution';

interface PaymentItemProps {
  payment: UnresolvedPaymentRow;
  onApprove: () => void;
}

function getReason({ status, isRecovered, isCorrectable, submissionState }: UnresolvedPaymentRow) {
  if (submissionState === 'synced') return 'bookedEarlier';
  if (status === 'pending') return isRecovered ? 'recovered' : 'pending';
  if (isCorrectable) return 'refused';
  return submissionState === null ? 'notSent' : 'notBooked';
}

function PaymentItem({ payment, onApprove }: PaymentItemProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { mutateAsync } = usePaymentResolution(payment.id);
  const isPending = payment.status === 'pending';
  const tone = isPending ? 'danger' : 'warning';
  const outcome = isPending ? 'notCharged' : 'voided';
  const amount = formatMoney(payment.amount);
  const { authorizationNumber, lastFourDigits } = payment;

  async function confirmOutcome() {
    const isConfirmed = await requestConfirmation({
      title: t(`admin.payments.${outcome}.title`),
      message: t(`admin.payments.${outcome}.message`, { amount }),
      confirmLabel: t(`admin.payments.${outcome}.label`),
      cancelLabel: t('admin.notNow'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutateAsync({ outcome }).then(
      () => toast.success(t('admin.payments.resolved')),
      showErrorToast,
    );
  }

  return (
    <ExplainedRow
      title={payment.customerName || payment.customerId}
      subtitle={payment.userName}
      leading={<IconTile icon="card-outline" tone={tone} />}
      value={amount}
      badge={
        <Badge label={t(`admin.payments.${isPending ? 'pending' : 'unbooked'}`)} tone={tone} />
      }
      explanation={t(`admin.payments.reasons.${getReason(payment)}`, { name: payment.userName })}
      diagnostic={joinDetails(
        !payment.isRecovered && formatDateTime(payment.createdAt),
        t('admin.payments.card', { lastFourDigits }),
        describeTransaction(payment.transactionType, payment.orderNumber),
        authorizationNumber && t('admin.payments.authorization', { authorizationNumber }),
      )}
    >
      <Row gap="sm" wraps>
        {(isPending || payment.isCorrectable) && (
          <Button
            isCompact
            variant="secondary"
            label={t(isPending ? 'admin.payments.approved.label' : 'admin.payments.correct')}
            onPress={onApprove}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t(`admin.payments.${outcome}.label`)}
          onPress={confirmOutcome}
        />
      </Row>
    </ExplainedRow>
  );
}

export function CardPaymentsScreen() {
  const { t } = useTranslation();
  const [approvedPaymentId, setApprovedPaymentId] = useState<string | null>(null);
  return (
    <>
      <AdminScreen
        header={<Header title={t('admin.payments.title')} />}
        query={useUnresolvedPayments()}
      >
        {(payments, refreshProps) =>
          payments.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('admin.payments.empty.title')}
              message={t('admin.payments.empty.message')}
            />
          ) : (
            <CardList
              {...refreshProps}
              rows={payments}
              getKey={(payment) => payment.id}
              renderRow={(payment) => (
                <PaymentItem payment={payment} onApprove={() => setApprovedPaymentId(payment.id)} />
              )}
            />
          )
        }
      </AdminScreen>
      {approvedPaymentId && (
        <ApprovalDialog paymentId={approvedPaymentId} onClose={() => setApprovedPaymentId(null)} />
      )}
    </>
  );
}
