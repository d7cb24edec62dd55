import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { type DecimalLimits, parseLimitedDecimal } from '@/domain/decimalInput';

import { useFormatters } from './useFormatters';
import { useLocale } from './useLocale';

type ParsedText = { value: string; message: null } | { value: null; message: string };

/** Converts between a decimal and the text of its field, with translated errors. */
export function useDecimalInput(limits: DecimalLimits) {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { formatNumber } = useFormatters();

  function parseText(text: string): ParsedText {
    const { value, error } = parseLimitedDecimal(text, decimalSeparator, limits);
    if (error === null) return { value, message: null };
    const params = { text, max: formatNumber(limits.max), decimalPlaces: limits.decimalPlaces };
    return { value: null, message: t(`common.decimalErrors.${error}`, params) };
  }

  function formatText(value: string, decimalPlaces?: number): string {
    return Big(value).toFixed(decimalPlaces).replace('.', decimalSeparator);
  }

  return { parseText, formatText };
}
