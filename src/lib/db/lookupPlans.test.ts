import { openNodeSqlite } from '@dev/stand-ins/nodeSqlite';
import { createTestDatabase } from '@dev/testing/database';

import { listContacts } from './contacts';
import { listCustomers } from './customerList';
import { findCustomer } from './customers';
import type { Database } from './database';
import type { DocumentFilter } from './documentFilters';
import { listDocuments, summarizeDocuments } from './documents';
import { listPriceLevels } from './pendingCustomers';
import { fts5SearchIndex } from './search/fts5';
import { findOrderSignature } from './signatures';
import { listCommittedSince, listTransactions } from './transactionList';
import { countUnsentWork } from './unsentWork';

type Lookup = (database: Database) => Promise<unknown>;

const PAGE = { limit: 50, offset: 0 };

/** Returns the steps of the query plans of every statement that `runLookup` executes. */
async function explainLookup(runLookup: Lookup): Promise<string[]> {
  const connection = openNodeSqlite();
  const database = await createTestDatabase(connection);
  const executeSpy = jest.spyOn(connection, 'execute');
  await runLookup(database);
  const plans = await Promise.all(
    [...executeSpy.mock.calls].map(([statement, params]) =>
      connection.execute(`EXPLAIN QUERY PLAN ${statement}`, params),
    ),
  );
  return plans.flat().map((step) => String(step[3]));
}

function buildDocumentLookup(filter: DocumentFilter, customerId?: string): Lookup {
  const query = { filter, customerId, searchText: '', today: '2027-03-12' };
  return (database) => listDocuments(database, fts5SearchIndex, query, PAGE);
}

test.each<[string, Lookup]>([
  [
    'customers_by_name',
    (database) =>
      listCustomers(database, fts5SearchIndex, { filter: 'active', searchText: '' }, PAGE),
  ],
  ['customers_by_local_id', (database) => findCustomer(database, '01-BAYVIEW')],
  ['contacts_by_name', (database) => listContacts(database, fts5SearchIndex, '', PAGE)],
  ['open_orders_by_date', buildDocumentLookup('all')],
  ['open_orders_by_due_date', buildDocumentLookup('late')],
  ['open_invoices_by_due_date', buildDocumentLookup('open')],
  ['paid_invoices_by_date', buildDocumentLookup('paid')],
  ['documents_by_customer_id', buildDocumentLookup('all', '01-BAYVIEW')],
  ['documents_by_customer_id', buildDocumentLookup('paid', '01-BAYVIEW')],
  [
    'transactions_by_urgency',
    (database) => listTransactions(database, { filter: 'all', searchText: '' }, PAGE),
  ],
  ['transactions_by_saved_at', (database) => listCommittedSince(database, '2027-03-05')],
  ['price_rules_by_price_level', listPriceLevels],
  ['signatures_by_state', countUnsentWork],
  ['signatures_by_order_number', (database) => findOrderSignature(database, '0001184', null)],
])('the index %s serves its lookup', async (indexName, runLookup) => {
  expect(await explainLookup(runLookup)).toContainEqual(expect.stringContaining(indexName));
});

test.each(['all', 'open', 'paid'] as const)(
  'the totals of the filter %s read only an index',
  async (filter) => {
    const query = { filter, searchText: '', today: '2027-03-12' };

    const steps = await explainLookup((database) =>
      summarizeDocuments(database, fts5SearchIndex, query),
    );

    expect(steps).toEqual([expect.stringContaining('COVERING INDEX')]);
  },
);
