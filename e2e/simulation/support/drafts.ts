import { randomUUID } from 'node:crypto';

import { getToday } from '@/domain/dates';
import type { Draft, Signature } from '@/domain/draft';
import { createLine, type ItemQuantity } from '@/domain/draftLines';
import type { Totals } from '@/domain/totals';
import type { CardDetails } from '@/lib/cardPayments';
import { runCreditCheck } from '@/lib/db/credit';
import type { Database } from '@/lib/db/database';
import { loadCustomerDefaults, loadDraftItems } from '@/lib/db/draftDefaults';
import { calculateDraftTotals, loadTotalsBasis } from '@/lib/db/draftTotals';
import { saveTransaction } from '@/lib/db/transactions';

import type { Device } from './Device';

type DraftOptions = Partial<Draft> & Pick<Draft, 'customerId'>;

export const APPROVED_CARD_NUMBER = '4111111111111111';
export const DECLINED_CARD_NUMBER = '4000000000000002';
const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function buildCard(cardNumber: string): CardDetails {
  const expiry = { expiryMonth: 12, expiryYear: 2099 };
  return { cardNumber, ...expiry, securityCode: '123', cardholderName: '', postalCode: '' };
}

export function buildSignature(signedTotal: string): Signature {
  const signing = { signerName: 'Luis Ortega', signedAt: new Date().toISOString(), signedTotal };
  return { ...signing, id: randomUUID(), pngBase64: PIXEL_PNG_BASE64 };
}

/** Builds a draft with the editor's defaults and prices, leaving out items that it refuses. */
export async function buildDraft(
  { database, user }: Device,
  options: DraftOptions,
  quantities: ItemQuantity[],
): Promise<Draft> {
  const { customerId, shipToCode, ...overrides } = options;
  const draft: Draft = {
    ...(await loadCustomerDefaults(database, user, customerId, shipToCode)),
    localId: randomUUID(),
    type: 'order',
    orderDate: getToday(),
    shipDate: getToday(),
    po: '',
    comment: '',
    freight: '0',
    quoteNumber: null,
    payment: null,
    signature: null,
    lines: [],
    ...overrides,
  };
  const saleItems = await loadDraftItems(database, draft, quantities);
  const lines = quantities.flatMap(({ itemCode, qty }) => {
    const item = saleItems.get(itemCode);
    return item && !item.restriction ? [createLine(randomUUID(), item, qty, draft.warehouse)] : [];
  });
  return { ...draft, lines };
}

export async function estimateDraftTotals(database: Database, draft: Draft): Promise<Totals> {
  return calculateDraftTotals(draft, await loadTotalsBasis(database, draft));
}

/** Does what Save does, and chooses Hold when the credit check fails. */
export async function submitDraft(database: Database, draft: Draft): Promise<boolean> {
  const totals = await estimateDraftTotals(database, draft);
  const isHeld = (await runCreditCheck(database, draft, totals.total))?.isApproved === false;
  return saveTransaction(database, {
    draft,
    totals,
    isEstimate: true,
    language: 'en',
    state: isHeld ? 'hold' : 'queued',
    errorCode: isHeld ? 'credit_limit_exceeded' : null,
  });
}

/** Saves two cases of chai, at 50.00 each, and returns the order's `localId`. */
export async function submitOrder(
  device: Device,
  po: string,
  customerId = '01-ALDER',
): Promise<string> {
  const quantities = [{ itemCode: 'TEA-CHAI-6', qty: '2' }];
  const draft = await buildDraft(device, { customerId, po }, quantities);
  await submitDraft(device.database, draft);
  return draft.localId;
}
