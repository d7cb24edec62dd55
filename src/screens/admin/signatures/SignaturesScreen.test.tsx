import {
  buildResponse,
  buildSubmissionPage,
  openAdministration,
  renderWithResponses,
} from '@dev/testing/administration';
import { pressButtons } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import type { AdminSignatureDetail } from '@/lib/api/generated';

const SIGNATURE: AdminSignatureDetail = {
  id: 'signature-1',
  signer: 'Luis Ortega',
  signedAt: '2027-03-12T17:00:00Z',
  signedTotal: '548.00',
  customerId: '01-BAYVIEW',
  customerName: 'Bayview Café',
  userName: 'Dana Reyes',
  transactionLocalId: 'invoice-1',
  orderNumber: null,
  erpNumber: '0001184',
  transactionType: 'invoice',
  pngBase64: 'iVBORw0KGgo=',
};

function renderWithSignatures(...signatures: AdminSignatureDetail[]) {
  const submissionPage = buildSubmissionPage({ signatureId: 'signature-1' });
  return renderWithResponses({
    'GET /admin/signatures': buildResponse({ signatures, nextOffset: null }),
    'GET /admin/signatures/signature-1': buildResponse(SIGNATURE),
    'GET /admin/submissions': buildResponse(submissionPage),
  });
}

test('a signature in the list opens with its image', async () => {
  await renderWithSignatures(SIGNATURE);

  await openAdministration(/^Signatures/, /Invoice 0001184/);

  expect(await screen.findByLabelText(/Signature of Luis Ortega/)).toHaveProp('source', {
    uri: 'data:image/png;base64,iVBORw0KGgo=',
  });
});

test('a submission leads to the signer and the signed total', async () => {
  await renderWithSignatures(SIGNATURE);
  await openAdministration(/^Submissions/);

  await pressButtons('View signature');

  expect(await screen.findByText(/Luis Ortega.*\$548\.00/)).toBeOnTheScreen();
});

test('without signatures, the list says where they come from', async () => {
  await renderWithSignatures();

  await openAdministration(/^Signatures/);

  expect(await screen.findByText('No signatures yet')).toBeOnTheScreen();
});
