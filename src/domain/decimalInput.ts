import Big from 'big.js';

import { normalizeTypedText } from './typedText';

export type DecimalInputError =
  'empty' | 'invalid' | 'ambiguous' | 'zero' | 'tooLarge' | 'tooPrecise';
export type DecimalInput =
  { value: string; error: null } | { value: null; error: DecimalInputError };

export interface DecimalLimits {
  max: string;
  decimalPlaces: number;
  allowsZero: boolean;
  ignoresMinusSign?: boolean;
  ignoresPercentSign?: boolean;
}

export const QUANTITY_LIMITS: DecimalLimits = { max: '99999', decimalPlaces: 4, allowsZero: false };
export const AMOUNT_LIMITS: DecimalLimits = {
  max: '999999999.99',
  decimalPlaces: 2,
  allowsZero: true,
};

const OUTER_SPACES_AND_CURRENCY = /^[\s$€£¥]+|[\s$€£¥]+$/g;
const SPACED_SEPARATOR = /\s*([.,])\s*/g;
const SPACE_GROUPED_INTEGER = /^[1-9]\d{0,2}( \d{3})+(?=[.,]|$)/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(,\d{3})+$|^[1-9]\d{0,2}(\.\d{3})+$/;
const ONE_GROUP_OF_THREE = /^[1-9]\d{0,2}[.,]\d{3}$/;

function acceptValue(digits: string): DecimalInput {
  return { value: Big(digits).toFixed(), error: null };
}

function rejectInput(error: DecimalInputError): DecimalInput {
  return { value: null, error };
}

/** Any other space or symbol stays and is invalid, so that `12 50` is not read as 1250. */
function removeDecoration(text: string): string {
  return normalizeTypedText(text)
    .replace(OUTER_SPACES_AND_CURRENCY, '')
    .replace(SPACED_SEPARATOR, '$1')
    .replace(SPACE_GROUPED_INTEGER, (integer) => integer.replaceAll(' ', ''));
}

/** Reads a number as people type it. `decimalSeparator` is the device's. */
export function parseDecimalInput(text: string, decimalSeparator: string): DecimalInput {
  const input = removeDecoration(text);
  if (input === '') return rejectInput('empty');
  if (/^\d+$/.test(input)) return acceptValue(input);

  const [, integerPart = '', separator = '', fraction = ''] =
    /^([\d.,]*)([.,])(\d*)$/.exec(input) ?? [];
  if (integerPart + fraction === '') return rejectInput('invalid');
  const integerDigits = integerPart.replace(/[.,]/g, '');

  if (integerPart.includes(separator)) {
    return GROUPED_INTEGER.test(input)
      ? acceptValue(integerDigits + fraction)
      : rejectInput('invalid');
  }
  if (integerPart !== integerDigits && !GROUPED_INTEGER.test(integerPart))
    return rejectInput('invalid');
  if (separator !== decimalSeparator && ONE_GROUP_OF_THREE.test(input))
    return rejectInput('ambiguous');
  return acceptValue(`0${integerDigits}.${fraction}0`);
}

export function parseLimitedDecimal(
  text: string,
  decimalSeparator: string,
  limits: DecimalLimits,
): DecimalInput {
  const unsignedText = limits.ignoresMinusSign
    ? normalizeTypedText(text).replace(/^\s*-/, '')
    : text;
  const numberText = limits.ignoresPercentSign ? unsignedText.replace(/%\s*$/, '') : unsignedText;
  const input = parseDecimalInput(numberText, decimalSeparator);
  if (input.value === null) return input;
  const value = Big(input.value);
  if (value.eq(0) && !limits.allowsZero) return rejectInput('zero');
  if (value.gt(limits.max)) return rejectInput('tooLarge');
  if (!value.round(limits.decimalPlaces).eq(value)) return rejectInput('tooPrecise');
  return input;
}
