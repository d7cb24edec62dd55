import { randomUUID } from 'expo-crypto';

import { showErrorToast } from '@/components/ui/errorToast';
import type { HotlistKind } from '@/domain/hotlists';
import { listHotlists, type NewHotlistChange, queueHotlistChanges } from '@/lib/db/hotlists';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

export function useHotlists(kind?: HotlistKind) {
  return useLocalQuery(['hotlists', kind], (database) => listHotlists(database, kind));
}

/** Each action resolves with whether it was stored, and reports a failure itself. */
export function useHotlistActions() {
  const { database } = useAccount();

  async function saveChanges(...changes: NewHotlistChange[]): Promise<boolean> {
    try {
      await queueHotlistChanges(database, changes);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return {
    /** Resolves with the new list's id, or null after a failure. */
    async createHotlist(kind: HotlistKind, name: string, memberIds: string[] = []) {
      const hotlistId = randomUUID();
      const isSaved = await saveChanges(
        { hotlistId, operation: 'create', kind, name },
        ...memberIds.map((memberId) => ({ hotlistId, operation: 'add' as const, memberId })),
      );
      return isSaved ? hotlistId : null;
    },
    renameHotlist: (hotlistId: string, name: string) =>
      saveChanges({ hotlistId, operation: 'rename', name }),
    deleteHotlist: (hotlistId: string) => saveChanges({ hotlistId, operation: 'delete' }),
    setMembership: (hotlistId: string, memberId: string, isMember: boolean) =>
      saveChanges({ hotlistId, operation: isMember ? 'add' : 'remove', memberId }),
  };
}
