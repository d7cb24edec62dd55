import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SegmentBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CreditCheck } from '@/domain/credit';
import { useFormatters } from '@/hooks/useFormatters';

/** How much of the customer's limit is in use, and how much this transaction takes. */
export function CreditUsageCard({ check }: { check: CreditCheck }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (check.isOnCreditHold) return <Banner tone="danger" message={t('errors.credit_hold')} />;
  if (check.available === null) return null;

  const used = Big(check.exposure).minus(check.requested).toFixed(2);
  const scale = Math.max(Number(check.creditLimit), Number(check.exposure));
  const usage = t('checkout.credit.usage', {
    used: formatMoney(used),
    limit: formatMoney(check.creditLimit),
  });
  const amount = formatMoney(Big(check.available).abs().toFixed(2));
  return (
    <Card>
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="rowTitle">{t('checkout.credit.title')}</Text>
        <Badge
          tone={check.isApproved ? 'success' : 'danger'}
          label={t(check.isApproved ? 'checkout.credit.left' : 'checkout.credit.over', { amount })}
        />
      </Row>
      <SegmentBar
        label={usage}
        segments={[
          { share: Number(used) / scale, color: 'selected' },
          {
            share: Number(check.requested) / scale,
            color: check.isApproved ? 'primary' : 'danger',
          },
        ]}
      />
      <Text variant="caption" color="textSecondary">
        {usage}
      </Text>
    </Card>
  );
}
