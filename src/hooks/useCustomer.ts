import { findCustomer } from '@/lib/db/customers';

import { useLocalQuery } from './useLocalQuery';

export function useCustomer(customerId: string) {
  return useLocalQuery(['customer', customerId], (database) => findCustomer(database, customerId));
}
