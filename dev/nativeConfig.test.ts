import { execFileSync } from 'node:child_process';

import english from '@/locales/en/native.json';
import spanish from '@/locales/es/native.json';

// The Info.plist and the Android manifest after every config plugin has run.
const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
)._internal.modResults;

test('each iOS permission has its English text', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(texts)).toEqual(english.ios);
});

test('each iOS permission has a Spanish text', () => {
  expect(Object.keys(spanish.ios)).toEqual(Object.keys(english.ios));
});

test('the iOS app adopts the scene life cycle, without which an Xcode 27 build does not launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

test('the Android manifest requests only permissions that the app uses', () => {
  const permissions: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];

  const names = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});
