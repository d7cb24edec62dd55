import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { roundDecimal } from '@/domain/decimals';
import type { OfflinePayment } from '@/domain/draft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { updateDraft } from '@/stores/draft';

import { useAmountField } from './useAmountField';

const MAX_CHECK_NUMBER_LENGTH = 10;

interface OfflinePaymentFormProps {
  header: ReactNode;
  method: OfflinePayment['method'];
  amountDue: string;
}

export function OfflinePaymentForm({ header, method, amountDue }: OfflinePaymentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amountSchema, defaultAmount } = useAmountField(amountDue);
  const checkNumberSchema = z
    .string()
    .trim()
    .min(1, t('checkout.payment.checkNumberMissing'))
    .max(
      MAX_CHECK_NUMBER_LENGTH,
      t('checkout.payment.checkNumberTooLong', { max: MAX_CHECK_NUMBER_LENGTH }),
    );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        amount: amountSchema,
        checkNumber: method === 'check' ? checkNumberSchema : z.string(),
      }),
    ),
    defaultValues: { amount: defaultAmount, checkNumber: '' },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ amount, checkNumber }) => {
    updateDraft({
      payment: {
        method,
        amount: roundDecimal(amount),
        checkNumber: method === 'check' ? checkNumber : '',
      },
    });
    releaseGuard();
    navigation.goBack();
  });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('checkout.payment.add')}
          isLoading={formState.isSubmitSuccessful}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="amount"
            label={t('checkout.payment.amount')}
            inputMode="decimal"
            selectTextOnFocus
          />
          {method === 'check' && (
            <FormTextField
              control={control}
              name="checkNumber"
              label={t('checkout.payment.checkNumber')}
              inputMode="numeric"
            />
          )}
          <Text variant="caption" color="textSecondary">
            {t('checkout.payment.offlineHint')}
          </Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
