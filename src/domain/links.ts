const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)(\S.*)$/i;
const BARE_WEB_ADDRESS = /^www\.\S+$/i;
// A slash belongs to the number only after an area code; elsewhere it starts a second number.
const PHONE_NUMBER =
  /(\+?\(?\d(?:[\d\s().\u2010-\u2015-]|\/(?=\d{3}\D?\d{4}\b))*\d)(?:[\s,]*(?:ext[a-z]*|x|#)[\s.:]*(\d+))?/i;

/** Returns the URL of an extra field's value, or null unless it is http, https, mailto or tel. */
export function parseSafeLink(value: string): string | null {
  const text = value.trim();
  if (BARE_WEB_ADDRESS.test(text)) return `https://${text}`;
  const [, scheme, rest] = SAFE_LINK.exec(text) ?? [];
  // Android matches schemes by case, and iOS refuses a URL with a space.
  return scheme && rest ? scheme.toLowerCase() + rest.replaceAll(' ', '%20') : null;
}

/** Returns the first number in `phone` without its punctuation, or null when it has none. */
export function parsePhoneNumber(phone: string) {
  const [, number, extension] = PHONE_NUMBER.exec(phone) ?? [];
  return number ? { number: number.replace(/[^+\d]/g, ''), extension } : null;
}

/** A comma makes the dialer pause before an extension. */
export function buildPhoneLink(phone: string): string | null {
  const parts = parsePhoneNumber(phone);
  return parts && `tel:${parts.number}${parts.extension ? `,${parts.extension}` : ''}`;
}

/** The ERP keeps several addresses in one field, separated by semicolons or commas. */
export function splitEmailAddresses(text: string): string[] {
  return text.split(/[;,\s]+/).filter((address) => address.includes('@'));
}
