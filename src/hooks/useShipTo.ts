import type { Draft } from '@/domain/draft';
import { findShipTo } from '@/lib/db/customers';

import { useLocalQuery } from './useLocalQuery';

export function useShipTo({ customerId, shipToCode }: Pick<Draft, 'customerId' | 'shipToCode'>) {
  return useLocalQuery(['shipTo', customerId, shipToCode], (database) =>
    findShipTo(database, customerId, shipToCode),
  );
}
