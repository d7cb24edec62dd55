import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { roundDecimal } from '@/domain/decimals';
import type { Draft } from '@/domain/draft';
import type { Totals } from '@/domain/totals';
import { useAccount } from '@/hooks/useAccount';
import { useLocale } from '@/hooks/useLocale';
import { AppError } from '@/lib/api/errors';
import type { CardPaymentRow } from '@/lib/api/generated';
import { type CardDetails, payByCard } from '@/lib/cardPayments';
import { runCreditCheck } from '@/lib/db/credit';
import { findCustomer, hasErpNumber } from '@/lib/db/customers';
import type { Database } from '@/lib/db/database';
import { saveTransaction } from '@/lib/db/transactions';
import { useIsOnline } from '@/stores/connectivity';

export interface PayableDraft {
  draft: Draft;
  totals: Totals;
  isEstimate: boolean;
}

/** Returns the error code for which the server would refuse a charge, or null. */
export async function findChargeBlocker(database: Database, { draft, totals }: PayableDraft) {
  const customer = await findCustomer(database, draft.customerId);
  if (customer && !hasErpNumber(customer)) return 'customer_pending';
  const check = await runCreditCheck(database, draft, totals.total);
  if (!check || check.isApproved) return null;
  return check.isOnCreditHold ? 'credit_hold' : 'credit_limit_exceeded';
}

/** Returns the function that checks and saves the draft, and then charges a card for it. */
export function useCardPayment(payable: PayableDraft) {
  const account = useAccount();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  // The key lasts until this form has seen a final outcome, even when a pull brings it first.
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());
  const { database } = account;
  const { localId, customerId } = payable.draft;

  return async function submitCharge(amount: string, card: CardDetails): Promise<CardPaymentRow> {
    if (!isOnline) throw new AppError('offline', 'A card payment needs a connection.');
    const blocker = await findChargeBlocker(database, payable);
    if (blocker)
      throw new AppError(blocker, `Customer ${customerId} cannot be charged: ${blocker}.`);
    if (!(await saveTransaction(database, { ...payable, language, state: 'draft' }))) {
      throw new AppError('transaction_already_sent', `Transaction ${localId} is already sent.`);
    }
    const payment = await payByCard(account, {
      localId,
      idempotencyKey,
      amount: roundDecimal(amount),
      card,
    });
    setIdempotencyKey(payment.status === 'pending' ? payment.id : randomUUID());
    return payment;
  };
}
