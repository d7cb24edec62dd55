import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServerFormScreen } from '@/components/ServerFormScreen';
import { Card, RowCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import {
  type AdminLookups,
  type CompanySettingsFields,
  type CompanySettingsRow,
  updateCompanySettings,
} from '@/lib/api/generated';
import { setServerError } from '@/lib/forms';

import { AdminGuard } from '../AdminGuard';
import { useCompanySettings, useLookups } from '../adminQueries';
import { combineQueries } from '../combineQueries';
import { FormLookupField, FormSwitchRow } from '../FormControls';
import { useSaveAndLeave } from '../useSaveAndLeave';
import { buildCompanySchema } from './companyForm';

const RULES = [
  'checkCredit',
  'warnDuplicateItems',
  'requireWarehouse',
  'requireSignature',
  'allowPrintEmail',
] as const;
const PAYMENT_TYPES = ['cashPaymentType', 'checkPaymentType', 'cardPaymentType'] as const;
const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

function CompanyForm({ company, lookups }: { company: CompanySettingsRow; lookups: AdminLookups }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(buildCompanySchema(t)),
    defaultValues: { ...company, shipDays: String(company.shipDays) },
  });
  const saveCompany = useSaveAndLeave({
    isDirty: formState.isDirty,
    send: (client, body: CompanySettingsFields) => updateCompanySettings({ client, body }),
    successMessage: t('admin.company.saved'),
    onError: (error) => setServerError(setError, error),
  });
  const bindField = <Name extends keyof CompanySettingsFields>(name: Name) => ({
    control,
    name,
    label: t(`admin.fields.${name satisfies keyof CompanySettingsFields}`),
  });

  return (
    <ServerFormScreen
      title={t('admin.company.title')}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      error={formState.errors.root?.message}
      onSubmit={handleSubmit(saveCompany)}
    >
      <Card>
        <FormTextField
          {...bindField('name')}
          hint={t('admin.company.hints.name')}
          autoCapitalize="words"
          maxLength={100}
        />
        <FormTextField {...bindField('currency')} {...CODE_INPUT} maxLength={3} />
        <FormTextField
          {...bindField('shipDays')}
          hint={t('settings.shipDays.hint')}
          inputMode="numeric"
        />
      </Card>
      <Section title={t('settings.sections.transactions')}>
        <RowCard>
          {RULES.map((name) => (
            <FormSwitchRow
              key={name}
              {...bindField(name)}
              hint={t(`admin.company.hints.${name}`)}
            />
          ))}
        </RowCard>
      </Section>
      <Section title={t('admin.company.newCustomers')}>
        <Card>
          <FormLookupField {...bindField('defaultTaxSchedule')} lookups={lookups.taxSchedules} />
          <FormLookupField {...bindField('defaultTermsCode')} lookups={lookups.paymentTerms} />
          <FormTextField {...bindField('defaultPriceLevel')} {...CODE_INPUT} maxLength={1} />
        </Card>
      </Section>
      <Section title={t('admin.company.paymentTypes')}>
        <Card>
          <Text variant="caption" color="textSecondary">
            {t('admin.company.hints.paymentTypes')}
          </Text>
          {PAYMENT_TYPES.map((name) => (
            <FormTextField key={name} {...bindField(name)} {...CODE_INPUT} maxLength={5} />
          ))}
        </Card>
      </Section>
    </ServerFormScreen>
  );
}

export function CompanySettingsScreen() {
  const { t } = useTranslation();
  const query = combineQueries(useCompanySettings(), useLookups());
  return (
    <AdminGuard header={<Header title={t('admin.company.title')} />} query={query}>
      {([company, lookups]) => <CompanyForm company={company} lookups={lookups} />}
    </AdminGuard>
  );
}
