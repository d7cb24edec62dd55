import { HOTLIST_KINDS, type HotlistKind } from '@/domain/hotlists';
import { usePermission } from '@/hooks/useAccount';

/** Returns the kinds of list that the user may see. */
export function useHotlistKinds(): HotlistKind[] {
  const canViewContacts = usePermission('view_contacts');
  return HOTLIST_KINDS.filter((kind) => kind !== 'contact' || canViewContacts);
}
