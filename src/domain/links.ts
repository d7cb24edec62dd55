const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)(\S.*)$/i;
const BARE_WEB_ADDRESS = /^www\.\S+$/i;

/** Returns the URL of an extra field's value, or null unless it is http, https, mailto or tel. */
export function parseSafeLink(value: string): string | null {
  const text = value.trim();
  if (BARE_WEB_ADDRESS.test(text)) return `https://${text}`;
  const [, scheme, rest] = SAFE_LINK.exec(text) ?? [];
  // Android matches schemes by case, and iOS refuses a URL with a space.
  return scheme && rest ? scheme.toLowerCase() + rest.replaceAll(' ', '%20') : null;
}
