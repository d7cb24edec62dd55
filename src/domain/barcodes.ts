const GTIN_LENGTHS = [14, 13, 12, 8];
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const CONTROL_CHARACTERS = /[\u0000-\u001f]/g;
const GS1_GTIN = /^(?:\(01\)|01)(\d{14})/;
const UPC_E = /^[01]\d{7}$/;

/** Removes what a scanner adds to a code: line endings, separators and the symbology prefix. */
export function cleanScannedCode(scannedCode: string): string {
  return scannedCode.replace(CONTROL_CHARACTERS, '').trim().replace(SYMBOLOGY_PREFIX, '');
}

function isGtin(code: string): boolean {
  if (!/^\d+$/.test(code) || !GTIN_LENGTHS.includes(code.length)) return false;
  const checksum = [...code]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return checksum % 10 === 0;
}

/** Restores the zeros that UPC-E suppresses; its seventh digit says where they were. */
function expandUpcE(code: string): string {
  const mode = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (mode <= '2') return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

function listUpcECodes(upcA: string): string[] {
  const candidates = [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.charAt(3)}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.charAt(10)}4`,
    `${upcA.slice(0, 6)}${upcA.charAt(10)}`,
  ].map((digits) => digits + upcA.charAt(11));
  return candidates.filter((code) => UPC_E.test(code) && expandUpcE(code) === upcA);
}

/** Returns the 14-digit GTINs that `code` can stand for: eight digits are EAN-8 or UPC-E. */
function parseGtins(code: string): string[] {
  // A label prints its digits in groups, and people type them so.
  const joinedCode = code.replace(/[ -]/g, '');
  const digits = GS1_GTIN.exec(joinedCode)?.[1] ?? joinedCode;
  const candidates = UPC_E.test(digits) ? [digits, expandUpcE(digits)] : [digits];
  return candidates.filter(isGtin).map((gtin) => gtin.padStart(14, '0'));
}

function listGtinSpellings(gtin: string): string[] {
  const spellings = GTIN_LENGTHS.map((length) => gtin.slice(-length)).filter(
    (spelling) => spelling.padStart(14, '0') === gtin,
  );
  return gtin.startsWith('00') ? [...spellings, ...listUpcECodes(gtin.slice(2))] : spellings;
}

/** Returns each way to write the GTIN in `code`, for an index lookup; none if it holds no GTIN. */
export function listEquivalentCodes(code: string): string[] {
  return [...new Set(parseGtins(code).flatMap(listGtinSpellings))];
}
