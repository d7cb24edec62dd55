import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FieldPair } from '@/components/ui/FieldPair';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { useReferenceData } from '@/hooks/useCompany';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { type CustomerFields, listPriceLevels } from '@/lib/db/pendingCustomers';
import { listReferenceOptions } from '@/lib/db/reference';

type FieldName = keyof CustomerFields;

interface FieldsProps {
  form: UseFormReturn<CustomerFields>;
}

function useTextFieldProps({ control, setFocus }: FieldsProps['form']) {
  const { t } = useTranslation();
  return (name: FieldName, nextName?: FieldName) =>
    ({
      control,
      name,
      label: t(`customers.fields.${name}`),
      autoCapitalize: 'words',
      autoCorrect: false,
      // The device's autofill would offer the user's own details.
      autoComplete: 'off',
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: nextName && (() => setFocus(nextName)),
    }) as const;
}

export function IdentityFields({ form }: FieldsProps) {
  const buildProps = useTextFieldProps(form);
  return (
    <Card>
      <FormTextField {...buildProps('name', 'phone')} />
      <FormTextField {...buildProps('phone', 'email')} inputMode="tel" />
      <FormTextField {...buildProps('email', 'address1')} inputMode="email" autoCapitalize="none" />
    </Card>
  );
}

export function AddressFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  const buildProps = useTextFieldProps(form);
  return (
    <Section title={t('customers.form.address')}>
      <Card>
        <FormTextField {...buildProps('address1', 'address2')} />
        <FormTextField {...buildProps('address2', 'city')} />
        <FormTextField {...buildProps('city', 'addressState')} />
        <FieldPair>
          <FormTextField {...buildProps('addressState', 'zip')} autoCapitalize="characters" />
          <FormTextField {...buildProps('zip', 'country')} autoCapitalize="characters" />
        </FieldPair>
        <FormTextField {...buildProps('country')} autoCapitalize="characters" />
      </Card>
    </Section>
  );
}

export function AccountFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  const { salespeople, taxSchedules, paymentTerms } = useReferenceData();
  const { data: priceLevels = [] } = useLocalQuery(['priceLevels'], listPriceLevels);
  const choices = [
    ['salespersonCode', salespeople],
    ['taxSchedule', taxSchedules],
    ['termsCode', paymentTerms],
    ['priceLevel', priceLevels.map((id) => ({ id, name: t('customers.form.level', { id }) }))],
  ] as const;
  return (
    <Section title={t('customers.account')}>
      <Card>
        {choices.map(([name, rows]) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field, fieldState }) => (
              <SelectField
                label={t(`customers.fields.${name}`)}
                options={[{ value: '', label: t('common.none') }, ...listReferenceOptions(rows)]}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Card>
    </Section>
  );
}
