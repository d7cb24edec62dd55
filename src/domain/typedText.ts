const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const WIDE_OR_NO_BREAK_SPACES = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/**
 * Replaces what keyboards and pasting substitute for ASCII, and removes invisible marks.
 * NFKC on the whole text would also turn `2²` into `22`.
 */
export function normalizeTypedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WIDE_OR_NO_BREAK_SPACES, ' ')
    .replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'))
    .replace(DASHES, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize();
}
