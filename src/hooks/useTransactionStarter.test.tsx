import { seedPricedCatalog } from '@dev/testing/editor';
import { renderApp } from '@dev/testing/renderApp';
import { pressButtons } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

import { useSettings } from '@/stores/settings';

afterEach(() => act(() => useSettings.setState({ itemListDefault: 'none' })));

async function startOrder(itemListDefault: 'select' | 'lastPurchase' | 'none') {
  useSettings.setState({ itemListDefault });
  await renderApp({ seedDatabase: seedPricedCatalog });
  await pressButtons('New Transaction', /Bayview Café/);
}

test.each([
  ['select', 'All items'],
  ['lastPurchase', 'Last purchases'],
] as const)('the default item list %s opens a new transaction on "%s"', async (setting, name) => {
  await startOrder(setting);

  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

test('without a default item list, a new transaction opens on its lines', async () => {
  await startOrder('none');

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
});
