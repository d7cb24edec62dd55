import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { describeError } from '@/lib/describeError';

import { SubmitDialog } from '../SubmitDialog';
import { usePaymentResolution } from './usePaymentResolution';

const FIELDS = ['authorizationNumber', 'gatewayTransactionId'] as const;

export function ApprovalDialog({ paymentId, onClose }: { paymentId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = usePaymentResolution(paymentId);
  const reference = z.string().trim().min(1, t('admin.required'));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ authorizationNumber: reference, gatewayTransactionId: reference }),
    ),
    defaultValues: { authorizationNumber: '', gatewayTransactionId: '' },
  });

  function onSuccess() {
    toast.success(t('admin.payments.resolved'));
    onClose();
  }

  return (
    <SubmitDialog
      title={t('admin.payments.approved.title')}
      message={t('admin.payments.approved.message')}
      submitLabel={t('common.save')}
      isSubmitting={isPending}
      onSubmit={handleSubmit((references) =>
        mutate({ outcome: 'approved', ...references }, { onSuccess }),
      )}
      onClose={onClose}
    >
      {FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`admin.payments.${name}`)}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={50}
        />
      ))}
      {error && <Banner tone="danger" message={describeError(error)} />}
    </SubmitDialog>
  );
}
