import { i18n } from '.';

// Hermes has no Intl.PluralRules. i18next then uses one and other, which covers both languages.
beforeAll(() => Object.assign(Intl, { PluralRules: undefined }));

test.each([
  [1, 'cada día'],
  [7, 'cada 7 días'],
])('the Spanish plural of %i resolves without Intl.PluralRules', (count, expected) => {
  expect(i18n.t('customers.history.interval', { count, lng: 'es' })).toBe(expected);
});
