import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Stack';

interface SubmitDialogProps {
  title: string;
  message: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog whose few fields are sent to the server. */
export function SubmitDialog({
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
  ...dialogProps
}: SubmitDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      {children}
      <Column gap="sm">
        <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
        <Button variant="secondary" label={t('common.cancel')} onPress={dialogProps.onClose} />
      </Column>
    </Dialog>
  );
}
