import { keepPreviousData } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerLink } from '@/components/CustomerLink';
import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { findLikelyDuplicates } from '@/lib/db/customerDuplicates';
import type { CustomerFields } from '@/lib/db/pendingCustomers';

interface DuplicateWarningProps {
  control: Control<CustomerFields>;
  /** The customer in the form, which is no duplicate of itself. */
  localId: string;
}

export function DuplicateWarning({ control, localId }: DuplicateWarningProps) {
  const { t } = useTranslation();
  const { searchIndex } = useAccount();
  const [name, phone, email] = useWatch({ control, name: ['name', 'phone', 'email'] });
  const entry = { localId, name, phone, email };
  const { data: duplicates = [] } = useLocalQuery(
    ['likelyDuplicates', entry],
    (database) => findLikelyDuplicates(database, searchIndex, entry),
    { placeholderData: keepPreviousData },
  );
  if (duplicates.length === 0) return null;
  return (
    <>
      <Banner tone="warning" message={t('customers.duplicates.warning')} />
      <RowCard>
        {duplicates.map(({ customer, reason }) => (
          <CustomerLink
            key={customer.id}
            customer={customer}
            relation={t(`customers.duplicates.${reason}`)}
          />
        ))}
      </RowCard>
    </>
  );
}
