import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { formatCity } from '@/domain/addresses';
import { type CustomerStatus, getCustomerStatus } from '@/domain/customerStatus';
import { useFormatters } from '@/hooks/useFormatters';
import type { CustomerListRow } from '@/lib/db/customerList';
import { hasErpNumber } from '@/lib/db/customers';
import { joinDetails } from '@/lib/formatters';

import { Badge } from './ui/Badge';
import { InitialsTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

interface CustomerRowProps {
  customer: CustomerListRow;
  isSelected?: boolean;
  onPress?: () => void;
}

const STATUS_TONES: Record<CustomerStatus, Tone> = {
  rejected: 'danger',
  pending: 'accent',
  inactive: 'neutral',
  creditHold: 'danger',
  overLimit: 'danger',
  pastDue: 'warning',
  national: 'neutral',
};

export function CustomerRow({ customer, ...rowProps }: CustomerRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const status = getCustomerStatus(customer);
  return (
    <ListRow
      {...rowProps}
      title={customer.name}
      subtitle={
        hasErpNumber(customer)
          ? joinDetails(customer.id, formatCity(customer))
          : t('customers.numberPending')
      }
      leading={
        <InitialsTile name={customer.name} tone={status === 'inactive' ? 'neutral' : 'accent'} />
      }
      value={customer.balances ? formatMoney(customer.balances.balance) : undefined}
      badge={
        status && <Badge label={t(`customers.statuses.${status}`)} tone={STATUS_TONES[status]} />
      }
    />
  );
}
