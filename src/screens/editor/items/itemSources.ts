import type { IconName } from '@/components/ui/Icon';
import { usePermission } from '@/hooks/useAccount';
import type { ItemSource } from '@/navigation/types';

export const SOURCE_ICONS: Record<ItemSource, IconName> = {
  lastPurchases: 'time-outline',
  all: 'grid-outline',
  hotlists: 'star-outline',
};

/** The item lists that the user may open. The first is the default. */
export function useItemSources(): [ItemSource, ...ItemSource[]] {
  return usePermission('view_orders') ? ['lastPurchases', 'all', 'hotlists'] : ['all', 'hotlists'];
}
