import {
  buildBalance,
  buildCardPayment,
  buildCompanySettings,
  buildCustomer,
  buildItem,
  buildTransaction,
} from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton, pressButtons, pressTab } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { getToday } from '@/domain/dates';
import type { CompanySettingsRow, Recalculation } from '@/lib/api/generated';
import {
  cardPayments,
  companySettings,
  customerBalances,
  customers,
  items,
  transactions,
} from '@/lib/db/schema';
import { useConnectivity } from '@/stores/connectivity';
import { getDraft, updateDraft } from '@/stores/draft';

const ERP_TOTALS = {
  subtotal: '48.00',
  discount: '0.00',
  tax: '3.84',
  freight: '0.00',
  total: '51.84',
};

interface ReviewOptions {
  company?: Partial<CompanySettingsRow>;
  chargedAmount?: string;
  balance?: Parameters<typeof buildBalance>[0];
}

/** Opens Review offline for one 48.00 line. The test answers each recalculation itself. */
async function openReview({ company, chargedAmount, balance }: ReviewOptions = {}) {
  const requests: {
    timeout?: number;
    reply: (data: Recalculation) => void;
    fail: (error: Error) => void;
  }[] = [];
  const record = buildTransaction({ state: 'draft', orderDate: getToday(), shipDate: getToday() });
  await renderApp({
    services: {
      httpAdapter: (config: InternalAxiosRequestConfig) =>
        new Promise((resolve, fail) => {
          if (!config.url?.endsWith('/recalc')) return;
          const reply = (data: Recalculation) =>
            resolve({ data, status: 200, statusText: '', headers: {}, config });
          requests.push({ timeout: config.timeout, reply, fail });
        }),
    },
    async seedDatabase(database) {
      await database.insert(companySettings).values(buildCompanySettings(company));
      await database.insert(customers).values(buildCustomer());
      await database.insert(items).values(buildItem());
      await database.insert(transactions).values(record);
      if (balance) await database.insert(customerBalances).values(buildBalance(balance));
      if (!chargedAmount) return;
      await database.insert(cardPayments).values(buildCardPayment({ amount: chargedAmount }));
    },
  });
  await pressTab('Transactions');
  await pressButtons(/Bayview Café/, 'Edit', 'Review');
  await screen.findByText('Review order');
  return requests;
}

async function connectDevice() {
  await act(async () => useConnectivity.setState({ isConnected: true }));
  await screen.findByText('Checking with Sage 100…');
}

test('Review lists the lines', async () => {
  await openReview();

  expect(await screen.findByText('COF-ESP-5 · 1 × $48.00')).toBeOnTheScreen();
});

test('a change of the delivery returns to the editor, which validates it', async () => {
  await openReview();

  await pressButtons(/^Ships/, 'Done');

  expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

test('offline totals are marked as an estimate', async () => {
  await openReview();

  expect(screen.getByText('Estimate')).toBeOnTheScreen();
});

test("the ERP's totals replace the estimate", async () => {
  const requests = await openReview();
  await connectDevice();

  requests[0]?.reply({ unitPrices: ['48.00'], totals: ERP_TOTALS });

  expect(await screen.findByText('$51.84')).toBeOnTheScreen();
  expect(screen.queryByText('Estimate')).toBeNull();
});

test('a recalculation times out after 45 seconds', async () => {
  const requests = await openReview();

  await connectDevice();

  expect(requests.map((request) => request.timeout)).toEqual([45_000]);
});

test('a failed recalculation shows its code and keeps the last totals', async () => {
  const requests = await openReview();
  await connectDevice();
  requests[0]?.reply({ unitPrices: ['48.00'], totals: ERP_TOTALS });
  await pressButton('Recalculate');

  requests[1]?.fail(new AxiosError('timeout', 'ETIMEDOUT'));

  expect(await screen.findByText(/code timeout/)).toBeOnTheScreen();
  expect(screen.getByText('$51.84')).toBeOnTheScreen();
});

test('a reply for a draft that has changed since is discarded', async () => {
  const requests = await openReview();
  await connectDevice();
  await act(async () => updateDraft({ freight: '10.00' }));

  requests[0]?.reply({ unitPrices: ['48.00'], totals: ERP_TOTALS });
  requests[1]?.fail(new AxiosError('timeout', 'ETIMEDOUT'));

  await screen.findByText(/code timeout/);
  expect(screen.queryByText('$51.84')).toBeNull();
});

test("the ERP's other price changes the line only when it is accepted", async () => {
  const requests = await openReview();
  await connectDevice();
  requests[0]?.reply({ unitPrices: ['52.00'], totals: ERP_TOTALS });
  await screen.findByText('Was $48.00');
  expect(getDraft()?.lines[0]?.unitPrice).toBe('48.00');

  await pressButton('Accept new prices');

  expect(getDraft()?.lines[0]?.unitPrice).toBe('52.00');
});

test('a required signature comes before Save', async () => {
  await openReview({ company: { requireSignature: true } });

  expect(screen.getByRole('button', { name: 'Capture signature' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save order' })).toBeNull();
});

test('print and e-mail are hidden when the company disables them', async () => {
  await openReview({ company: { allowPrintEmail: false } });

  expect(screen.queryByRole('button', { name: 'Print or share' })).toBeNull();
  expect(screen.queryByText('E-mail a confirmation')).toBeNull();
});

test('a total below the charged amount cannot be saved', async () => {
  await openReview({ chargedAmount: '75.00' });

  expect(screen.getByRole('button', { name: 'Save order' })).toBeDisabled();
});

test('the card form names a failed credit check before a card is typed', async () => {
  await openReview({ balance: { creditLimit: '100.00', balance: '90.00' } });
  await connectDevice();

  await pressButton('Add payment');
  await pressTab('Card');

  expect(
    await screen.findByText("A card can't be charged for this yet. Over the credit limit."),
  ).toBeOnTheScreen();
});

test.each([
  ['50', 'The payment is more than the $48.00 left to pay.'],
  ['forty', "“forty” isn't a number that can be used here."],
])('the payment amount "%s" is refused with "%s"', async (amount, expectedMessage) => {
  await openReview();
  await pressButton('Add payment');
  await fillField('Amount', amount);

  await pressButton('Add payment');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
