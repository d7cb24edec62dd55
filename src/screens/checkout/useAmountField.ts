import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { AMOUNT_LIMITS } from '@/domain/decimalInput';
import { useDecimalInput } from '@/hooks/useDecimalInput';
import { useFormatters } from '@/hooks/useFormatters';
import { buildParsedField } from '@/lib/forms';

export function useAmountField(amountDue: string) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { parseText, formatText } = useDecimalInput({ ...AMOUNT_LIMITS, allowsZero: false });
  return {
    amountSchema: buildParsedField(parseText).refine(
      (amount) => Big(amount).lte(amountDue),
      t('errors.payment_exceeds_total', { amountDue: formatMoney(amountDue) }),
    ),
    defaultAmount: formatText(amountDue, 2),
  };
}
