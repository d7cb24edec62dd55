import type { TransactionType } from '@/domain/draft';
import { i18n } from '@/locales';

/** For example "Order 0001184", or "Order" before the ERP has numbered it. */
export function describeTransaction(type: TransactionType, erpNumber: string | null): string {
  return [i18n.t(`common.types.${type}`), erpNumber].filter(Boolean).join(' ');
}
