import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/stores/confirmation';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Stack';

/** Displays the request of `requestConfirmation`. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const { request, answerRequest } = useConfirmation();
  if (!request) return null;
  return (
    <Dialog title={request.title} message={request.message} onClose={() => answerRequest(false)}>
      <Column gap="sm">
        <Button
          variant={request.isDestructive ? 'danger' : 'primary'}
          label={request.confirmLabel}
          onPress={() => answerRequest(true)}
        />
        <Button
          variant="secondary"
          label={request.cancelLabel ?? t('common.cancel')}
          onPress={() => answerRequest(false)}
        />
      </Column>
    </Dialog>
  );
}
