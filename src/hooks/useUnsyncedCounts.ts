import { countUnsyncedTransactions } from '@/lib/db/transactionList';

import { useLocalQuery } from './useLocalQuery';

export function useUnsyncedCounts() {
  return useLocalQuery(['unsyncedCounts'], countUnsyncedTransactions).data;
}
