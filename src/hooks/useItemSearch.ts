import type { ItemRow } from '@/lib/api/generated';
import { searchItems } from '@/lib/db/items';

import { useAccount } from './useAccount';
import { useLocalList, type ListQuery } from './useLocalQuery';

/** Lists the items that match `query`, an exact code or alias first; all items when it is blank. */
export function useItemSearch(query: string): ListQuery<ItemRow> {
  const { searchIndex } = useAccount();
  return useLocalList(['itemSearch', query], (database, page) =>
    searchItems(database, searchIndex, query, page),
  );
}
