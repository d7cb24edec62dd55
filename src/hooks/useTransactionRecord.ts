import { findTransaction } from '@/lib/db/transactions';

import { useLocalQuery } from './useLocalQuery';

export function useTransactionRecord(localId: string) {
  return useLocalQuery(['transaction', localId], (database) => findTransaction(database, localId));
}
