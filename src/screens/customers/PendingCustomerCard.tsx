import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/errorToast';
import { Row } from '@/components/ui/Stack';
import { isEditable } from '@/domain/transactionStates';
import { useAccount } from '@/hooks/useAccount';
import { deletePendingCustomer } from '@/lib/db/pendingCustomers';
import type { PendingCustomer } from '@/lib/db/schema';
import { describeErrorCode } from '@/lib/describeError';
import { requestConfirmation } from '@/stores/confirmation';
import { getDraft } from '@/stores/draft';

/** Says how far a new customer is on its way to the ERP, with the actions that its state allows. */
export function PendingCustomerCard({ pending }: { pending: PendingCustomer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnScreen = useRoute().name === 'CustomerDetail';
  const { database } = useAccount();
  const { localId, name, state, errorCode, errorParams } = pending;
  const isRejected = state === 'failed';

  async function deleteCustomer() {
    const isConfirmed = await requestConfirmation({
      title: t('customers.pending.deleteTitle', { name }),
      message: t('customers.pending.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result =
      getDraft()?.customerId === localId
        ? 'hasTransactions'
        : await deletePendingCustomer(database, localId);
    if (result !== 'deleted') toast.error(t(`customers.pending.${result}`));
    else if (isOwnScreen) navigation.goBack();
  }

  if (state === 'synced') return null;
  if (!isEditable(pending)) {
    const message = t(pending.isInReview ? 'errors.outcome_unknown' : 'customers.pending.sent');
    return <Banner icon="time-outline" message={message} />;
  }
  return (
    <Card>
      {isRejected ? (
        <Banner tone="danger" message={describeErrorCode(errorCode ?? 'unexpected', errorParams)} />
      ) : (
        <Banner icon="time-outline" message={t('customers.pending.queued')} />
      )}
      <Row gap="sm">
        {errorCode !== 'cancelled_by_office' && (
          <Button
            grows
            isCompact
            variant="secondary"
            label={t(isRejected ? 'customers.pending.correct' : 'common.edit')}
            onPress={() => navigation.navigate('CustomerForm', { pending })}
          />
        )}
        <Button
          grows
          isCompact
          variant="danger"
          label={t('common.delete')}
          onPress={() => deleteCustomer().catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}
