import { listAllowedTypes } from '@/domain/transactionTypes';

import { useUser } from './useAccount';
import { useCompany } from './useCompany';

export function useCanCreateTransaction(): boolean {
  return listAllowedTypes(useUser(), useCompany()).length > 0;
}
