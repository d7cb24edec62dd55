/** One whitespace-separated word of a query, split at its punctuation: `esp-5` is esp and 5. */
export type QueryWord = string[];

const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const LATIN_ACCENT = /[\u0300-\u036f]/g;

/** Splits `text` into lower-case runs of letters and digits. */
function splitTokens(text: string): string[] {
  return text.normalize('NFC').toLowerCase().match(TOKEN) ?? [];
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(LATIN_ACCENT, '');
}

/** Returns no words for a `query` that has no letter or digit. */
export function parseQuery(query: string): QueryWord[] {
  return query
    .split(/\s+/)
    .map(splitTokens)
    .filter((tokens) => tokens.length > 0);
}

/** Applies the search index's rule to a `text` that is in memory. */
export function matchesSearch(query: string, text: string): boolean {
  const textTokens = parseQuery(removeAccents(text)).flatMap((word) => [...word, word.join('')]);
  const hasPrefix = (prefix: string) => textTokens.some((token) => token.startsWith(prefix));
  return parseQuery(removeAccents(query)).every(
    (word) => word.every(hasPrefix) || hasPrefix(word.join('')),
  );
}
