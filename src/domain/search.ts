import { normalizeTypedText } from './typedText';

/** A word of a query, split at its punctuation: `cof-es` is the token cof and the prefix es. */
export interface QueryWord {
  wholeTokens: string[];
  prefix: string;
}

const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const WORD_SEPARATOR = /[\s,;]+/;
/** Such as `12oz`, which a description may spell `12 oz`. */
const NUMBER_WITH_UNIT = /^(\d+)(\p{L}+)$/u;
const LATIN_ACCENT = /[\u0300-\u036f]/g;

/** Splits `text` into lower-case runs of letters and digits. */
export function splitTokens(text: string): string[] {
  return text.normalize('NFC').toLowerCase().match(TOKEN) ?? [];
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(LATIN_ACCENT, '');
}

/** Returns no words for a `query` that has no letter or digit. */
export function parseQuery(query: string): QueryWord[] {
  return normalizeTypedText(query)
    .split(WORD_SEPARATOR)
    .flatMap((word) => {
      const wholeTokens = splitTokens(word.replace(NUMBER_WITH_UNIT, '$1 $2'));
      const prefix = wholeTokens.pop();
      return prefix ? [{ wholeTokens, prefix }] : [];
    });
}

function matchesWords(words: QueryWord[], text: string): boolean {
  const plainText = removeAccents(text);
  // Most texts fail this check, which costs a fraction of splitting them into words.
  const joinedTokens = splitTokens(plainText).join('');
  if (!words.every(({ prefix }) => joinedTokens.includes(prefix))) return false;
  const textWords = plainText.split(WORD_SEPARATOR).map(splitTokens);
  const textTokens = textWords.flatMap((tokens) => [...tokens, tokens.join('')]);
  const hasPrefix = (prefix: string) => textTokens.some((token) => token.startsWith(prefix));
  return words.every(
    ({ wholeTokens, prefix }) =>
      (wholeTokens.every((token) => textTokens.includes(token)) && hasPrefix(prefix)) ||
      hasPrefix(wholeTokens.join('') + prefix),
  );
}

/** Returns the search index's rule for `query`, as a test of a text that is in memory. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = parseQuery(removeAccents(query));
  return (text) => matchesWords(words, text);
}
