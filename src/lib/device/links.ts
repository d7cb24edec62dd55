import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** A `geo:` link reads parentheses as its label, and `encodeURIComponent` leaves them. */
function encodeGeoText(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Opens the device's map at `address`, with `name` on the pin. */
export function openMap(name: string, address: string): Promise<void> {
  return openLink(
    Platform.OS === 'android'
      ? `geo:0,0?q=${encodeGeoText(address)}(${encodeGeoText(name)})`
      : `https://maps.apple.com/?address=${encodeURIComponent(address)}&q=${encodeURIComponent(name)}`,
  );
}

export async function composeEmail(recipients: string[]): Promise<void> {
  if (await MailComposer.isAvailableAsync()) {
    await MailComposer.composeAsync({ recipients });
    return;
  }
  // The iOS composer needs an account in Apple Mail. A link opens the user's default mail app.
  const addresses = recipients.map((address) => encodeURIComponent(address).replace('%40', '@'));
  await openLink(`mailto:${addresses.join(',')}`);
}
