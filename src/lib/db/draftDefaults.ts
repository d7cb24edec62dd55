import type { Draft } from '@/domain/draft';
import type { SaleItems } from '@/domain/saleItem';
import { AppError } from '@/lib/api/errors';
import type { UserRow } from '@/lib/api/generated';

import { loadCompany } from './company';
import { findCustomer, findShipTo } from './customers';
import type { Database } from './database';
import { loadSaleItems } from './pricing';
import { warehouses } from './schema';

/** A company that forces the warehouse gets no default but the ship-to's own. */
async function findDefaultWarehouse(database: Database): Promise<string> {
  if ((await loadCompany(database)).requireWarehouse) return '';
  return (await database.select().from(warehouses).orderBy(warehouses.id).get())?.id ?? '';
}

/** Loads the header fields that follow the customer. Rejects an inactive or unknown one. */
export async function loadCustomerDefaults(
  database: Database,
  user: UserRow,
  customerId: string,
  shipToCode?: string,
) {
  const customer = await findCustomer(database, customerId);
  if (!customer) throw new AppError('customer_not_allowed', `Customer ${customerId} is unknown.`);
  if (customer.status === 'inactive')
    throw new AppError('customer_inactive', `Customer ${customerId} is inactive.`);
  const shipTo = await findShipTo(database, customer.id, shipToCode || customer.primaryShipToCode);
  return {
    customerId: customer.id,
    customerName: customer.name,
    shipToCode: shipTo?.code ?? '',
    salespersonCode: (user.role !== 'portal' && user.salespersonCode) || customer.salespersonCode,
    warehouse: shipTo?.warehouse || (await findDefaultWarehouse(database)),
    discountPct: customer.discountPct,
    confirmationEmail: null,
  };
}

/** Returns no items when the device no longer has the customer, so that no price changes. */
export async function loadDraftItems(
  database: Database,
  { customerId, shipToCode, orderDate }: Pick<Draft, 'customerId' | 'shipToCode' | 'orderDate'>,
  lines: { itemCode: string }[],
): Promise<SaleItems> {
  const customer = await findCustomer(database, customerId);
  if (!customer) return new Map();
  const shipTo = await findShipTo(database, customer.id, shipToCode);
  const buyer = { ...customer, state: shipTo?.state || customer.state };
  const itemCodes = lines.map((line) => line.itemCode);
  return loadSaleItems(database, buyer, itemCodes, orderDate);
}
