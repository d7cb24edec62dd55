import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerLink } from '@/components/CustomerLink';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { CustomerOverview } from '@/lib/db/customerOverview';

const COLLAPSED_MEMBER_COUNT = 5;

export function NationalAccountSection({
  billTo,
  members,
}: Pick<CustomerOverview, 'billTo' | 'members'>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMembers = isExpanded ? members : members.slice(0, COLLAPSED_MEMBER_COUNT);
  if (!billTo && members.length === 0) return null;
  return (
    <Section title={t('customers.national.title')}>
      <RowCard>
        {billTo && <CustomerLink customer={billTo} relation={t('customers.national.billTo')} />}
        {visibleMembers.map((member) => (
          <CustomerLink
            key={member.id}
            customer={member}
            relation={t('customers.national.member')}
          />
        ))}
        {visibleMembers.length < members.length && (
          <ListRow
            title={t('customers.national.showAll', { total: members.length })}
            titleColor="accent"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
    </Section>
  );
}
