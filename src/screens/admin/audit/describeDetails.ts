import { i18n } from '@/locales';

const AMOUNT_FIELDS = ['amount', 'total', 'exposure', 'creditLimit'];

/** Where the values of a field are translated, if they are codes. */
const VALUE_KEYS: Record<string, (value: string) => string> = {
  role: (value) => `admin.roles.${value}`,
  customerScope: (value) => `admin.scopes.${value}`,
  permissions: (value) => `admin.permissions.${value}`,
  tableReader: (value) => `admin.erp.readers.${value}`,
  action: (value) => `admin.submissions.actions.${value}`,
  outcome: (value) => `admin.payments.${value}.label`,
};

function describeValue(field: string, value: string): string {
  if (value === '') return i18n.t('common.none');
  if (value === 'true' || value === 'false') return i18n.t(`admin.audit.${value}`);
  const buildKey = VALUE_KEYS[field];
  if (!buildKey) return value;
  return value
    .split(', ')
    .map((code) => i18n.t(buildKey(code), { defaultValue: code }))
    .join(', ');
}

/** Returns a line for each detail that has a label. The others are internal ids. */
export function describeDetails(
  details: Record<string, string>,
  formatMoney: (amount: string) => string,
): string {
  return Object.entries(details)
    .flatMap(([field, value]) => {
      const label = i18n.t(`admin.fields.${field}`, { defaultValue: '' });
      const text = AMOUNT_FIELDS.includes(field) ? formatMoney(value) : describeValue(field, value);
      return label ? [`${label}: ${text}`] : [];
    })
    .join('\n');
}
