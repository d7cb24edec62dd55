import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Statistic } from '@/components/ui/Statistic';
import { Text } from '@/components/ui/Text';
import type { CreditCheck } from '@/domain/credit';
import { useAgingSlices } from '@/hooks/useAgingSlices';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { CustomerBalanceRow } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';

interface BalanceCardProps {
  balances: CustomerBalanceRow;
  /** Null when the limit belongs to a bill-to customer that this device lacks. */
  credit: CreditCheck | null;
}

export function BalanceCard({ balances, credit }: BalanceCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatWholeMoney, formatDateTime } = useFormatters();
  const { erpRefreshedAt } = useCompany();
  const { slices, summary } = useAgingSlices(balances);
  const isNarrow = useIsNarrow();
  const totalValue = slices.reduce((sum, { value }) => sum + value, 0);
  return (
    <Card>
      <Row wraps gap="sm" align="flex-end" justify="space-between">
        <Statistic
          variant="pageTitle"
          label={t('customers.balance.title')}
          value={formatMoney(balances.balance)}
        />
        {credit && <AvailableCredit credit={credit} />}
      </Row>
      {totalValue > 0 && (
        <>
          <SegmentBar
            label={summary}
            segments={slices.map(({ value, color }) => ({ share: value / totalValue, color }))}
          />
          <Row wraps gap="xs" justify={isNarrow ? undefined : 'space-between'}>
            {slices.map(({ bucket, amount, color }) => (
              <Column key={bucket} style={isNarrow && styles.narrowBucket}>
                <Statistic
                  label={t(`customers.aging.short.${bucket}`)}
                  markerColor={color}
                  value={formatWholeMoney(amount)}
                />
              </Column>
            ))}
          </Row>
        </>
      )}
      <Column>
        {credit?.available && (
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('customers.balance.limit', { amount: formatWholeMoney(credit.creditLimit) }),
              Big(credit.unposted).gt(0) &&
                t('customers.balance.unposted', { amount: formatWholeMoney(credit.unposted) }),
            )}
          </Text>
        )}
        {erpRefreshedAt && (
          <Text variant="caption" color="textSecondary">
            {t('customers.balance.asOf', { time: formatDateTime(erpRefreshedAt) })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function AvailableCredit({ credit: { available, isApproved } }: { credit: CreditCheck }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOverLimit = available !== null && Big(available).lt(0);
  return (
    <Statistic
      align="flex-end"
      label={t(isOverLimit ? 'customers.balance.overLimit' : 'customers.balance.available')}
      value={
        available ? formatMoney(Big(available).abs().toFixed()) : t('customers.balance.noLimit')
      }
      valueColor={isApproved ? 'success' : 'danger'}
    />
  );
}

// Five buckets do not fit one narrow row, so they wrap in three columns.
const styles = StyleSheet.create({ narrowBucket: { minWidth: '31%' } });
