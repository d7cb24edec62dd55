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
import { saveTransaction } from '@/lib/db/transactions';
import { useIsOnline } from '@/stores/connectivity';

export interface PayableDraft {
  draft: Draft;
  totals: Totals;
  isEstimate: boolean;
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
    const customer = await findCustomer(database, customerId);
    if (customer && !hasErpNumber(customer)) {
      throw new AppError('customer_pending', `Customer ${customerId} has no ERP number.`);
    }
    const check = await runCreditCheck(database, payable.draft, payable.totals.total);
    if (check && !check.isApproved) {
      throw new AppError(
        check.isOnCreditHold ? 'credit_hold' : 'credit_limit_exceeded',
        `Customer ${customerId} fails the credit check.`,
      );
    }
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
