import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { CreditCheck } from '@/domain/credit';
import type { Draft } from '@/domain/draft';
import type { Totals } from '@/domain/totals';
import { useAccount } from '@/hooks/useAccount';
import { useLocale } from '@/hooks/useLocale';
import { runCreditCheck } from '@/lib/db/credit';
import { saveTransaction } from '@/lib/db/transactions';
import { playSuccessHaptic, playWarningHaptic } from '@/lib/device/haptics';
import { clearDraft } from '@/stores/draft';

type SaveMode = 'checked' | 'hold' | 'override';

/** Saves the draft to the queue, after the credit check. */
export function useCheckout(draft: Draft, totals: Totals, isEstimate: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const { language } = useLocale();
  const [failedCheck, setFailedCheck] = useState<CreditCheck | null>(null);
  // A second tap can arrive before the button is rendered as busy.
  const isSaving = useRef(false);

  async function saveDraft(mode: SaveMode) {
    const check = await runCreditCheck(database, draft, totals.total);
    if (mode === 'checked' && check && !check.isApproved) {
      playWarningHaptic();
      setFailedCheck(check);
      return;
    }
    const holdReason = check?.isOnCreditHold ? 'credit_hold' : 'credit_limit_exceeded';
    const isSaved = await saveTransaction(database, {
      draft,
      totals,
      isEstimate,
      language,
      state: mode === 'hold' ? 'hold' : 'queued',
      errorCode: mode === 'hold' ? holdReason : null,
      overrideCredit: mode === 'override',
    });
    if (isSaved) playSuccessHaptic();
    else toast.warning(t('checkout.alreadySent'));
    setFailedCheck(null);
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'TransactionDetail', params: { localId: draft.localId } }],
    });
    clearDraft();
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: saveDraft,
    onSettled: () => {
      isSaving.current = false;
    },
  });

  function submitDraft(mode: SaveMode) {
    if (isSaving.current) return;
    isSaving.current = true;
    mutate(mode);
  }

  return { submitDraft, isPending, error, failedCheck, dismissCheck: () => setFailedCheck(null) };
}
