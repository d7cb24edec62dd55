import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { showErrorToast } from '@/components/ui/errorToast';
import type { CreditCheck } from '@/domain/credit';
import type { TransactionAction } from '@/domain/transactionStates';
import { useAccount } from '@/hooks/useAccount';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import { loadChargedAmount } from '@/lib/db/cardPayments';
import { runCreditCheck } from '@/lib/db/credit';
import { acceptPriceChanges } from '@/lib/db/priceAcceptance';
import type { TransactionSummary } from '@/lib/db/transactionList';
import { deleteTransaction, requeueTransaction } from '@/lib/db/transactions';
import { playWarningHaptic } from '@/lib/device/haptics';
import { requestConfirmation } from '@/stores/confirmation';
import { clearDraft, getDraft } from '@/stores/draft';

export function useTransactionActions(record: TransactionSummary, onDeleted?: () => void) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { editTransaction } = useTransactionStarter();
  const [failedCheck, setFailedCheck] = useState<CreditCheck | null>(null);
  const { localId } = record;

  async function releaseHold() {
    const check = await runCreditCheck(database, record, record.totals.total);
    if (!check || check.isApproved) return requeueTransaction(database, localId);
    playWarningHaptic();
    setFailedCheck(check);
  }

  async function acceptPrices() {
    const state = await acceptPriceChanges(database, localId);
    if (state !== 'draft') return;
    toast.info(t('transactions.reviewAgain'));
    await editTransaction(record);
  }

  async function confirmDeletion() {
    if ((await loadChargedAmount(database, localId)).gt(0))
      return toast.error(t('transactions.deletion.hasCardPayment'));
    const isConfirmed = await requestConfirmation({
      title: t('transactions.deletion.title'),
      message: t(
        record.payment ? 'transactions.deletion.withPayment' : 'transactions.deletion.message',
        { name: record.customerName },
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!(await deleteTransaction(database, localId)))
      return toast.error(t('editor.start.alreadySent'));
    if (getDraft()?.localId === localId) clearDraft();
    onDeleted?.();
  }

  const handlers: Record<TransactionAction | 'override', () => Promise<unknown>> = {
    acceptPrices,
    retry: () => requeueTransaction(database, localId),
    release: releaseHold,
    askOffice: () => requeueTransaction(database, localId),
    override: () => requeueTransaction(database, localId, true),
    edit: () => editTransaction(record),
    delete: confirmDeletion,
  };
  const { mutate: runAction } = useMutation({
    mutationFn: (action: keyof typeof handlers) => handlers[action](),
    onMutate: () => setFailedCheck(null),
    onError: showErrorToast,
  });
  return { runAction, failedCheck, dismissCheck: () => setFailedCheck(null) };
}
