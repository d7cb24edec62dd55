import {
  buildResponse,
  openAdministration,
  renderWithResponses,
} from '@dev/testing/administration';
import { pressButtons } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import type { UnresolvedPaymentRow } from '@/lib/api/generated';

const RESOLVE_ROUTE = 'POST /admin/payments/payment-1/resolution';

async function openPayment(fields: Partial<UnresolvedPaymentRow>) {
  const payment: UnresolvedPaymentRow = {
    id: 'payment-1',
    transactionLocalId: 'order-1',
    amount: '75.00',
    status: 'pending',
    lastFourDigits: '1111',
    message: '',
    createdAt: '2027-03-12T17:00:00Z',
    userName: 'Dana Reyes',
    customerId: '01-BAYVIEW',
    customerName: 'Bayview Café',
    transactionType: 'order',
    orderNumber: '0001184',
    authorizationNumber: '',
    submissionState: null,
    isRecovered: false,
    isCorrectable: false,
    ...fields,
  };
  const app = await renderWithResponses({
    'GET /admin/payments': buildResponse([payment]),
    [RESOLVE_ROUTE]: buildResponse(payment),
  });
  await openAdministration(/^Card payments/);
  return app;
}

test.each([
  ['pending', 'Not charged', 'notCharged'],
  ['approved', 'Mark as voided', 'voided'],
] as const)('a payment that is %s is resolved with "%s"', async (status, label, outcome) => {
  const { sentBodies } = await openPayment({ status });

  await pressButtons(label, label);

  await screen.findAllByText('Payment updated');
  expect(sentBodies[RESOLVE_ROUTE]).toEqual({ outcome });
});

test("an approval needs both of the processor's references", async () => {
  await openPayment({ status: 'pending' });

  await pressButtons('It was approved', 'Save');

  expect(await screen.findAllByText('Fill in this field.')).toHaveLength(2);
});

test('a payment that a restore lost says who reported it', async () => {
  await openPayment({ isRecovered: true });

  expect(await screen.findByText(/Dana Reyes took this payment/)).toBeOnTheScreen();
});

test('a lost payment of a booked transaction must be entered in Sage 100', async () => {
  await openPayment({ isRecovered: true, submissionState: 'synced' });

  expect(await screen.findByText(/doesn't show it, enter it there/)).toBeOnTheScreen();
});

test('references that Sage 100 refused can be entered again', async () => {
  await openPayment({ status: 'approved', submissionState: 'failed', isCorrectable: true });

  await pressButtons('Correct references');

  expect(await screen.findByLabelText('Transaction ID')).toBeOnTheScreen();
});
