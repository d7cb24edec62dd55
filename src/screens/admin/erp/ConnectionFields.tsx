import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ErpConnectionFields } from '@/lib/api/generated';

import type { ConnectionForm } from './connectionForm';

interface FieldsProps {
  control: ConnectionForm['control'];
  stored: ErpConnectionFields | null;
}

const READERS = ['sdata', 'sql'] as const;
const SCHEDULE_FIELDS = [
  'refreshIntervalSeconds',
  'fullScanIntervalMinutes',
  'historyMonths',
] as const;
const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function LogonFields({ control, stored }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('admin.erp.logon')}>
      <Card>
        <FormTextField
          {...LITERAL_INPUT}
          control={control}
          name="companyCode"
          label={t('admin.fields.companyCode')}
          hint={t('admin.erp.hints.companyCode')}
          autoCapitalize="characters"
          maxLength={3}
        />
        <FormTextField
          {...LITERAL_INPUT}
          control={control}
          name="userName"
          label={t('admin.fields.userName')}
          hint={t('admin.erp.hints.userName')}
        />
        <FormTextField
          {...LITERAL_INPUT}
          control={control}
          name="password"
          label={t('admin.erp.password')}
          hint={stored ? t('admin.erp.hints.storedSecret') : undefined}
          isPassword
        />
      </Card>
    </Section>
  );
}

export function AddressFields({ control, stored }: FieldsProps) {
  const { t } = useTranslation();
  const { value: tableReader, onChange } = useController({ control, name: 'tableReader' }).field;
  const hasStoredSqlUrl = stored?.tableReader === 'sql';
  return (
    <Section title={t('admin.erp.addresses')}>
      <Card>
        <FormTextField
          {...LITERAL_INPUT}
          control={control}
          name="webServicesUrl"
          label={t('admin.fields.webServicesUrl')}
          hint={t('admin.erp.hints.webServicesUrl')}
          inputMode="url"
        />
        <FormTextField
          {...LITERAL_INPUT}
          control={control}
          name="sdataUrl"
          label={t('admin.fields.sdataUrl')}
          hint={t('admin.erp.hints.sdataUrl')}
          inputMode="url"
        />
        <Field label={t('admin.fields.tableReader')}>
          <SegmentedControl
            options={READERS.map((value) => ({ value, label: t(`admin.erp.readers.${value}`) }))}
            value={tableReader}
            onChange={onChange}
          />
        </Field>
        {tableReader === 'sql' && (
          <FormTextField
            {...LITERAL_INPUT}
            control={control}
            name="sqlUrl"
            label={t('admin.erp.sqlUrl')}
            hint={t(hasStoredSqlUrl ? 'admin.erp.hints.storedSecret' : 'admin.erp.hints.sqlUrl')}
            isPassword
          />
        )}
      </Card>
    </Section>
  );
}

export function AdvancedFields({ control }: Pick<FieldsProps, 'control'>) {
  const { t } = useTranslation();
  return (
    <Section title={t('admin.erp.advanced')}>
      <Card>
        {SCHEDULE_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`admin.fields.${name}`)}
            inputMode="numeric"
          />
        ))}
        <FormTextField
          {...LITERAL_INPUT}
          control={control}
          name="idempotencyKeyField"
          label={t('admin.fields.idempotencyKeyField')}
          hint={t('admin.erp.hints.idempotencyKeyField')}
        />
      </Card>
    </Section>
  );
}
