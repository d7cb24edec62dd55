import { and, eq, or, sql } from 'drizzle-orm';

import type { CustomerRow } from '@/lib/api/generated';

import type { Database } from './database';
import { customers, type PendingCustomer, pendingCustomers, shipTos } from './schema';

export interface Customer extends CustomerRow {
  /** The record that this device created, until a pull brings the ERP's own. */
  pending: PendingCustomer | null;
}

/** False once a full sync has followed the ERP's answer: from then on, only pulled rows count. */
export const IS_AWAITING_PULL = sql`(${pendingCustomers.state} <> 'synced'
  or ${pendingCustomers.syncedAt} > coalesce((select lastFullSyncAt from sync_state), ''))`;

/** A new customer has its number before a full sync brings its row. */
export function hasErpNumber({ id, localId }: Pick<Customer, 'id' | 'localId'>): boolean {
  return id !== localId;
}

export function convertPendingCustomer(pending: PendingCustomer): Customer {
  return {
    id: pending.state === 'synced' && pending.erpNumber ? pending.erpNumber : pending.localId,
    division: '',
    number: '',
    name: pending.name,
    address1: pending.address1,
    address2: pending.address2,
    city: pending.city,
    state: pending.addressState,
    zip: pending.zip,
    country: pending.country,
    phone: pending.phone,
    email: pending.email,
    taxSchedule: pending.taxSchedule,
    termsCode: pending.termsCode,
    priceLevel: pending.priceLevel,
    salespersonCode: pending.salespersonCode,
    primaryShipToCode: '',
    discountPct: '0',
    status: 'active',
    nationalAccountId: null,
    localId: pending.localId,
    pending,
  };
}

/**
 * `customerId` is an ERP id or a new customer's `localId`. A `localId` keeps resolving after the
 * ERP assigns its number, so the result's `id` can differ from `customerId`.
 */
export async function findCustomer(
  database: Database,
  customerId: string,
): Promise<Customer | null> {
  const local = await database
    .select({
      pending: pendingCustomers,
      isAwaitingPull: sql`${IS_AWAITING_PULL}`.mapWith(Boolean),
    })
    .from(pendingCustomers)
    .where(
      and(
        eq(pendingCustomers.isCancelled, false),
        or(
          eq(pendingCustomers.localId, customerId),
          and(eq(pendingCustomers.state, 'synced'), eq(pendingCustomers.erpNumber, customerId)),
        ),
      ),
    )
    .get();
  const pendingCustomer = local ? convertPendingCustomer(local.pending) : null;
  const id = pendingCustomer?.id ?? customerId;
  const pulled = await database
    .select()
    .from(customers)
    .where(or(eq(customers.id, id), eq(customers.localId, id)))
    .get();
  if (pulled) return { ...pulled, pending: null };
  return local?.isAwaitingPull ? pendingCustomer : null;
}

export function listShipTos(database: Database, customerId: string) {
  return database
    .select()
    .from(shipTos)
    .where(eq(shipTos.customerId, customerId))
    .orderBy(shipTos.code);
}

export async function findShipTo(database: Database, customerId: string, shipToCode: string) {
  const isShipTo = and(eq(shipTos.customerId, customerId), eq(shipTos.code, shipToCode));
  return (await database.select().from(shipTos).where(isShipTo).get()) ?? null;
}

export function listRejectedCustomers(database: Database): Promise<PendingCustomer[]> {
  return database.select().from(pendingCustomers).where(eq(pendingCustomers.state, 'failed'));
}
