import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { useAccount, useUser } from '@/hooks/useAccount';
import type { ApiClient } from '@/lib/api/client';
import { useIsOnline } from '@/stores/connectivity';
import { useSession } from '@/stores/session';

const ADMIN_QUERY_KEY = 'admin';

/** How often a screen reloads while the worker is busy with what the screen shows. */
export const POLL_INTERVAL_MS = 2000;

/** A query loads again by itself once the connection or the session is back. */
function useQueryOptions(key: unknown[]) {
  const isAdmin = useUser().role === 'admin';
  const isOnline = useIsOnline();
  const hasToken = useSession((session) => session.token !== null);
  // Nothing outlives its screen, so a form never opens on the values of an earlier visit.
  return {
    queryKey: [ADMIN_QUERY_KEY, ...key],
    enabled: isAdmin && isOnline && hasToken,
    gcTime: 0,
  };
}

export function useAdminQuery<Data>(
  key: unknown[],
  load: (client: ApiClient) => Promise<{ data: Data }>,
  options?: Pick<UseQueryOptions<Data>, 'refetchInterval' | 'placeholderData'>,
) {
  const { client } = useAccount();
  return useQuery({
    ...useQueryOptions(key),
    ...options,
    queryFn: async () => (await load(client)).data,
  });
}

/** `position` is null for the first page, and then what `getNextPosition` returned. */
export function useAdminPages<Page>(
  key: unknown[],
  loadPage: (client: ApiClient, position: number | null) => Promise<{ data: Page }>,
  getNextPosition: (page: Page) => number | null,
  shouldPoll?: (pages: Page[]) => boolean,
) {
  const { client } = useAccount();
  const query = useInfiniteQuery({
    ...useQueryOptions(key),
    queryFn: async ({ pageParam }: { pageParam: number | null }) =>
      (await loadPage(client, pageParam)).data,
    initialPageParam: null,
    getNextPageParam: getNextPosition,
    refetchInterval: ({ state }) =>
      state.data && shouldPoll?.(state.data.pages) ? POLL_INTERVAL_MS : false,
  });
  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }
  return { data: query.data?.pages, error: query.error, refetch: query.refetch, loadNextPage };
}

/** Every open administration screen reloads afterwards: a refusal can mean that its data is old. */
export function useAdminMutation<Result, Input = void>(
  send: (client: ApiClient, input: Input) => Promise<Result>,
) {
  const { client } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => send(client, input),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [ADMIN_QUERY_KEY] }),
  });
}
