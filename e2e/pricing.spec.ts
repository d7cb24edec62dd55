import { readdirSync, readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import logins from '../dev/logins.json';
import { openNodeSqlite } from '../dev/stand-ins/nodeSqlite';
import { buildDraft } from '../dev/testing/factories';
import { addCalendarDays, getToday } from '../src/domain/dates';
import { createLine } from '../src/domain/draftLines';
import { getDisplayedBreakQty } from '../src/domain/pricing';
import { createApiClient } from '../src/lib/api/client';
import { createSession, recalculateTransaction } from '../src/lib/api/generated';
import { buildTransactionContent } from '../src/lib/api/transactionContent';
import { createDatabase } from '../src/lib/db/database';
import { loadDraftItems } from '../src/lib/db/draftDefaults';
import { calculateDraftTotals, loadTotalsBasis } from '../src/lib/db/draftTotals';
import { customers, items } from '../src/lib/db/schema';
import { fts5SearchIndex } from '../src/lib/db/search/fts5';
import { applyPage } from '../src/lib/sync/applyPage';
import { pullPages } from '../src/lib/sync/pull';
import { expect, test } from './support/fixtures';

const MIGRATION_DIRECTORY = 'src/lib/db/migrations';

/** Playwright cannot import the app's bundled migrations, so this runs their files. */
async function createEmptyDatabase() {
  const database = createDatabase(openNodeSqlite());
  for (const fileName of readdirSync(MIGRATION_DIRECTORY).filter((name) => name.endsWith('.sql'))) {
    const migration = readFileSync(`${MIGRATION_DIRECTORY}/${fileName}`, 'utf8');
    for (const statement of migration.split('--> statement-breakpoint'))
      await database.run(sql.raw(statement));
  }
  return database;
}

async function syncRepAccount(serverUrl: string) {
  const { userName = '', password = '' } = logins.find(({ role }) => role === 'rep') ?? {};
  const { data: session } = await createSession({
    client: createApiClient({ serverUrl, adapter: 'http' }),
    body: { userName, password, deviceName: 'Node' },
  });
  const client = createApiClient({ serverUrl, adapter: 'http', getToken: () => session.token });
  const database = await createEmptyDatabase();
  const account = { key: 'test', serverUrl, database, client, searchIndex: fts5SearchIndex };
  await pullPages(account, 'all', async (page) => void (await applyPage(database, page, 'all')));
  return account;
}

test("the device's prices and totals equal the ERP's for every customer and item", async ({
  server,
}) => {
  const { database, client } = await syncRepAccount(server.url);
  const catalog = await database.select({ itemCode: items.id }).from(items);
  const activeCustomers = (await database.select().from(customers)).filter(
    ({ status }) => status === 'active',
  );
  expect(activeCustomers.length).toBeGreaterThan(50);

  for (const [seed, customer] of activeCustomers.entries()) {
    const sampleIntegers = (min: number, max: number, numRuns: number) =>
      fc.sample(fc.noBias(fc.integer({ min, max })), { seed, numRuns });
    const [dayOffset = 0] = sampleIntegers(-45, 45, 1);
    const quantities = sampleIntegers(1, 120, catalog.length);
    const orderDate = addCalendarDays(getToday(), dayOffset);
    const header = buildDraft({
      customerId: customer.id,
      shipToCode: customer.primaryShipToCode,
      discountPct: customer.discountPct,
      orderDate,
      shipDate: orderDate,
    });
    const saleItems = [...(await loadDraftItems(database, header, catalog)).values()];
    // Each item at a random quantity, and on both sides of each break.
    const lines = saleItems
      .filter((item) => !item.restriction)
      .flatMap((item, index) => {
        const breaks = item.tiers.slice(1).map((tier) => Number(getDisplayedBreakQty(tier)));
        return [quantities[index], ...breaks, ...breaks.map((qty) => qty - 1)]
          .filter(Boolean)
          .map((qty) => createLine('', item, String(qty), '000'));
      });
    const draft = { ...header, lines };

    const { data } = await recalculateTransaction({ client, body: buildTransactionContent(draft) });

    const labelPrices = (unitPrices: string[]) =>
      lines.map((line, index) => `${line.qty} ${line.itemCode} at ${Number(unitPrices[index])}`);
    expect(labelPrices(lines.map((line) => line.unitPrice)), customer.id).toEqual(
      labelPrices(data.unitPrices),
    );
    const totals = calculateDraftTotals(draft, await loadTotalsBasis(database, draft));
    expect(totals, customer.id).toEqual(data.totals);
  }
});
