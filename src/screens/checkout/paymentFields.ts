import { z } from 'zod';

import { AMOUNT_LIMITS } from '@/domain/decimalInput';
import { useDecimalInput } from '@/hooks/useDecimalInput';

/** A text field whose value is the result of `parseText`, or whose error is `message`. */
export function buildParsedField<Value>(
  parseText: (text: string) => Value | null,
  describeText: (text: string) => string,
) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: describeText(text) });
    return z.NEVER;
  });
}

export function useAmountField(amountDue: string) {
  const { parseText, formatText } = useDecimalInput({
    ...AMOUNT_LIMITS,
    max: amountDue,
    allowsZero: false,
  });
  return {
    amountSchema: buildParsedField(
      (text) => parseText(text).value,
      (text) => parseText(text).message ?? '',
    ),
    defaultAmount: formatText(amountDue, 2),
  };
}
