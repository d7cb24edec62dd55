import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { OfflinePayment } from '@/domain/draft';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { CardPaymentRow } from '@/lib/api/generated';
import { refreshCardPayment } from '@/lib/cardPayments';
import { describePayment } from '@/lib/describePayment';
import { joinDetails } from '@/lib/formatters';

import { Badge } from './ui/Badge';
import { Button } from './ui/Button';
import { showErrorToast } from './ui/errorToast';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

export function OfflinePaymentRow({
  payment,
  trailing,
}: {
  payment: OfflinePayment;
  trailing?: ReactNode;
}) {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={describePayment(payment)}
      value={formatMoney(payment.amount)}
      leading={<IconTile icon="cash-outline" tone="success" />}
      trailing={trailing}
    />
  );
}

export function CardChargeRow({ charge }: { charge: CardPaymentRow }) {
  const { t } = useTranslation();
  const account = useAccount();
  const amount = useFormatters().formatMoney(charge.amount);
  const check = useMutation({
    mutationFn: () => refreshCardPayment(account, charge),
    onSuccess: ({ status }) => toast(t(`checkout.payment.results.${status}`)),
    onError: showErrorToast,
  });

  if (charge.status === 'approved') {
    return (
      <ListRow
        title={describePayment(charge)}
        value={amount}
        leading={<IconTile icon="card-outline" tone="success" />}
        badge={<Badge tone="success" label={t('checkout.payment.approved')} />}
      />
    );
  }
  return (
    <ListRow
      title={describePayment(charge)}
      subtitle={joinDetails(amount, t('checkout.payment.resultUnknown'))}
      leading={<IconTile icon="card-outline" tone="warning" />}
      trailing={
        <Button
          variant="text"
          label={t('checkout.payment.check')}
          isLoading={check.isPending}
          onPress={check.mutate}
        />
      }
    />
  );
}
