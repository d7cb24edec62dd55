import { renderItemsTab } from '@dev/testing/catalog';
import { buildUser } from '@dev/testing/factories';
import { pressButton } from '@dev/testing/userActions';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Database } from '@/lib/db/database';
import * as schema from '@/lib/db/schema';
import { getDraft } from '@/stores/draft';
import { useSettings } from '@/stores/settings';

const BUYER = buildUser({
  role: 'portal',
  allowedCustomerIds: ['01-BAYVIEW'],
  permissions: ['create_order', 'view_orders'],
});

async function seedDetails(database: Database) {
  await database.insert(schema.priceRules).values([
    {
      id: '1',
      scope: 'customerItem',
      customerId: '01-BAYVIEW',
      itemCode: 'COF-ESP-5',
      method: 'discountPct',
      value: '10',
      breakQty: '0',
    },
    {
      id: '2',
      scope: 'item',
      itemCode: 'SYR-VAN',
      method: 'fixed',
      value: '7.50',
      breakQty: '11.000001',
    },
  ]);
  await database.insert(schema.warehouses).values({ id: '000', name: 'Portland' });
  await database.insert(schema.warehouseQuantities).values({
    id: '1',
    itemCode: 'COF-ESP-5',
    warehouse: '000',
    onHand: '240',
    onOrder: '36',
    committed: '30',
    backOrdered: '6',
  });
  await database.insert(schema.purchaseHistory).values({
    id: '1',
    customerId: '01-BAYVIEW',
    itemCode: 'COF-ESP-5',
    purchaseCount: 1,
    lastDate: '2020-09-02',
    lastQty: '10',
    lastUnitPrice: '41.00',
    usualQty: '10',
  });
}

async function openItem(description: string, options: Parameters<typeof renderItemsTab>[0] = {}) {
  await renderItemsTab({ seedDatabase: seedDetails, ...options });
  await pressButton(new RegExp(description));
  await screen.findByText('Details');
}

beforeEach(() => useSettings.setState({ showSrp: true }));

test("shows a buyer's last purchase", async () => {
  await openItem('Espresso Roast', { user: BUYER });
  expect(screen.getByText('10 on Sep 2, 2020 at $41.00')).toBeOnTheScreen();
});

test("shows a chosen customer's price with its reason, until the customer is cleared", async () => {
  await openItem('Espresso Roast');
  await pressButton('Choose a customer for their price');
  await pressButton(/Bayview Café/);
  expect(await screen.findByText('Customer price · 10% off · Retail $64.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add · $43.20' })).toBeEnabled();

  await pressButton('Clear customer');
  expect(await screen.findByText('Standard price · Retail $64.00')).toBeOnTheScreen();
});

test('leaves out the retail price when the setting is off', async () => {
  useSettings.setState({ showSrp: false });
  await openItem('Espresso Roast');
  expect(screen.getByText('Standard price')).toBeOnTheScreen();
});

test('shows the stock of each warehouse', async () => {
  await openItem('Espresso Roast');
  expect(
    screen.getByLabelText('Portland: 204 available, 240 on hand, 36 on order, 6 back-ordered'),
  ).toBeOnTheScreen();
});

test('shows a portal buyer their own price, without a customer choice', async () => {
  await openItem('Espresso Roast', { user: BUYER });
  expect(screen.getByText('Price for Bayview Café')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Price for Bayview Café' })).toBeNull();
});

test('leaves out the stock without the permission to view it', async () => {
  await openItem('Espresso Roast', { user: BUYER });
  expect(screen.queryByText('Portland')).toBeNull();
});

test('has no Add for a user who may create no transaction', async () => {
  await openItem('Espresso Roast', { user: buildUser({ permissions: ['view_all_items'] }) });
  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
});

test("leaves out another customer's alias", async () => {
  await openItem('Espresso Roast', {
    seedDatabase: (database) =>
      database
        .insert(schema.itemAliases)
        .values({ id: '9', itemCode: 'COF-ESP-5', alias: 'DOCK-1', customerId: '01-DOCK' }),
  });
  expect(screen.getByText('036000291452')).toBeOnTheScreen();
  expect(screen.queryByText(/DOCK-1/)).toBeNull();
});

test('says why an inactive item cannot be added', async () => {
  await openItem('Hazelnut Syrup');
  expect(screen.getByText('Hazelnut Syrup is no longer sold.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('says why a blocked item cannot be added', async () => {
  await openItem('Vanilla Syrup', {
    user: BUYER,
    async seedDatabase(database) {
      await database.insert(schema.erpOptions).values({
        id: '1',
        priceDecimals: 2,
        purchaseControlMode: 'deny',
        purchaseControlBasis: 'customer',
        canCreateInvoices: false,
      });
      await database
        .insert(schema.purchaseControls)
        .values({ id: '1', customerId: '01-BAYVIEW', itemCode: 'SYR-VAN' });
    },
  });
  expect(screen.getByText("This customer can't buy Vanilla Syrup.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('adds the quantity of a pressed break to a new draft', async () => {
  await openItem('Vanilla Syrup', { user: BUYER });
  await userEvent.press(screen.getByRole('radio', { name: '12 or more at $7.50' }));
  await pressButton('Add · $90.00');
  await waitFor(() =>
    expect(getDraft()?.lines).toMatchObject([
      { itemCode: 'SYR-VAN', qty: '12', unitPrice: '7.50' },
    ]),
  );
});

test("prices an addition together with the open draft's line", async () => {
  await openItem('Vanilla Syrup', { user: BUYER });
  await userEvent.type(screen.getByLabelText('Quantity of Vanilla Syrup'), '1');
  await pressButton('Add · $88.00');
  await pressButton('Back');
  expect(await screen.findByText('Your open transaction already has 11.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add · $82.50' })).toBeEnabled();
});
