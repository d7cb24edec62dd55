import { AMOUNT_LIMITS } from '@/domain/decimalInput';
import { useDecimalInput } from '@/hooks/useDecimalInput';
import { buildParsedField } from '@/lib/forms';

export function useAmountField(amountDue: string) {
  const { parseText, formatText } = useDecimalInput({
    ...AMOUNT_LIMITS,
    max: amountDue,
    allowsZero: false,
  });
  return {
    amountSchema: buildParsedField(parseText),
    defaultAmount: formatText(amountDue, 2),
  };
}
