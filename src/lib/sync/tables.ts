import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { PulledChanges } from '@/lib/api/generated';
import * as schema from '@/lib/db/schema';

export type SyncedTable = SQLiteTable & { id: SQLiteColumn };

/** Submissions have no table on the device: each one updates the record that was pushed. */
export type StoredTableName = Exclude<keyof PulledChanges, 'submissions'>;

/** The one list of pulled tables. The server's schema is checked against it by its type. */
export const SYNCED_TABLES = {
  users: schema.users,
  companySettings: schema.companySettings,
  erpOptions: schema.erpOptions,
  salespeople: schema.salespeople,
  warehouses: schema.warehouses,
  paymentTerms: schema.paymentTerms,
  taxSchedules: schema.taxSchedules,
  customers: schema.customers,
  shipTos: schema.shipTos,
  contacts: schema.contacts,
  customerSales: schema.customerSales,
  items: schema.items,
  itemAliases: schema.itemAliases,
  warehouseQuantities: schema.warehouseQuantities,
  priceRules: schema.priceRules,
  priceLevelOverrides: schema.priceLevelOverrides,
  purchaseControls: schema.purchaseControls,
  memos: schema.memos,
  extraFields: schema.extraFields,
  purchaseHistory: schema.purchaseHistory,
  hotlists: schema.hotlists,
  customerBalances: schema.customerBalances,
  documents: schema.documents,
  cardPayments: schema.cardPayments,
} satisfies Record<StoredTableName, SyncedTable>;

// Object.keys widens the keys to string.
export const STORED_TABLE_NAMES = Object.keys(SYNCED_TABLES) as StoredTableName[];
