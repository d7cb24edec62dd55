import type { Draft } from './draft';

/** The ship-to is among these because it selects the tax schedule, and so the signed total. */
const SIGNED_FIELDS = [
  'lines',
  'discountPct',
  'freight',
  'type',
  'customerId',
  'shipToCode',
] as const;

/** Applies `changes`, and clears a signature that they invalidate. */
export function applyDraftChanges(draft: Draft, changes: Partial<Draft>): Draft {
  const changedDraft = { ...draft, ...changes };
  const isSignatureValid = SIGNED_FIELDS.every((field) => changedDraft[field] === draft[field]);
  return isSignatureValid ? changedDraft : { ...changedDraft, signature: null };
}
