import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { LookupOption } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';

interface ControlProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlProps<Values, Output, boolean>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} />;
}

/** An optional choice from one of the ERP's code tables. */
export function FormLookupField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  lookups,
}: ControlProps<Values, Output, string> & { lookups: LookupOption[] }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <SelectField
      label={label}
      hint={lookups.length === 0 ? t('admin.noLookups') : hint}
      error={fieldState.error?.message}
      options={[
        { value: '', label: t('common.none') },
        ...lookups.map((lookup) => ({
          value: lookup.id,
          label: joinDetails(lookup.name, lookup.id),
        })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
