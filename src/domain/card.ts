import { normalizeTypedText } from './typedText';

export interface CardExpiry {
  expiryMonth: number;
  expiryYear: number;
}

const EXPIRY = /^(0?[1-9]|1[0-2])[\s/.-]*(?:20)?(\d{2})$/;

/** Returns the digits of a number that passes the Luhn check, or null. */
export function parseCardNumber(text: string): string | null {
  const digits = normalizeTypedText(text).replace(/[\s-]/g, '');
  if (!/^\d{12,19}$/.test(digits)) return null;
  const checksum = [...digits].reverse().reduce((sum, character, index) => {
    const value = Number(character) * (index % 2 === 1 ? 2 : 1);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return checksum % 10 === 0 ? digits : null;
}

/** Reads `0329`, `3/29` or `03-2029`. Returns null for other text and for a month before `today`. */
export function parseCardExpiry(text: string, today: string): CardExpiry | null {
  const [, month, year] = EXPIRY.exec(normalizeTypedText(text).trim()) ?? [];
  if (!month || !year || `20${year}-${month.padStart(2, '0')}` < today.slice(0, 7)) return null;
  return { expiryMonth: Number(month), expiryYear: Number(`20${year}`) };
}

/** Groups the digits as they are printed on the card: 4-6-5 for American Express, else by four. */
export function formatCardNumber(text: string): string {
  const digits = normalizeTypedText(text).replace(/\D/g, '');
  const groups = /^3[47]/.test(digits)
    ? [digits.slice(0, 4), digits.slice(4, 10), digits.slice(10)]
    : (digits.match(/\d{1,4}/g) ?? []);
  return groups.join(' ').trim();
}

/** Inserts the slash, which a number pad lacks, after the month. */
export function formatCardExpiry(text: string): string {
  return text.replace(/^(0[1-9]|1[0-2]|[2-9])(\d+)$/, '$1/$2');
}
