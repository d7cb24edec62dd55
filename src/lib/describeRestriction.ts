import type { SaleRestriction } from '@/domain/purchaseControl';
import { i18n } from '@/locales';

export function describeRestriction(restriction: SaleRestriction, name: string): string {
  return i18n.t(`editor.refusals.${restriction}`, { name });
}
