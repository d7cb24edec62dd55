import {
  buildResponse,
  openAdministration,
  renderWithResponses,
} from '@dev/testing/administration';
import { fillField, pressButtons } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

test('codes are saved in upper case, and ship days as a number', async () => {
  const { sentBodies } = await renderWithResponses({ 'PUT /admin/company': buildResponse({}) });
  await openAdministration(/^Company settings/);

  await fillField('Currency', 'cad');
  await fillField('Days until the ship date', ' 3 ');
  await pressButtons('Save');

  await screen.findByText('Company settings saved');
  expect(sentBodies['PUT /admin/company']).toMatchObject({ currency: 'CAD', shipDays: 3 });
});

test.each(['', '1.5', '-1', '366'])('the ship days "%s" are refused', async (text) => {
  await renderWithResponses();
  await openAdministration(/^Company settings/);

  await fillField('Days until the ship date', text);
  await pressButtons('Save');

  expect(await screen.findByText('Enter a whole number from 0 to 365.')).toBeOnTheScreen();
});
