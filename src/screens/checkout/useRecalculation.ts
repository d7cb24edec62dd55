import { useQuery } from '@tanstack/react-query';

import type { Draft } from '@/domain/draft';
import { findPriceChanges } from '@/domain/priceChanges';
import { useAccount } from '@/hooks/useAccount';
import { useCustomer } from '@/hooks/useCustomer';
import { recalculateTransaction } from '@/lib/api/generated';
import { buildTransactionContent } from '@/lib/api/transactionContent';
import { hasErpNumber } from '@/lib/db/customers';
import { useIsOnline } from '@/stores/connectivity';

const RECALCULATION_TIMEOUT_MS = 45_000;

type RecalculationBlocker = 'offline' | 'newCustomer' | 'quote';
export type Recalculation = ReturnType<typeof useRecalculation>;

/** Asks the ERP for the totals of exactly this draft: a reply for other content is never shown. */
export function useRecalculation(draft: Draft) {
  const { client } = useAccount();
  const isOnline = useIsOnline();
  const { data: customer } = useCustomer(draft.customerId);

  function findBlocker(): RecalculationBlocker | null {
    if (draft.quoteNumber) return 'quote';
    if (customer && !hasErpNumber(customer)) return 'newCustomer';
    return isOnline ? null : 'offline';
  }

  const blocker = findBlocker();
  const body = buildTransactionContent(draft);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['recalculation', body],
    queryFn: async () =>
      (await recalculateTransaction({ client, body, timeout: RECALCULATION_TIMEOUT_MS })).data,
    enabled: customer !== undefined && blocker === null,
    gcTime: 0,
  });
  const priceChanges = data ? findPriceChanges(draft.lines, data.unitPrices) : [];
  const erpTotals = data && priceChanges.length === 0 ? data.totals : null;
  return { erpTotals, priceChanges, blocker, error, isFetching, refetch };
}
