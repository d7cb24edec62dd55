import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { spacing } from '@/constants/theme';
import { i18n } from '@/locales';

import { Button } from './Button';

const UNDO_DURATION_MS = 8000;

export function showUndoToast(message: string, onUndo: () => unknown): void {
  function undoAction() {
    toast.dismiss(toastId);
    onUndo();
  }

  const toastId = toast(message, {
    duration: UNDO_DURATION_MS,
    // The library's own button has no accessibility role.
    action: <Button isCompact label={i18n.t('common.undo')} onPress={undoAction} />,
    styles,
  });
}

/** The button is beside the message, so that the toast covers less of the list. */
const styles = StyleSheet.create({
  toast: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
  textContainer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
});
