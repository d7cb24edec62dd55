import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/ui/errorToast';
import { showUndoToast } from '@/components/ui/undoToast';
import type { DraftLine } from '@/domain/draft';
import { useAccount } from '@/hooks/useAccount';
import { changeLine, removeLine } from '@/stores/editor/lineEdits';

export function useLineActions() {
  const { t } = useTranslation();
  const { database } = useAccount();

  function removeWithUndo(line: DraftLine) {
    const restoreLine = removeLine(database, line);
    showUndoToast(t('editor.line.removed', { name: line.description }), () =>
      restoreLine().catch(showErrorToast),
    );
  }

  function changeQuantity(line: DraftLine, qty: string) {
    if (qty === '0') removeWithUndo(line);
    else changeLine(line.id, { qty });
  }

  return { removeWithUndo, changeQuantity };
}
