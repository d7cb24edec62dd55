import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Database } from '@/lib/db/database';
import type { Page } from '@/lib/db/page';

import { useAccount } from './useAccount';

/** Every query under this key reloads after each commit to SQLite. */
export const LOCAL_QUERY_KEY = 'local';

const PAGE_SIZE = 50;

export interface ListQuery<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  error: Error | null;
  /** True while `rows` may still be those of the previous key or commit. */
  isFetching?: boolean;
  /** Changes with the search text and the filters, and not with a commit. */
  keyHash?: string;
  refetch: () => unknown;
  loadNextPage?: () => void;
}

/** Reads from SQLite. `load` returns null for a missing record, and starts no transaction. */
export function useLocalQuery<Data>(
  key: unknown[],
  load: (database: Database) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'placeholderData'>,
): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => load(database),
    staleTime: Infinity,
    ...options,
  });
}

/** Reads a list from SQLite by pages, and shows the previous rows while a new key loads. */
export function useLocalList<Row>(
  key: unknown[],
  loadPage: (database: Database, page: Page) => Promise<Row[]>,
): ListQuery<Row> {
  const { database } = useAccount();
  const { data, error, isFetching, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => loadPage(database, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);
  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { rows, error, isFetching, keyHash: hashKey(key), refetch, loadNextPage };
}
