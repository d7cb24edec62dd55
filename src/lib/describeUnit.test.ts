import { i18n } from '@/locales';

import { describePriceUnit } from './describeUnit';

test.each([
  ['en', 'BAG', 'per bag'],
  ['es', 'BAG', 'por bolsa'],
  ['es', 'ea', 'por unidad'],
  ['es', 'PLT', 'por PLT'],
])('in %s, the unit code %s reads "%s"', async (language, unitCode, expectedText) => {
  await i18n.changeLanguage(language);

  expect(describePriceUnit(unitCode)).toBe(expectedText);
});
