import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import type { Tone } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { describeError, describeErrorCode } from '@/lib/describeError';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useIsOnline } from '@/stores/connectivity';

import { CardFields } from './CardFields';
import { useCardForm } from './useCardForm';
import { findChargeBlocker, type PayableDraft, useCardPayment } from './useCardPayment';

interface CardPaymentFormProps extends PayableDraft {
  header: ReactNode;
  amountDue: string;
}

/** The card's number and security code live only in this form's state. */
export function CardPaymentForm({ header, amountDue, ...payable }: CardPaymentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const submitCharge = useCardPayment(payable);
  const { localId, customerId } = payable.draft;
  const { data: blocker } = useLocalQuery(
    ['chargeBlocker', localId, customerId, payable.totals.total],
    (database) => findChargeBlocker(database, payable),
  );
  // A pull can approve this form's own attempt, whose amount must stay valid for the repeat.
  const [initialAmountDue] = useState(amountDue);
  const { control, handleSubmit, formState } = useCardForm(initialAmountDue);
  const [outcome, setOutcome] = useState<{ tone: Tone; message: string } | null>(null);

  const releaseGuard = useDiscardGuard(formState.isDirty && outcome === null);

  const submitForm = handleSubmit(async ({ amount, expiry, ...card }) => {
    setOutcome(null);
    try {
      const { status } = await submitCharge(amount, { ...card, ...expiry });
      if (status !== 'approved') {
        setOutcome({
          tone: status === 'pending' ? 'warning' : 'danger',
          message: t(`checkout.payment.results.${status}`),
        });
        return;
      }
      playSuccessHaptic();
      releaseGuard();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setOutcome({
        tone: 'danger',
        message: t('checkout.card.notCharged', { reason: describeError(error) }),
      });
    }
  });

  function describeBlocker() {
    if (!isOnline) return t('checkout.card.offline');
    return blocker && t('checkout.card.unavailable', { reason: describeErrorCode(blocker) });
  }

  const warning = describeBlocker();
  return (
    <Screen
      header={header}
      footer={
        <>
          {outcome && <Banner {...outcome} />}
          {!outcome && warning && <Banner tone="warning" message={warning} />}
          <Button
            icon="lock-closed-outline"
            label={t('checkout.card.pay')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <CardFields control={control} />
      </ScrollContent>
    </Screen>
  );
}
