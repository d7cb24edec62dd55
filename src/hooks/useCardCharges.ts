import type { CardPaymentRow } from '@/lib/api/generated';
import { listCardCharges } from '@/lib/db/cardPayments';

import { useLocalQuery } from './useLocalQuery';

/** Returns the approved and pending card payments of a transaction, once they have loaded. */
export function useCardCharges(localId: string): CardPaymentRow[] | undefined {
  const { data, error } = useLocalQuery(['cardCharges', localId], (database) =>
    listCardCharges(database, localId),
  );
  if (error) throw error;
  return data;
}
