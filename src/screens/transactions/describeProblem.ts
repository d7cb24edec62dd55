import type { TransactionSummary } from '@/lib/db/transactionList';
import { describeErrorCode } from '@/lib/describeError';

/** Returns why a record has not reached the ERP, or null when nothing is in its way. */
export function describeProblem({
  state,
  isInReview,
  errorCode,
  errorParams,
}: TransactionSummary): string | null {
  if (state === 'synced') return null;
  if (isInReview) return describeErrorCode('outcome_unknown');
  return errorCode && describeErrorCode(errorCode, errorParams);
}
