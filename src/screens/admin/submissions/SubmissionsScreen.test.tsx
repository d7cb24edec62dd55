import { buildErrorResponse } from '@dev/api/routes';
import {
  buildResponse,
  buildSubmissionPage,
  openAdministration,
  renderWithResponses,
} from '@dev/testing/administration';
import { pressButtons } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import type { AdminSubmission } from '@/lib/api/generated';

const RESOLVE_ROUTE = 'POST /admin/submissions/order-1/resolve';
const IN_REVIEW: Partial<AdminSubmission> = {
  state: 'review',
  version: 3,
  reservedNumber: '0001184',
  actions: ['link', 'createNew', 'retry', 'cancel'],
};

async function openSubmission(fields: Partial<AdminSubmission>, response = buildResponse({})) {
  const app = await renderWithResponses({
    'GET /admin/submissions': buildResponse(buildSubmissionPage(fields)),
    [RESOLVE_ROUTE]: response,
  });
  await openAdministration(/^Submissions/);
  return app;
}

test('a changed price shows its old and new value', async () => {
  const priceChange = { lineIndex: 0, itemCode: 'SYR-VAN', oldPrice: '8', newPrice: '9.5' };

  await openSubmission({ errorCode: 'price_changed', priceChanges: [priceChange] });

  expect(await screen.findByText(/SYR-VAN: was \$8\.00, now \$9\.50/)).toBeOnTheScreen();
});

test('Create again warns of a duplicate before it sends anything', async () => {
  const { sentBodies } = await openSubmission(IN_REVIEW);

  await pressButtons('Create again');

  await screen.findByText(/Bayview Café gets it twice/);
  expect(sentBodies).toEqual({});
});

test('a cancellation names the version that the administrator saw', async () => {
  const { sentBodies } = await openSubmission(IN_REVIEW);

  await pressButtons('More actions', 'Cancel it', 'Cancel it');

  await screen.findByText('Submission cancelled');
  expect(sentBodies[RESOLVE_ROUTE]).toEqual({ action: 'cancel', version: 3 });
});

test('a number that Sage 100 lacks keeps the link dialog open with the reason', async () => {
  await openSubmission(IN_REVIEW, buildErrorResponse(422, 'erp_record_not_found'));

  await pressButtons('Link', 'Link');

  await screen.findByText('Sage 100 has no such number for this customer.');
  expect(screen.getByLabelText('Sage 100 number')).toHaveDisplayValue('0001184');
});

test('the review of a converted quote asks for its payment to be checked', async () => {
  await openSubmission({ ...IN_REVIEW, errorParams: { quoteNumber: '0001001' } });

  expect(await screen.findByText(/^Quote 0001001 is now an order, but may lack/)).toBeOnTheScreen();
});
