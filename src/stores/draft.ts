import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { type Draft, draftSchema } from '@/domain/draft';
import { applyDraftChanges } from '@/domain/draftChanges';
import { type DraftNotice, draftNoticeSchema } from '@/domain/draftNotices';
import type { SaleItems } from '@/domain/saleItem';

interface DraftState {
  storageKey: string;
  draft: Draft | null;
  notices: DraftNotice[];
  /** The prices of the draft's items, loaded when the editor opens it. Not stored. */
  saleItems: SaleItems;
  hasAutosaveFailed: boolean;
  /** True when the stored draft was invalid, until it is dismissed or replaced. */
  hasRestoreFailed: boolean;
}

type DraftContent = Pick<DraftState, 'draft' | 'notices' | 'saleItems'>;

const NO_DRAFT: DraftContent = { draft: null, notices: [], saleItems: new Map() };

const storedSchema = z.object({
  draft: draftSchema,
  notices: z.array(draftNoticeSchema).catch([]),
});

export const useDraftStore = create<DraftState>(() => ({
  ...NO_DRAFT,
  storageKey: '',
  hasAutosaveFailed: false,
  hasRestoreFailed: false,
}));

function parseStoredDraft(json: string) {
  try {
    return storedSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn('The stored draft is invalid and is not restored.', error);
    return null;
  }
}

/** Replaces the store's content with the draft of the account `accountKey`. */
export async function restoreDraft(accountKey: string): Promise<void> {
  const storageKey = `draft-${accountKey}`;
  const json = await AsyncStorage.getItem(storageKey);
  const stored = json === null ? NO_DRAFT : parseStoredDraft(json);
  useDraftStore.setState({
    ...NO_DRAFT,
    ...stored,
    storageKey,
    hasAutosaveFailed: false,
    hasRestoreFailed: stored === null,
  });
}

/** Every change passes through here, so every change is autosaved. AsyncStorage writes in order. */
export function setDraftContent(content: Partial<DraftContent>): void {
  useDraftStore.setState({ ...content, hasRestoreFailed: false });
  const { storageKey, draft, notices } = useDraftStore.getState();
  const write = draft
    ? AsyncStorage.setItem(storageKey, JSON.stringify({ draft, notices }))
    : AsyncStorage.removeItem(storageKey);
  write.then(
    () => reportAutosave(false),
    () => reportAutosave(true),
  );
}

function reportAutosave(hasAutosaveFailed: boolean): void {
  if (hasAutosaveFailed !== useDraftStore.getState().hasAutosaveFailed)
    useDraftStore.setState({ hasAutosaveFailed });
}

export function useDraft(): Draft | null {
  return useDraftStore((state) => state.draft);
}

export function getDraft(): Draft | null {
  return useDraftStore.getState().draft;
}

/** Does not reprice: the customer, ship-to and quantities change through `stores/editor`. */
export function updateDraft(changes: Partial<Draft>): void {
  const draft = getDraft();
  if (draft) setDraftContent({ draft: applyDraftChanges(draft, changes) });
}

export function clearDraft(): void {
  setDraftContent(NO_DRAFT);
}

/** Gives the draft of a pending customer that customer's ERP id. The signature stays valid. */
export function replaceDraftCustomerId(localId: string, customerId: string): void {
  const draft = getDraft();
  if (draft?.customerId === localId) setDraftContent({ draft: { ...draft, customerId } });
}
