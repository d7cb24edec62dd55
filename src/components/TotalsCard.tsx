import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionType } from '@/domain/draft';
import { getSignedTotals, type Totals } from '@/domain/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatters';

import { Badge } from './ui/Badge';
import { Card, Divider } from './ui/Card';
import { AmountRow } from './ui/FactRow';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';

interface TotalsCardProps {
  type: TransactionType;
  totals: Totals;
  lineCount: number;
  isEstimate: boolean;
  children?: ReactNode;
}

export function TotalsCard({ type, totals, lineCount, isEstimate, children }: TotalsCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { subtotal, discount, tax, freight, total } = getSignedTotals(type, totals);
  return (
    <Card>
      <Column gap="sm">
        <AmountRow
          label={joinDetails(
            t('common.totals.subtotal'),
            t('common.lineCount', { count: lineCount }),
          )}
          value={formatMoney(subtotal)}
        />
        <AmountRow label={t('common.totals.discount')} value={formatMoney(discount)} />
        <AmountRow label={t('common.totals.tax')} value={formatMoney(tax)} />
        <AmountRow label={t('common.totals.freight')} value={formatMoney(freight)} />
      </Column>
      <Divider />
      <Row accessible gap="sm" justify="space-between" wraps>
        <Row gap="sm">
          <Text variant="heading">{t('common.totals.total')}</Text>
          {isEstimate && <Badge tone="warning" label={t('common.totals.estimate')} />}
        </Row>
        <Text variant="heading" isNumeric>
          {formatMoney(total)}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
