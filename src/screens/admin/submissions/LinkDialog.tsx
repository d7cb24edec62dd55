import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { TextField } from '@/components/ui/TextField';
import type { AdminSubmission } from '@/lib/api/generated';
import { describeError } from '@/lib/describeError';

import { SubmitDialog } from '../SubmitDialog';
import { useResolutionMutation } from './useResolveSubmission';

interface LinkDialogProps {
  submission: AdminSubmission;
  onClose: () => void;
}

export function LinkDialog({ submission, onClose }: LinkDialogProps) {
  const { t } = useTranslation();
  const [erpNumber, setErpNumber] = useState(submission.reservedNumber ?? '');
  const { mutate, isPending, error } = useResolutionMutation();

  function submitNumber() {
    mutate(
      { submission, action: 'link', erpNumber },
      {
        onSuccess({ data }) {
          toast.success(t('admin.submissions.link.done', { number: data.erpNumber }));
          onClose();
        },
      },
    );
  }

  return (
    <SubmitDialog
      title={t('admin.submissions.link.title')}
      message={t('admin.submissions.link.message')}
      submitLabel={t('admin.submissions.actions.link')}
      isSubmitting={isPending}
      onSubmit={submitNumber}
      onClose={onClose}
    >
      <TextField
        label={t('admin.fields.erpNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={30}
        value={erpNumber}
        error={error && describeError(error)}
        onChangeText={setErpNumber}
        onSubmitEditing={submitNumber}
      />
    </SubmitDialog>
  );
}
