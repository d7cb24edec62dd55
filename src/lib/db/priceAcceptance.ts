import Big from 'big.js';

import { draftSchema } from '@/domain/draft';
import { applyDraftChanges } from '@/domain/draftChanges';
import { calculateAmountDue } from '@/domain/payments';
import { applyPriceChanges } from '@/domain/priceChanges';

import { listCardCharges } from './cardPayments';
import type { Database } from './database';
import { calculateDraftTotals, loadTotalsBasis } from './draftTotals';
import { findTransaction, saveTransaction } from './transactions';

/**
 * Gives a record the prices that the ERP reported, and returns its new state: a draft when it needs
 * a new signature or its payments now exceed its total. Returns null when it has no price changes.
 */
export function acceptPriceChanges(
  database: Database,
  localId: string,
): Promise<'draft' | 'queued' | null> {
  return database.transaction(async (transaction) => {
    const record = await findTransaction(transaction, localId);
    if (record?.state !== 'failed' || record.priceChanges.length === 0) return null;
    const lines = applyPriceChanges(record.lines, record.priceChanges);
    const draft = applyDraftChanges(draftSchema.parse(record), { lines });
    const totals = calculateDraftTotals(draft, await loadTotalsBasis(transaction, draft));
    const payments = [record.payment, ...(await listCardCharges(transaction, localId))];
    const needsReview =
      record.signature !== null || Big(calculateAmountDue(totals.total, payments)).lt(0);
    const state = needsReview ? 'draft' : 'queued';
    await saveTransaction(transaction, {
      draft,
      totals,
      isEstimate: true,
      language: record.language,
      state,
      errorCode: null,
    });
    return state;
  });
}
