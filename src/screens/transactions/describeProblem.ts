import type { TransactionSummary } from '@/lib/db/transactionList';
import { describeErrorCode } from '@/lib/describeError';
import { i18n } from '@/locales';

/** Returns why a record, or its last change, has not reached the ERP, or null when nothing is in its way. */
export function describeProblem({
  state,
  isInReview,
  errorCode,
  errorParams,
}: TransactionSummary): string | null {
  if (state === 'synced')
    return errorCode === 'version_conflict' ? i18n.t('transactions.changeNotApplied') : null;
  if (isInReview) return describeErrorCode('outcome_unknown');
  return errorCode && describeErrorCode(errorCode, errorParams);
}
