import type Big from 'big.js';
import { and, eq, inArray } from 'drizzle-orm';

import { sumDecimals } from '@/domain/decimals';
import type { CardPaymentRow } from '@/lib/api/generated';

import type { Database } from './database';
import { cardPayments } from './schema';

/** Lists the payments that are approved or whose result is unknown. */
export function listCardCharges(
  database: Database,
  transactionLocalId: string,
): Promise<CardPaymentRow[]> {
  return database
    .select()
    .from(cardPayments)
    .where(
      and(
        eq(cardPayments.transactionLocalId, transactionLocalId),
        inArray(cardPayments.status, ['approved', 'pending']),
      ),
    );
}

export async function loadChargedAmount(
  database: Database,
  transactionLocalId: string,
): Promise<Big> {
  const charges = await listCardCharges(database, transactionLocalId);
  return sumDecimals(charges.map((charge) => charge.amount));
}

export async function saveCardPayment(database: Database, payment: CardPaymentRow): Promise<void> {
  await database
    .insert(cardPayments)
    .values(payment)
    .onConflictDoUpdate({ target: cardPayments.id, set: payment });
}

export async function deleteCardPayment(database: Database, paymentId: string): Promise<void> {
  await database.delete(cardPayments).where(eq(cardPayments.id, paymentId));
}
