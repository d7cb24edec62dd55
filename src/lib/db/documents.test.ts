import { buildDocument } from '@dev/testing/customerFactories';
import { createTestDatabase } from '@dev/testing/database';
import { buildCustomer } from '@dev/testing/factories';

import type { Database } from './database';
import type { DocumentQuery } from './documentFilters';
import { findDocumentDetails, listDocuments, summarizeDocuments } from './documents';
import { customers, documents } from './schema';
import { fts5SearchIndex } from './search/fts5';

const QUERY: DocumentQuery = { filter: 'all', searchText: '', today: '2027-04-01' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await database.insert(customers).values(buildCustomer());
  await fts5SearchIndex.update(database);
});

async function insertDocuments(...rows: Parameters<typeof buildDocument>[0][]) {
  await database.insert(documents).values(rows.map(buildDocument));
}

async function listNumbers(query: Partial<DocumentQuery>) {
  const page = { limit: 50, offset: 0 };
  const rows = await listDocuments(database, fts5SearchIndex, { ...QUERY, ...query }, page);
  return rows.map(({ number }) => number);
}

test.each([
  ['all', ['4', '3', '2', '1']],
  ['late', ['1']],
  ['backOrder', ['2']],
  ['hold', ['3']],
  ['quotes', ['4']],
  ['open', ['5', '7', '8', '6']],
  ['overdue', ['5']],
  ['paid', ['9']],
] as const)('the filter %s lists the documents %j', async (filter, expectedNumbers) => {
  await insertDocuments(
    { number: '1', dueDate: '2027-03-31' },
    { number: '2', status: 'backOrder' },
    { number: '3', status: 'hold' },
    { number: '4', kind: 'quote', dueDate: '2027-03-31' },
    { number: '5', kind: 'invoice', dueDate: '2027-03-31' },
    { number: '6', kind: 'invoice', dueDate: '2027-04-01' },
    { number: '7', kind: 'invoice', dueDate: '2027-03-31', status: 'unposted' },
    { number: '8', kind: 'creditMemo', dueDate: '2027-03-31', balance: '-20.00' },
    { number: '9', kind: 'invoice', status: 'paid', balance: '0.00' },
  );

  expect(await listNumbers({ filter })).toEqual(expectedNumbers);
});

test.each([
  ['1184', ['0001184']],
  ['#1184', ['0001184']],
  ['１１８４', ['0001184']],
  ['cafe', ['0001184']],
  ['po-77', ['0001185']],
  ['1184 bayview', ['0001184']],
  ['1185 bayview', []],
  ['11%5', []],
])('the search %j finds %j', async (searchText, expectedNumbers) => {
  await insertDocuments({}, { number: '0001185', customerId: '01-DOCK', po: 'PO-77' });

  expect(await listNumbers({ searchText })).toEqual(expectedNumbers);
});

test("a bill-to customer's documents include those of its members", async () => {
  await insertDocuments(
    { number: '1' },
    { number: '2', customerId: '01-MEMBER', billToCustomerId: '01-BAYVIEW' },
    { number: '3', customerId: '01-DOCK' },
  );

  expect(await listNumbers({ customerId: '01-BAYVIEW' })).toEqual(['2', '1']);
});

test('quotes are totalled apart from what remains to invoice on orders', async () => {
  await insertDocuments(
    { number: '1', balance: '0.10' },
    { number: '2', balance: '0.20' },
    { number: '3', kind: 'quote', total: '1234567.89' },
  );

  expect(await summarizeDocuments(database, fts5SearchIndex, QUERY)).toMatchObject({
    documentCount: 3,
    quoteCount: 1,
    orderBalance: '0.30',
    quoteTotal: '1234567.89',
  });
});

test('posted invoices are aged by the days since their due date', async () => {
  await insertDocuments(
    { number: '1', kind: 'invoice', dueDate: '2027-04-01', balance: '1.00' },
    { number: '2', kind: 'invoice', dueDate: '2027-03-02', balance: '30.00' },
    { number: '3', kind: 'creditMemo', dueDate: '2027-03-31', balance: '-5.00' },
    { number: '4', kind: 'invoice', dueDate: '2027-03-01', balance: '31.00' },
    { number: '5', kind: 'invoice', dueDate: '2027-01-01', balance: '90.00' },
    { number: '6', kind: 'invoice', dueDate: '2026-12-31', balance: '91.00' },
    { number: '7', kind: 'invoice', status: 'unposted', balance: '7.00' },
  );

  const summary = await summarizeDocuments(database, fts5SearchIndex, { ...QUERY, filter: 'open' });

  expect(summary).toMatchObject({
    agingCurrent: '1.00',
    aging30: '25.00',
    aging60: '31.00',
    aging90: '90.00',
    agingOver: '91.00',
    postedBalance: '238.00',
    unpostedBalance: '7.00',
  });
});

test("a quote's id finds the order that it became", async () => {
  await insertDocuments({ number: '0001184', kind: 'order' });

  const details = await findDocumentDetails(database, '01-BAYVIEW:quote:0001184');

  expect(details?.document.id).toBe('01-BAYVIEW:order:0001184');
});
