import type { OfflinePayment } from '@/domain/draft';
import { i18n } from '@/locales';

import type { CardPaymentRow } from './api/generated';

export function describePayment(payment: OfflinePayment | CardPaymentRow): string {
  if ('lastFourDigits' in payment)
    return i18n.t('checkout.payment.cardEnding', { digits: payment.lastFourDigits });
  if (payment.method === 'cash') return i18n.t('checkout.payment.methods.cash');
  return i18n.t('checkout.payment.checkNumbered', { number: payment.checkNumber });
}
