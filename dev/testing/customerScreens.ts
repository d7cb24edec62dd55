import { screen } from '@testing-library/react-native';

import type { Database } from '@/lib/db/database';
import { customers } from '@/lib/db/schema';

import { buildCustomer } from './factories';
import { renderApp } from './renderApp';
import { pressButton, pressTab } from './userActions';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Renders the app with Bayview Café, besides the rows of `options.seedDatabase`. */
export function renderWithCustomer(options: RenderOptions = {}) {
  async function seedDatabase(database: Database) {
    await options.seedDatabase?.(database);
    await database.insert(customers).values(buildCustomer()).onConflictDoNothing();
  }
  return renderApp({ ...options, seedDatabase });
}

export async function renderCustomerList(options?: RenderOptions) {
  const app = await renderWithCustomer(options);
  await pressTab('Customers');
  return app;
}

export async function renderCustomerDetail(options?: RenderOptions) {
  const app = await renderCustomerList(options);
  await pressButton(/Bayview Café/);
  await screen.findByRole('button', { name: 'Call' });
  return app;
}
