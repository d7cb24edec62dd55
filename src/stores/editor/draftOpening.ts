import { randomUUID } from 'expo-crypto';

import { addCalendarDays, getToday } from '@/domain/dates';
import { type Draft, draftSchema, type TransactionType } from '@/domain/draft';
import { MAX_LINE_COUNT } from '@/domain/draftLines';
import type { DraftNotice } from '@/domain/draftNotices';
import { buildQuoteConversion } from '@/domain/quoteConversion';
import { buildReorder, type PastLine } from '@/domain/reorder';
import type { SaleItems } from '@/domain/saleItem';
import { listAllowedTypes } from '@/domain/transactionTypes';
import { AppError } from '@/lib/api/errors';
import type { DocumentRow } from '@/lib/api/generated';
import { loadCompany } from '@/lib/db/company';
import { loadCustomerDefaults, loadDraftItems } from '@/lib/db/draftDefaults';
import { reopenTransaction } from '@/lib/db/transactions';

import { getDraft, setDraftContent } from '../draft';
import { isSubmitted, storeOpenDraft } from './draftClosing';
import { getShipDays } from './draftRenewal';
import { type EditorContext, enqueueTask } from './editQueue';

/** `storedDraft` is the draft that was open before, which is now among the saved drafts. */
export interface OpenResult {
  storedDraft: Draft | null;
}

interface NewDraftOptions {
  customerId: string;
  /** Defaults to the first type that the user may create. */
  type?: TransactionType;
  shipToCode?: string;
}

export interface ReorderSource extends Omit<NewDraftOptions, 'type'> {
  lines: PastLine[];
}

async function createDraft(
  { database, user }: EditorContext,
  options: NewDraftOptions,
): Promise<Draft> {
  const company = await loadCompany(database);
  const allowedTypes = listAllowedTypes(user, company);
  const type = options.type ?? allowedTypes[0];
  if (!type || !allowedTypes.includes(type))
    throw new AppError('permission_denied', `User ${user.id} cannot create the type ${type}.`);
  const orderDate = getToday();
  return {
    ...(await loadCustomerDefaults(database, user, options.customerId, options.shipToCode)),
    localId: randomUUID(),
    type,
    orderDate,
    shipDate: addCalendarDays(orderDate, getShipDays(company)),
    po: '',
    comment: '',
    freight: '0',
    quoteNumber: null,
    lines: [],
    payment: null,
    signature: null,
  };
}

async function replaceDraft(
  { database }: EditorContext,
  draft: Draft,
  saleItems: SaleItems = new Map(),
  notices: DraftNotice[] = [],
): Promise<OpenResult> {
  if (draft.lines.length > MAX_LINE_COUNT)
    throw new AppError('too_many_lines', `${draft.lines.length} lines exceed ${MAX_LINE_COUNT}.`);
  const storedDraft = await storeOpenDraft(database);
  setDraftContent({ draft, notices, saleItems });
  return { storedDraft };
}

export function openNewDraft(
  context: EditorContext,
  options: NewDraftOptions,
): Promise<OpenResult> {
  return enqueueTask(async () => replaceDraft(context, await createDraft(context, options)));
}

export function openReorder(context: EditorContext, source: ReorderSource): Promise<OpenResult> {
  return enqueueTask(async () => {
    const { customerId, shipToCode } = source;
    const draft = await createDraft(context, { customerId, shipToCode, type: 'order' });
    const saleItems = await loadDraftItems(context.database, draft, source.lines);
    const { lines, notices } = buildReorder(source.lines, saleItems, draft, randomUUID);
    return replaceDraft(context, { ...draft, lines }, saleItems, notices);
  });
}

export function openQuoteConversion(
  context: EditorContext,
  quote: DocumentRow,
): Promise<OpenResult> {
  return enqueueTask(async () => {
    const draft = await createDraft(context, { customerId: quote.customerId, type: 'order' });
    const saleItems = await loadDraftItems(context.database, draft, quote.lines);
    return replaceDraft(context, buildQuoteConversion(quote, saleItems, draft, randomUUID));
  });
}

/** Resolves with null when the record has been sent and cannot be edited. */
export function openSavedTransaction(
  context: EditorContext,
  localId: string,
): Promise<OpenResult | null> {
  return enqueueTask(async () => {
    // The autosaved copy is newer than the saved one.
    if (getDraft()?.localId === localId && !(await isSubmitted(context.database, localId)))
      return { storedDraft: null };
    const storedDraft = await storeOpenDraft(context.database);
    const record = await reopenTransaction(context.database, localId);
    if (!record) return null;
    setDraftContent({ draft: draftSchema.parse(record), notices: [], saleItems: new Map() });
    return { storedDraft };
  });
}
