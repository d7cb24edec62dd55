import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { useCompany, useReferenceData } from '@/hooks/useCompany';
import { listReferenceOptions } from '@/lib/db/reference';

interface WarehouseFieldProps {
  value: string;
  hint?: string;
  onChange: (warehouse: string) => void;
}

export function WarehouseField({ value, hint, onChange }: WarehouseFieldProps) {
  const { t } = useTranslation();
  const { requireWarehouse } = useCompany();
  const options = listReferenceOptions(useReferenceData().warehouses);
  return (
    <SelectField
      label={t('editor.header.warehouse')}
      options={value ? options : [{ value: '', label: t('editor.header.choose') }, ...options]}
      value={value}
      hint={hint}
      error={requireWarehouse && !value ? t('editor.header.warehouseRequired') : null}
      onChange={onChange}
    />
  );
}
