import { randomUUID } from 'node:crypto';

import Big from 'big.js';
import { eq, ne } from 'drizzle-orm';

import type { Draft } from '@/domain/draft';
import { listAllowedTypes } from '@/domain/transactionTypes';
import { toAppError } from '@/lib/api/errors';
import { payByCard } from '@/lib/cardPayments';
import { loadCompany } from '@/lib/db/company';
import { findCustomer } from '@/lib/db/customers';
import { savePendingCustomer } from '@/lib/db/pendingCustomers';
import { customers, items, pendingCustomers } from '@/lib/db/schema';
import { saveTransaction } from '@/lib/db/transactions';

import type { Device } from './Device';
import {
  APPROVED_CARD_NUMBER,
  buildCard,
  buildDraft,
  buildSignature,
  DECLINED_CARD_NUMBER,
  estimateDraftTotals,
  submitDraft,
} from './drafts';
import type { Ledger } from './Ledger';
import { drawQuoteConversion } from './quoteConversions';
import type { Random } from './Random';

export interface Actor {
  device: Device;
  random: Random;
  ledger: Ledger;
}

/** The office changes the prices of these during the run. */
export const VOLATILE_ITEM_CODES = ['COF-ESP-5', 'MLK-OAT-12', 'SYR-VAN'];
export const VALID_POSTAL_CODE = '97201';
const REJECTED_POSTAL_CODE = '00000';
const QUOTE_CONVERSION_PERCENT = 12;
const QUANTITIES = ['1', '2', '3', '2.5', '6', '12', '25', '48'];

async function enterCustomer({ device, random, ledger }: Actor): Promise<string> {
  const localId = randomUUID();
  const name = `Smith & Sons <${ledger.allocateSerialNumber()}>`;
  await savePendingCustomer(device.database, localId, {
    name,
    address1: '1 Main St',
    address2: '',
    city: 'Portland',
    addressState: 'OR',
    country: '',
    phone: '',
    email: '',
    taxSchedule: 'WA',
    termsCode: '30',
    priceLevel: '2',
    zip: random.drawBoolean(30) ? REJECTED_POSTAL_CODE : VALID_POSTAL_CODE,
    salespersonCode: device.user.salespersonCode,
  });
  ledger.customers.set(localId, { device, localId, name, isDeleted: false });
  return localId;
}

async function chooseCustomerId(actor: Actor): Promise<string> {
  const { device, random } = actor;
  if (device.user.permissions.includes('create_customer') && random.drawBoolean(4)) {
    return enterCustomer(actor);
  }
  const { database } = device;
  const pulledRows = await database.select().from(customers).where(eq(customers.status, 'active'));
  const pendingRows = await database
    .select()
    .from(pendingCustomers)
    .where(ne(pendingCustomers.state, 'synced'));
  const pendingIds = pendingRows.filter((row) => !row.isCancelled).map((row) => row.localId);
  return random.drawElement([...pulledRows.map((row) => row.id), ...pendingIds]);
}

async function drawDraft(actor: Actor): Promise<Draft> {
  const { device, random, ledger } = actor;
  const { database, user } = device;
  const itemRows = await database.select({ id: items.id }).from(items);
  const itemCodes = random.drawSample(itemRows, random.drawInteger(2, 4)).map(({ id }) => id);
  if (random.drawBoolean(30)) itemCodes.push(random.drawElement(VOLATILE_ITEM_CODES));
  const types = listAllowedTypes(user, await loadCompany(database));
  const options = {
    customerId: await chooseCustomerId(actor),
    type: random.drawElement(['order', ...types] as const),
    po: `SIM-${ledger.allocateSerialNumber()}`,
  };
  const quantities = itemCodes.map((code) => ({
    itemCode: code,
    qty: random.drawElement(QUANTITIES),
  }));
  const draft = await buildDraft(device, options, quantities);
  if (!user.permissions.includes('override_price') || random.drawBoolean(80)) return draft;
  const lines = draft.lines.map((line) => ({
    ...line,
    unitPrice: '7.25',
    isPriceOverridden: true,
  }));
  return { ...draft, lines, discountPct: '2.5', freight: '12.00' };
}

async function chargeCard({ device, random, ledger }: Actor, draft: Draft): Promise<void> {
  const { database } = device;
  if ((await findCustomer(database, draft.customerId))?.pending) return;
  const totals = await estimateDraftTotals(database, draft);
  const content = { draft, totals, isEstimate: true, language: 'en', state: 'draft' } as const;
  await saveTransaction(database, content);
  ledger.recordSave(device, draft);
  const amount = Big(ledger.eventCounts.chargeCard ?? 0)
    .plus(1)
    .div(100)
    .toFixed(2);
  ledger.countEvent('chargeCard');
  ledger.getEntry(draft.localId).cardAmount = amount;
  const card = buildCard(random.drawBoolean(85) ? APPROVED_CARD_NUMBER : DECLINED_CARD_NUMBER);
  const submitPayment = () =>
    payByCard(device.account, {
      localId: draft.localId,
      idempotencyKey: randomUUID(),
      amount,
      card,
    });
  try {
    if ((await submitPayment()).status === 'pending') await submitPayment();
  } catch (error) {
    // After a refusal or a network error, the user saves the transaction as it is.
    if (toAppError(error).code === 'unexpected') throw error;
  }
}

/** Enters and saves a transaction of any type, some with a payment or a signature. */
export async function enterTransaction(actor: Actor): Promise<void> {
  const { device, random, ledger } = actor;
  const isConversion = random.drawBoolean(QUOTE_CONVERSION_PERCENT);
  const draft = (isConversion && (await drawQuoteConversion(actor))) || (await drawDraft(actor));
  if (draft.lines.length === 0) return;
  const isPayable =
    ['order', 'invoice'].includes(draft.type) && device.user.permissions.includes('create_payment');
  if (isPayable && random.drawBoolean(draft.quoteNumber ? 50 : 20)) {
    const method = random.drawElement(['cash', 'check'] as const);
    draft.payment = { method, amount: '1.25', checkNumber: method === 'check' ? '4417' : '' };
  }
  if (random.drawBoolean(5)) {
    const { total: signedTotal } = await estimateDraftTotals(device.database, draft);
    draft.signature = buildSignature(signedTotal);
  }
  if (isPayable && random.drawBoolean(12)) await chargeCard(actor, draft);
  if (await submitDraft(device.database, draft)) ledger.recordSave(device, draft);
}
