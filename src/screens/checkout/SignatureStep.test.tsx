import { seedPricedCatalog } from '@dev/testing/editor';
import { buildLine, buildTransaction, SIGNATURE } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { pressButtons, pressTab } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import { getToday } from '@/domain/dates';
import { signatures, transactions } from '@/lib/db/schema';

async function reviewSignedOrder({ isSubmitted }: { isSubmitted: boolean }) {
  const lines = [buildLine({ itemCode: 'TEA-CHAI', unitPrice: '20.00' })];
  const record = buildTransaction({ lines, signature: SIGNATURE, shipDate: getToday() });
  await renderApp({
    async seedDatabase(database) {
      await seedPricedCatalog(database);
      await database.insert(transactions).values(record);
      if (!isSubmitted) return;
      await database
        .insert(signatures)
        .values({ ...SIGNATURE, customerId: record.customerId, state: 'synced' });
    },
  });
  await pressTab('Transactions');
  await pressButtons(/Bayview Café/, 'Edit', 'Review');
  await screen.findByText('Review order');
}

test('a signature can be cleared until it is submitted', async () => {
  await reviewSignedOrder({ isSubmitted: false });

  expect(await screen.findByRole('button', { name: 'Clear' })).toBeOnTheScreen();
});

test('a submitted signature cannot be cleared', async () => {
  await reviewSignedOrder({ isSubmitted: true });

  expect(screen.getByLabelText('Signature of Luis Ortega')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});
