import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { InitialsTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { countDaysBetween } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import type { DueCustomer } from '@/lib/db/reorderSuggestions';
import { joinDetails } from '@/lib/formatters';

export function DueCustomers({ customers, today }: { customers: DueCustomer[]; today: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { startTransaction } = useTransactionStarter();
  return (
    <Section title={t('home.due.title')}>
      <RowCard>
        {customers.map(({ customerId, name, intervalDays, lastDate, estimatedAmount }) => (
          <ListRow
            key={customerId}
            title={name}
            subtitle={joinDetails(
              t('home.due.interval', { count: intervalDays }),
              t('home.due.last', { count: countDaysBetween(lastDate, today) }),
            )}
            leading={<InitialsTile name={name} />}
            value={formatMoney(estimatedAmount)}
            onPress={() => startTransaction({ customerId, type: 'order', source: 'lastPurchases' })}
          />
        ))}
        {customers.length === 0 && (
          <ListRow title={t('home.due.empty.title')} subtitle={t('home.due.empty.message')} />
        )}
      </RowCard>
    </Section>
  );
}
