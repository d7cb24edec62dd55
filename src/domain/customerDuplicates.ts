import { parsePhoneNumber, splitEmailAddresses } from './links';
import { removeAccents, splitTokens } from './search';

export interface CustomerIdentity {
  name: string;
  phone: string;
  email: string;
}

type DuplicateReason = 'phone' | 'email' | 'name';

const GENERIC_WORDS = new Set(['the', 'and', 'y', 'inc', 'llc', 'ltd', 'co', 'corp', 'company']);
const MIN_PHONE_KEY_LENGTH = 7;
/** A North American number without its country code. */
const MAX_PHONE_KEY_LENGTH = 10;

/** Returns the words that tell one business from another, without case or accents. */
export function listNameWords(name: string): string[] {
  const words = splitTokens(removeAccents(name).replace(/['’.]/g, ''));
  return words.filter((word) => !GENERIC_WORDS.has(word));
}

/** Returns the digits to compare, or an empty string for fewer than seven. */
export function getPhoneKey(phone: string): string {
  const digits = parsePhoneNumber(phone)?.number.replace('+', '') ?? '';
  return digits.length < MIN_PHONE_KEY_LENGTH ? '' : digits.slice(-MAX_PHONE_KEY_LENGTH);
}

/** One name has all the words of the other: `Bayview Cafe Inc` is like `Bayview Café`. */
function areNamesSimilar(firstName: string, secondName: string): boolean {
  const [firstWords, secondWords] = [listNameWords(firstName), listNameWords(secondName)];
  const sharedWordCount = firstWords.filter((word) => secondWords.includes(word)).length;
  const shorterCount = Math.min(firstWords.length, secondWords.length);
  // One shared word, such as `Market`, counts only when it is both names in full.
  if (shorterCount < 2) return shorterCount === 1 && firstWords.join() === secondWords.join();
  return sharedWordCount >= shorterCount;
}

export function findDuplicateReason(
  entry: CustomerIdentity,
  existing: CustomerIdentity,
): DuplicateReason | null {
  const phoneKey = getPhoneKey(entry.phone);
  const existingAddresses = splitEmailAddresses(existing.email.toLowerCase());
  const addresses = splitEmailAddresses(entry.email.toLowerCase());
  if (phoneKey && getPhoneKey(existing.phone).endsWith(phoneKey)) return 'phone';
  if (addresses.some((address) => existingAddresses.includes(address))) return 'email';
  return areNamesSimilar(entry.name, existing.name) ? 'name' : null;
}
