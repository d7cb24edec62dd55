import { i18n } from '@/locales';
import type { en } from '@/locales/en';

/** Each company defines its own unit of measure codes. These are the customary ones. */
const UNITS_BY_CODE: Record<string, keyof typeof en.items.perUnit> = {
  BAG: 'bag',
  BOX: 'box',
  CASE: 'case',
  CS: 'case',
  DOZ: 'dozen',
  EA: 'each',
  EACH: 'each',
  GAL: 'gallon',
  HOUR: 'hour',
  HR: 'hour',
  LB: 'pound',
  PACK: 'pack',
  PK: 'pack',
  ROLL: 'roll',
};

/** For example "per bag". A `unitCode` without a translation is shown as a code. */
export function describePriceUnit(unitCode: string): string {
  const unit = UNITS_BY_CODE[unitCode.toUpperCase()];
  return unit ? i18n.t(`items.perUnit.${unit}`) : i18n.t('items.perUnitCode', { unitCode });
}
