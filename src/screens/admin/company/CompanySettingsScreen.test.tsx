import {
  buildResponse,
  openAdministration,
  renderWithResponses,
} from '@dev/testing/administration';
import { fillField, pressButtons } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

test.each([
  ['Currency', 'cad', { currency: 'CAD' }],
  ['Days until the ship date', ' 3 ', { shipDays: 3 }],
])('the %s "%s" is saved as %j', async (label, text, expectedValues) => {
  const { sentBodies } = await renderWithResponses({ 'PUT /admin/company': buildResponse({}) });
  await openAdministration(/^Company settings/);

  await fillField(label, text);
  await pressButtons('Save');

  await screen.findByText('Company settings saved');
  expect(sentBodies['PUT /admin/company']).toMatchObject(expectedValues);
});

test.each(['', '1.5', '-1', '366'])('the ship days "%s" are refused', async (text) => {
  await renderWithResponses();
  await openAdministration(/^Company settings/);

  await fillField('Days until the ship date', text);
  await pressButtons('Save');

  expect(await screen.findByText('Enter a whole number from 0 to 365.')).toBeOnTheScreen();
});
