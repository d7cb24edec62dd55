import { startOfDay, subDays } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/components/ui/BarChart';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SALES_DAY_COUNT, sumDailySales } from '@/domain/dailySales';
import { toCalendarDate } from '@/domain/dates';
import { useCanCreateTransaction } from '@/hooks/useCanCreateTransaction';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import { listCommittedSince } from '@/lib/db/transactionList';

import { useGreeting } from './useGreeting';

export function SalesHero({ now }: { now: Date }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { startTransaction } = useTransactionStarter();
  const greeting = useGreeting(now);
  const canCreate = useCanCreateTransaction();
  const firstInstant = startOfDay(subDays(now, SALES_DAY_COUNT - 1)).toISOString();
  const { data: transactions = [] } = useLocalQuery(
    ['committedTransactions', firstInstant],
    (database) => listCommittedSince(database, firstInstant),
  );
  const days = sumDailySales(transactions, toCalendarDate(now));
  const today = days.at(-1);
  const hasSales = days.some(({ transactionCount }) => transactionCount > 0);
  const summary = days
    .map(({ date, amount }) => `${formatDate(date)}: ${formatMoney(amount)}`)
    .join('; ');

  return (
    <HeroCard>
      <Row gap="md" align="flex-end" justify="space-between" wraps>
        <Column>
          <Text variant="caption" color="onHeroSecondary">
            {greeting}
          </Text>
          <Text variant="figure" color="onHero" isNumeric>
            {formatMoney(today?.amount ?? '0')}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {today?.transactionCount
              ? t('home.salesToday', { count: today.transactionCount })
              : t('home.noSalesToday')}
          </Text>
        </Column>
        {hasSales && (
          <View style={styles.chart}>
            <BarChart
              label={t('home.salesChart', { summary })}
              height={52}
              groups={days.map((day) => ({
                bars: [
                  { value: Number(day.amount), color: day === today ? 'primary' : 'heroMuted' },
                ],
              }))}
            />
          </View>
        )}
      </Row>
      {canCreate && (
        <Button icon="add" label={t('common.newTransaction')} onPress={startTransaction} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ chart: { width: 84 } });
