import { eq, sql } from 'drizzle-orm';

import { checkCredit } from '@/domain/credit';

import { loadCreditAccount } from './credit';
import { type Customer, findCustomer, listShipTos } from './customers';
import type { Database } from './database';
import { contacts, customerBalances, customers, customerSales } from './schema';

export type CustomerOverview = Awaited<ReturnType<typeof loadCustomerOverview>>;

export async function loadCustomerOverview(
  database: Database,
  { id, nationalAccountId }: Customer,
) {
  const creditAccount = await loadCreditAccount(database, id);
  return {
    credit: creditAccount && checkCredit(creditAccount, 'order', '0'),
    balances: await database
      .select()
      .from(customerBalances)
      .where(eq(customerBalances.id, id))
      .get(),
    sales: await database.select().from(customerSales).where(eq(customerSales.id, id)).get(),
    contacts: await database
      .select()
      .from(contacts)
      .where(eq(contacts.customerId, id))
      .orderBy(contacts.name),
    shipTos: await listShipTos(database, id),
    billTo: nationalAccountId ? await findCustomer(database, nationalAccountId) : null,
    members: await database
      .select()
      .from(customers)
      .where(eq(customers.nationalAccountId, id))
      .orderBy(sql`${customers.name} collate nocase`),
  };
}
