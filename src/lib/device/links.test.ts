import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

import { composeEmail, openLink, openMap } from './links';

jest.mock('expo-linking');
jest.mock('expo-mail-composer');

const ADDRESS = '410 Marine Drive #2, Astoria';

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('field scenario 20: the iOS map link keeps the name as text', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await openMap('Smith & Sons <West>', ADDRESS);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://maps.apple.com/?address=410%20Marine%20Drive%20%232%2C%20Astoria&q=Smith%20%26%20Sons%20%3CWest%3E',
  );
});

test('field scenario 20: the Android map link keeps the name as text', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openMap('Smith & Sons <West>', ADDRESS);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'geo:0,0?q=410%20Marine%20Drive%20%232%2C%20Astoria(Smith%20%26%20Sons%20%3CWest%3E)',
  );
});

test('parentheses in a name do not end the label of an Android map link', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openMap('Dock (East)', 'Bend');

  expect(Linking.openURL).toHaveBeenCalledWith('geo:0,0?q=Bend(Dock%20%28East%29)');
});

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test.each(['tel:5035550142,12', 'https://example.com/menu'])(
    '%s is opened as is',
    async (url) => {
      await openLink(url);

      expect(Linking.openURL).toHaveBeenCalledWith(url);
    },
  );

  test('an e-mail opens the composer with its recipients', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);

    await composeEmail(['a@example.com', 'b@example.com']);

    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      recipients: ['a@example.com', 'b@example.com'],
    });
  });

  test('without a composer, an e-mail opens a link in which the address stays text', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false);

    await composeEmail(['a&b?@example.com']);

    expect(Linking.openURL).toHaveBeenCalledWith('mailto:a%26b%3F@example.com');
  });
});
