import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FieldPair } from '@/components/ui/FieldPair';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { formatCardExpiry, formatCardNumber } from '@/domain/card';

import type { CardForm } from './useCardForm';

/** Autofill is off, so that the rep's phone never offers to keep a customer's card. */
const CARD_DIGITS_INPUT = {
  inputMode: 'numeric',
  autoComplete: 'off',
  importantForAutofill: 'no',
} as const;

export function CardFields({ control }: Pick<CardForm, 'control'>) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField
        control={control}
        name="amount"
        label={t('checkout.payment.amount')}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="cardNumber"
        label={t('checkout.card.number')}
        formatText={formatCardNumber}
        maxFontSizeMultiplier={1.4}
        {...CARD_DIGITS_INPUT}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="expiry"
          label={t('checkout.card.expiry')}
          placeholder={t('checkout.card.expiryFormat')}
          formatText={formatCardExpiry}
          {...CARD_DIGITS_INPUT}
        />
        <FormTextField
          control={control}
          name="securityCode"
          label={t('checkout.card.securityCode')}
          {...CARD_DIGITS_INPUT}
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="cardholderName"
        label={t('checkout.card.holder')}
        placeholder={t('checkout.card.optional')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={100}
      />
      <FormTextField
        control={control}
        name="postalCode"
        label={t('checkout.card.postalCode')}
        placeholder={t('checkout.card.optional')}
        autoCapitalize="characters"
        maxLength={10}
      />
      <Text variant="caption" color="textSecondary">
        {t('checkout.card.privacy')}
      </Text>
    </Card>
  );
}
