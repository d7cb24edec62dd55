import { type CustomerListRow, type CustomerQuery, listCustomers } from '@/lib/db/customerList';

import { useAccount } from './useAccount';
import { type ListQuery, useLocalList } from './useLocalQuery';

export function useCustomerList(query: CustomerQuery): ListQuery<CustomerListRow> {
  const { searchIndex } = useAccount();
  return useLocalList(['customers', query], (database, page) =>
    listCustomers(database, searchIndex, query, page),
  );
}
