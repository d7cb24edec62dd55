import type { SaleRestriction } from '@/domain/purchaseControl';
import { i18n } from '@/locales';

import type { Formatters } from './formatters';

export function describeRestriction(restriction: SaleRestriction, name: string): string {
  return i18n.t(`editor.refusals.${restriction}`, { name });
}

export function describeShortStock(availableQty: string, { formatNumber }: Formatters): string {
  if (availableQty === '0') return i18n.t('editor.line.outOfStock');
  return i18n.t('editor.line.shortStock', { qty: formatNumber(availableQty) });
}
