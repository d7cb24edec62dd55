import { toast } from 'sonner-native';

import { i18n } from '@/locales';

const UNDO_DURATION_MS = 8000;

export function showUndoToast(message: string, onUndo: () => unknown): void {
  const toastId = toast(message, {
    duration: UNDO_DURATION_MS,
    action: {
      label: i18n.t('common.undo'),
      onClick() {
        toast.dismiss(toastId);
        onUndo();
      },
    },
  });
}
