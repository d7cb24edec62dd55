import type { Draft } from '@/domain/draft';
import type { Database } from '@/lib/db/database';
import { calculateDraftTotals, loadTotalsBasis } from '@/lib/db/draftTotals';
import { deleteTransaction, findTransaction, saveTransaction } from '@/lib/db/transactions';
import { i18n } from '@/locales';

import { clearDraft, getDraft } from '../draft';
import { enqueueTask } from './editQueue';

export function hasContent({ lines, po, comment, payment }: Draft): boolean {
  return lines.length > 0 || po !== '' || comment !== '' || payment !== null;
}

/** True when the app was killed between Save and the clearing of the autosaved copy. */
export async function isSubmitted(database: Database, localId: string): Promise<boolean> {
  const record = await findTransaction(database, localId);
  return record !== null && record.state !== 'draft';
}

export async function findResumableDraft(database: Database): Promise<Draft | null> {
  const draft = getDraft();
  return draft && hasContent(draft) && !(await isSubmitted(database, draft.localId)) ? draft : null;
}

/** Moves the open draft to the saved drafts, and returns it unless there was nothing to keep. */
export async function storeOpenDraft(database: Database): Promise<Draft | null> {
  const draft = await findResumableDraft(database);
  if (!draft) return null;
  const totals = calculateDraftTotals(draft, await loadTotalsBasis(database, draft));
  const language = i18n.resolvedLanguage === 'es' ? 'es' : 'en';
  await saveTransaction(database, { draft, totals, isEstimate: true, language, state: 'draft' });
  return draft;
}

/** Resolves with false when the office has booked the transaction, which then takes no changes. */
export function saveAsDraft(database: Database): Promise<boolean> {
  return enqueueTask(async () => {
    const storedDraft = await storeOpenDraft(database);
    clearDraft();
    return storedDraft !== null;
  });
}

/** Deletes the open draft and its saved copy. Resolves with false when it has a card payment. */
export function discardDraft(database: Database, localId: string): Promise<boolean> {
  return enqueueTask(async () => {
    const record = await findTransaction(database, localId);
    if (record?.state === 'draft' && !(await deleteTransaction(database, localId))) return false;
    clearDraft();
    return true;
  });
}
