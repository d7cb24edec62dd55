import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { showErrorToast } from '@/components/ui/errorToast';
import type { Draft, TransactionType } from '@/domain/draft';
import { useEditorContext } from '@/hooks/useEditorContext';
import { listCardCharges } from '@/lib/db/cardPayments';
import { requestCustomer } from '@/stores/customerRequest';
import { updateDraft } from '@/stores/draft';
import { changeCustomer } from '@/stores/editor/headerEdits';

/** The two changes that any payment rules out. Each says so instead of applying. */
export function useLockedEdits(draft: Draft) {
  const { t } = useTranslation();
  const context = useEditorContext();

  async function runUnlessPaid(edit: () => unknown) {
    try {
      const cardCharges = await listCardCharges(context.database, draft.localId);
      if (draft.payment || cardCharges.length > 0) toast.warning(t('editor.lockedByPayment'));
      else await edit();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    changeType: (type: TransactionType) =>
      type === draft.type ? undefined : runUnlessPaid(() => updateDraft({ type })),
    chooseCustomer: () =>
      runUnlessPaid(async () => {
        const customerId = await requestCustomer(draft.customerId);
        if (customerId) await changeCustomer(context, customerId);
      }),
  };
}
