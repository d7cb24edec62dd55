import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { LegendLabel, Statistic } from '@/components/ui/Statistic';
import { Text } from '@/components/ui/Text';
import { calculateGrowthPercent, compareWithPreviousYear } from '@/domain/sales';
import { useFormatters } from '@/hooks/useFormatters';
import type { CustomerSalesRow } from '@/lib/api/generated';

const CHART_HEIGHT = 72;

export function SalesCard({ sales }: { sales: CustomerSalesRow }) {
  const { t } = useTranslation();
  const { formatWholeMoney } = useFormatters();
  const growthPercent = calculateGrowthPercent(sales.months);
  return (
    <Card>
      <Row gap="sm" justify="space-between">
        <Text role="heading" variant="rowTitle">
          {t('customers.sales.title')}
        </Text>
        {growthPercent ? (
          <Badge
            tone={growthPercent > 0 ? 'success' : 'warning'}
            label={t(growthPercent > 0 ? 'customers.sales.growth' : 'customers.sales.decline', {
              percent: Math.abs(growthPercent),
            })}
          />
        ) : null}
      </Row>
      {sales.months.length > 0 && <MonthlyChart months={sales.months} />}
      <Row wraps gap="md" justify="space-between">
        <Statistic
          label={t('customers.sales.period')}
          value={formatWholeMoney(sales.salesPeriod)}
        />
        <Statistic
          label={t('customers.sales.yearToDate')}
          value={formatWholeMoney(sales.salesYtd)}
        />
        <Statistic
          label={t('customers.sales.lastYearToDate')}
          value={formatWholeMoney(sales.salesLytd)}
        />
      </Row>
    </Card>
  );
}

function MonthlyChart({ months }: Pick<CustomerSalesRow, 'months'>) {
  const { t } = useTranslation();
  const { formatWholeMoney, formatMonth } = useFormatters();
  const comparisons = compareWithPreviousYear(months);
  const amounts = comparisons.map(
    ({ month, amount }) => `${formatMonth(month)} ${formatWholeMoney(amount)}`,
  );
  return (
    <Column gap="sm">
      <BarChart
        label={t('customers.sales.summary', { amounts: amounts.join('; ') })}
        height={CHART_HEIGHT}
        groups={comparisons.map(({ month, amount, previousAmount }) => ({
          caption: formatMonth(month).charAt(0).toUpperCase(),
          bars: [
            { value: Number(previousAmount), color: 'chartMuted' },
            { value: Number(amount), color: 'chartStrong' },
          ],
        }))}
      />
      <Row wraps gap="md" justify="center">
        <LegendLabel label={t('customers.sales.previousYear')} markerColor="chartMuted" />
        <LegendLabel label={t('customers.sales.lastTwelveMonths')} markerColor="chartStrong" />
      </Row>
    </Column>
  );
}
