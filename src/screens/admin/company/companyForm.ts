import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_SHIP_DAYS } from '@/domain/dates';
import { buildIntegerSchema } from '@/lib/forms';

export function buildCompanySchema(t: TFunction) {
  const code = z.string().trim().toUpperCase();
  const paymentType = code.min(1, t('admin.required'));
  return z.object({
    name: z.string().trim().min(1, t('admin.required')),
    currency: code.regex(/^[A-Z]{3}$/, t('admin.company.hints.currency')),
    checkCredit: z.boolean(),
    warnDuplicateItems: z.boolean(),
    allowPrintEmail: z.boolean(),
    requireWarehouse: z.boolean(),
    requireSignature: z.boolean(),
    shipDays: buildIntegerSchema(t, 0, MAX_SHIP_DAYS),
    defaultTaxSchedule: z.string(),
    defaultTermsCode: z.string(),
    defaultPriceLevel: code,
    cashPaymentType: paymentType,
    checkPaymentType: paymentType,
    cardPaymentType: paymentType,
  });
}
