import { useMemo } from 'react';

import type { Draft } from '@/domain/draft';
import type { Totals } from '@/domain/totals';
import { calculateDraftTotals, loadTotalsBasis } from '@/lib/db/draftTotals';

import { useLocalQuery } from './useLocalQuery';

/** Returns the offline estimate for `draft`, or null until its tax rates have loaded. */
export function useDraftTotals(draft: Draft): Totals | null {
  const { customerId, shipToCode, quoteNumber } = draft;
  const key = { customerId, shipToCode, quoteNumber };
  const { data: basis, error } = useLocalQuery(['totalsBasis', key], (database) =>
    loadTotalsBasis(database, key),
  );
  const totals = useMemo(() => (basis ? calculateDraftTotals(draft, basis) : null), [draft, basis]);
  if (error) throw error;
  return totals;
}
