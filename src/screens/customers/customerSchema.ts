import type { TFunction } from 'i18next';
import { z } from 'zod';

import { buildPhoneLink } from '@/domain/links';
import { normalizeTypedText } from '@/domain/typedText';

const cleanText = (text: string) => normalizeTypedText(text).replace(/\s+/g, ' ').trim();

function hasOnlyEmailAddresses(text: string): boolean {
  const addresses = text.split(/[;, ]+/).filter(Boolean);
  return addresses.every(
    (address) => z.regexes.unicodeEmail.test(address) && /@.+\./.test(address),
  );
}

/** The lengths are those of Sage 100's columns. */
export function buildCustomerSchema(t: TFunction) {
  const buildText = (maxLength: number) =>
    z
      .string()
      .overwrite(cleanText)
      .max(maxLength, t('customers.form.errors.tooLong', { maxLength }));
  const buildCode = (maxLength: number, message: string) =>
    z.string().trim().toUpperCase().max(maxLength, message);

  return z.object({
    name: buildText(50).min(1, t('customers.form.errors.name')),
    phone: buildText(20).refine(
      (phone) => phone === '' || buildPhoneLink(phone) !== null,
      t('customers.form.errors.phone'),
    ),
    email: buildText(250).refine(hasOnlyEmailAddresses, t('customers.form.errors.email')),
    address1: buildText(40),
    address2: buildText(40),
    city: buildText(30),
    addressState: buildCode(2, t('customers.form.errors.state')),
    zip: buildText(10).toUpperCase(),
    country: buildCode(3, t('customers.form.errors.country')),
    salespersonCode: z.string().min(1, t('errors.salesperson_required')),
    taxSchedule: z.string(),
    termsCode: z.string(),
    priceLevel: z.string(),
  });
}
