import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAgingSlices } from '@/hooks/useAgingSlices';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { DocumentFilter } from '@/lib/db/documentFilters';
import type { DocumentSummary } from '@/lib/db/documents';

import { Card } from '../ui/Card';
import { DonutChart } from '../ui/DonutChart';
import { Column, Row } from '../ui/Stack';
import { LegendLabel, Statistic } from '../ui/Statistic';
import { Text } from '../ui/Text';

interface DocumentTotalsProps {
  filter: DocumentFilter;
  summary: DocumentSummary;
}

export function DocumentTotals({ filter, summary }: DocumentTotalsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (filter === 'open' || filter === 'overdue') {
    return <AgingCard filter={filter} summary={summary} />;
  }
  const { documentCount, quoteCount, orderBalance, quoteTotal, paidTotal } = summary;
  const totals =
    filter === 'paid'
      ? ([['paid', documentCount, paidTotal]] as const)
      : ([
          ['orders', documentCount - quoteCount, orderBalance],
          ['quotes', quoteCount, quoteTotal],
        ] as const);
  return (
    <Card>
      <Row wraps gap="md" justify="space-between">
        {totals
          .filter(([, count]) => count > 0)
          .map(([name, count, amount]) => (
            <Statistic
              key={name}
              variant="heading"
              label={t(`documents.totals.${name}`, { count })}
              value={formatMoney(amount)}
            />
          ))}
      </Row>
    </Card>
  );
}

function AgingCard({ filter, summary }: DocumentTotalsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatWholeMoney, formatNumber } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { slices, summary: chartLabel } = useAgingSlices(summary);
  const { documentCount, postedBalance, unpostedBalance } = summary;
  return (
    <Card>
      <Row wraps gap="md" align="flex-end" justify="space-between">
        <Statistic
          variant="pageTitle"
          label={t(
            filter === 'open' ? 'documents.totals.outstanding' : 'documents.filters.overdue',
          )}
          value={formatMoney(postedBalance)}
        />
        {!Big(unpostedBalance).eq(0) && (
          <Statistic
            align="flex-end"
            label={t('documents.statuses.unposted')}
            value={formatMoney(unpostedBalance)}
          />
        )}
      </Row>
      <Row gap="lg" wraps={hasLargeText} justify={hasLargeText ? 'center' : undefined}>
        <DonutChart label={chartLabel} slices={slices}>
          <Text variant="heading" isNumeric maxFontSizeMultiplier={1.2}>
            {formatNumber(documentCount)}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {t('documents.totals.invoiceUnit', { count: documentCount })}
          </Text>
        </DonutChart>
        <Column grows style={hasLargeText ? styles.legendBelow : styles.legend}>
          <Text variant="label">{t('documents.totals.daysPastDue')}</Text>
          {slices.map(({ bucket, amount, color }) => (
            <Row key={bucket} accessible gap="xs" justify="space-between">
              <LegendLabel label={t(`customers.aging.short.${bucket}`)} markerColor={color} />
              <Text variant="label" isNumeric>
                {formatWholeMoney(amount)}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { maxWidth: 320, gap: 2 },
  legendBelow: { minWidth: '100%' },
});
