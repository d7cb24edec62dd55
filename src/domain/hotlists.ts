export const HOTLIST_KINDS = ['item', 'customer', 'contact'] as const;
export const MAX_HOTLIST_NAME_LENGTH = 50;

export type HotlistKind = (typeof HOTLIST_KINDS)[number];

export interface Hotlist {
  id: string;
  kind: HotlistKind;
  name: string;
  memberIds: string[];
}

interface Change {
  hotlistId: string;
  operation: 'create' | 'rename' | 'delete' | 'add' | 'remove';
  kind: HotlistKind | null;
  name: string | null;
  memberId: string | null;
}

function updateHotlist(hotlist: Hotlist, { operation, name, memberId }: Change): Hotlist {
  if (operation === 'rename' && name) return { ...hotlist, name };
  if (operation === 'add' && memberId) {
    return { ...hotlist, memberIds: [...new Set([...hotlist.memberIds, memberId])] };
  }
  if (operation === 'remove') {
    return { ...hotlist, memberIds: hotlist.memberIds.filter((id) => id !== memberId) };
  }
  return hotlist;
}

/** Applies `changes` as the server does. `hotlists` may already include some or all of them. */
export function replayHotlistChanges(hotlists: Hotlist[], changes: Change[]): Hotlist[] {
  const hotlistsById = new Map(hotlists.map((hotlist) => [hotlist.id, hotlist]));
  for (const change of changes) {
    const { hotlistId: id, operation, kind, name } = change;
    const hotlist = hotlistsById.get(id);
    if (operation === 'delete') hotlistsById.delete(id);
    else if (hotlist) hotlistsById.set(id, updateHotlist(hotlist, change));
    else if (operation === 'create' && kind && name) {
      hotlistsById.set(id, { id, kind, name, memberIds: [] });
    }
  }
  return [...hotlistsById.values()];
}
