import { useTranslation } from 'react-i18next';

import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import type { Customer } from '@/lib/db/customers';

import { Banner } from './ui/Banner';
import { Button } from './ui/Button';

export function InactiveCustomerBanner() {
  const { t } = useTranslation();
  return <Banner tone="warning" message={t('customers.inactiveReason')} />;
}

export function NewTransactionButton({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { startTransaction } = useTransactionStarter();
  const isInactive = customer.status === 'inactive';
  return (
    <>
      {isInactive && <InactiveCustomerBanner />}
      <Button
        icon="add"
        label={t('common.newTransaction')}
        isDisabled={isInactive}
        onPress={() => startTransaction({ customerId: customer.id })}
      />
    </>
  );
}
