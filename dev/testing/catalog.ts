import { screen } from '@testing-library/react-native';

import type { Database } from '@/lib/db/database';
import { customers, itemAliases, items } from '@/lib/db/schema';

import { buildCustomer, buildItem } from './factories';
import { renderApp } from './renderApp';
import { pressTab } from './userActions';

/** Stores Bayview Café and three items, two of which share the alias SYRUP. */
export async function seedCatalog(database: Database): Promise<void> {
  await database.insert(customers).values(buildCustomer());
  await database.insert(items).values([
    buildItem({ srp: '64.00' }),
    buildItem({ id: 'SYR-VAN', description: 'Vanilla Syrup', priceBase: '8.00' }),
    buildItem({
      id: 'SYR-HAZ',
      description: 'Hazelnut Syrup',
      priceBase: '8.00',
      isInactive: true,
    }),
  ]);
  await database.insert(itemAliases).values([
    { id: '1', itemCode: 'COF-ESP-5', alias: '036000291452' },
    { id: '2', itemCode: 'SYR-VAN', alias: '614141000036' },
    { id: '3', itemCode: 'SYR-VAN', alias: 'SYRUP' },
    { id: '4', itemCode: 'SYR-HAZ', alias: 'SYRUP' },
  ]);
}

/** Renders the app on the Items tab, over the catalog and whatever `seedDatabase` adds. */
export async function renderItemsTab(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    ...options,
    async seedDatabase(database) {
      await seedCatalog(database);
      await options.seedDatabase?.(database);
    },
  });
  await pressTab('Items');
  await screen.findByText('Vanilla Syrup');
  return app;
}
