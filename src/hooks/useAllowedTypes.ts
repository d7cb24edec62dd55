import type { TransactionType } from '@/domain/draft';
import { listAllowedTypes } from '@/domain/transactionTypes';

import { useUser } from './useAccount';
import { useCompany } from './useCompany';

/** Returns the types of transaction that the user may create. */
export function useAllowedTypes(): TransactionType[] {
  return listAllowedTypes(useUser(), useCompany());
}
