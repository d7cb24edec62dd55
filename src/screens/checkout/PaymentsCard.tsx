import type Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { CardChargeRow, OfflinePaymentRow } from '@/components/PaymentRows';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Draft } from '@/domain/draft';
import { takesPayment } from '@/domain/payments';
import { usePermission } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { CardPaymentRow } from '@/lib/api/generated';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOnline } from '@/stores/connectivity';
import { updateDraft } from '@/stores/draft';

interface PaymentsCardProps {
  draft: Draft;
  charges: CardPaymentRow[];
  amountDue: Big;
  onAdd: () => void;
}

export function PaymentsCard({ draft, charges, amountDue, onAdd }: PaymentsCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const canAdd = usePermission('create_payment') && takesPayment(draft.type) && amountDue.gt(0);
  const hasPayment = draft.payment !== null || charges.length > 0;
  if (!canAdd && !hasPayment) return null;

  async function removePayment() {
    const isConfirmed = await requestConfirmation({
      title: t('checkout.payment.removeTitle'),
      message: t('checkout.payment.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) updateDraft({ payment: null });
  }

  const methodHint = t(isOnline ? 'checkout.payment.noneOnline' : 'checkout.payment.noneOffline');
  return (
    <RowCard>
      {draft.payment && (
        <OfflinePaymentRow
          payment={draft.payment}
          trailing={
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('checkout.payment.remove')}
              onPress={removePayment}
            />
          }
        />
      )}
      {charges.map((charge) => (
        <CardChargeRow key={charge.id} charge={charge} />
      ))}
      {canAdd && (
        <ListRow
          title={t(hasPayment ? 'checkout.payment.amountDue' : 'checkout.payment.title')}
          subtitle={hasPayment ? undefined : methodHint}
          value={hasPayment ? formatMoney(amountDue.toFixed(2)) : undefined}
          leading={<IconTile icon="card-outline" tone={hasPayment ? 'neutral' : 'success'} />}
          trailing={
            <Button
              variant="text"
              label={t('common.add')}
              accessibilityLabel={t('checkout.payment.add')}
              onPress={onAdd}
            />
          }
        />
      )}
    </RowCard>
  );
}
