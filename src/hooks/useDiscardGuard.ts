import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/confirmation';

/**
 * Asks before the back button or gesture leaves a form with unsaved input. Call the returned
 * function after saving and before navigating, to leave without the question.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
