import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Draft } from '@/domain/draft';
import { calculateAmountDue } from '@/domain/payments';
import { useCardCharges } from '@/hooks/useCardCharges';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { useDraft } from '@/stores/draft';

import { CardPaymentForm } from './CardPaymentForm';
import { OfflinePaymentForm } from './OfflinePaymentForm';

const METHODS = ['cash', 'check', 'card'] as const;

type PaymentProps = ScreenProps<'Payment'>['route']['params'] & { draft: Draft };

function Payment({ draft, totals, isEstimate }: PaymentProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const charges = useCardCharges(draft.localId);
  // A transaction takes one cash or check payment, and any number of card payments.
  const [hasOfflinePayment] = useState(draft.payment !== null);
  const [method, setMethod] = useState<(typeof METHODS)[number]>(
    hasOfflinePayment ? 'card' : 'cash',
  );
  if (!charges) return null;

  // Paying again by card repeats a pending attempt, so its amount is still due there.
  const countedCharges =
    method === 'card' ? charges.filter(({ status }) => status === 'approved') : charges;
  const amountDue = calculateAmountDue(totals.total, [draft.payment, ...countedCharges]);
  const header = (
    <Header
      title={t('checkout.payment.title')}
      subtitle={t('checkout.payment.due', { amount: formatMoney(amountDue) })}
    >
      {!hasOfflinePayment && (
        <SegmentedControl
          options={METHODS.map((value) => ({
            value,
            label: t(`checkout.payment.methods.${value}`),
          }))}
          value={method}
          onChange={setMethod}
        />
      )}
    </Header>
  );
  if (method === 'card')
    return (
      <CardPaymentForm
        header={header}
        amountDue={amountDue}
        draft={draft}
        totals={totals}
        isEstimate={isEstimate}
      />
    );
  return <OfflinePaymentForm header={header} amountDue={amountDue} method={method} />;
}

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  const draft = useDraft();
  return draft && <Payment draft={draft} {...route.params} />;
}
