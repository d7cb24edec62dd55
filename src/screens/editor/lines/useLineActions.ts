import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { DraftLine } from '@/domain/draft';
import { useAccount } from '@/hooks/useAccount';
import { reportEditError } from '@/hooks/useEditorContext';
import { changeLine, removeLine } from '@/stores/editor/lineEdits';

const UNDO_DURATION_MS = 8000;

export function useLineActions() {
  const { t } = useTranslation();
  const { database } = useAccount();

  function removeWithUndo(line: DraftLine) {
    const restoreLine = removeLine(database, line);
    const toastId = toast(t('editor.line.removed', { name: line.description }), {
      duration: UNDO_DURATION_MS,
      action: {
        label: t('common.undo'),
        onClick() {
          toast.dismiss(toastId);
          restoreLine().catch(reportEditError);
        },
      },
    });
  }

  function changeQuantity(line: DraftLine, qty: string) {
    if (qty === '0') removeWithUndo(line);
    else changeLine(line.id, { qty });
  }

  return { removeWithUndo, changeQuantity };
}
