import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import type { LookupOption } from '@/lib/api/generated';

import { FormLookupField } from '../FormControls';
import { AllowedCustomers } from './AllowedCustomers';
import { CUSTOMER_SCOPES, type UserForm } from './userForm';

interface CustomerAccessSectionProps {
  control: UserForm['control'];
  salespeople: LookupOption[];
}

export function CustomerAccessSection({ control, salespeople }: CustomerAccessSectionProps) {
  const { t } = useTranslation();
  const isPortal = useWatch({ control, name: 'role' }) === 'portal';
  const { value: scope, onChange: setScope } = useController({
    control,
    name: 'customerScope',
  }).field;
  const { value: customers, onChange: setCustomers } = useController({
    control,
    name: 'allowedCustomers',
  }).field;
  return (
    <Section title={t('admin.users.customers')}>
      {!isPortal && (
        <Card>
          <FormLookupField
            control={control}
            name="salespersonCode"
            label={t('admin.fields.salespersonCode')}
            lookups={salespeople}
          />
          <SelectField
            label={t('admin.fields.customerScope')}
            options={CUSTOMER_SCOPES.map((value) => ({ value, label: t(`admin.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </Card>
      )}
      {(isPortal || scope === 'list') && (
        <AllowedCustomers customers={customers} onChange={setCustomers} />
      )}
    </Section>
  );
}
