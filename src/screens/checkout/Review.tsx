import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ConfirmationButton } from '@/components/ConfirmationButton';
import { CreditSheet } from '@/components/CreditSheet';
import { PriceChangeList } from '@/components/PriceChangeList';
import { TotalsCard } from '@/components/TotalsCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { Draft } from '@/domain/draft';
import { calculateAmountDue } from '@/domain/payments';
import { applyPriceChanges } from '@/domain/priceChanges';
import type { Totals } from '@/domain/totals';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { CardPaymentRow } from '@/lib/api/generated';
import { runCreditCheck } from '@/lib/db/credit';
import { updateDraft } from '@/stores/draft';

import { HeaderSummary } from '../editor/header/HeaderSummary';
import { CreditUsageCard } from './CreditUsageCard';
import { EmailConfirmationCard } from './EmailConfirmationCard';
import { PaymentsCard } from './PaymentsCard';
import { RecalculationStatus } from './RecalculationStatus';
import { ReviewLayout } from './ReviewLayout';
import { SignatureStep } from './SignatureStep';
import { useCheckout } from './useCheckout';
import { useRecalculation } from './useRecalculation';

interface ReviewProps {
  draft: Draft;
  estimate: Totals;
  charges: CardPaymentRow[];
}

export function Review({ draft, estimate, charges }: ReviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { requireSignature } = useCompany();
  const recalculation = useRecalculation(draft);
  const { erpTotals, priceChanges } = recalculation;
  const totals = erpTotals ?? estimate;
  const isEstimate = erpTotals === null;
  const { type, localId, customerId } = draft;
  const { data: creditCheck } = useLocalQuery(
    ['creditCheck', localId, type, customerId, totals.total],
    (database) => runCreditCheck(database, draft, totals.total),
  );
  const checkout = useCheckout(draft, totals, isEstimate);
  const amountDue = Big(calculateAmountDue(totals.total, [draft.payment, ...charges]));
  const openSignature = () => navigation.navigate('Signature', { total: totals.total });

  // The way back to Review leads through the editor, which validates the changed draft.
  function editHeader() {
    navigation.navigate('Editor', undefined, { pop: true });
    navigation.navigate('EditorHeader');
  }

  function renderMainAction() {
    if (priceChanges.length > 0) {
      return (
        <Button
          label={t('transactions.actions.acceptPrices')}
          onPress={() => updateDraft({ lines: applyPriceChanges(draft.lines, priceChanges) })}
        />
      );
    }
    if (requireSignature && !draft.signature)
      return (
        <Button
          icon="create-outline"
          label={t('checkout.signature.capture')}
          onPress={openSignature}
        />
      );
    return (
      <Button
        label={t(`checkout.save.${type}`)}
        isDisabled={amountDue.lt(0)}
        isLoading={checkout.isPending}
        onPress={() => checkout.submitDraft('checked')}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t(`checkout.title.${type}`)}
          subtitle={draft.customerName}
          actions={
            <ConfirmationButton
              record={{ ...draft, totals, isEstimate, erpNumber: null, bookedTotal: null }}
            />
          }
        />
      }
      footer={
        <>
          {checkout.error && <Banner tone="danger" message={t('checkout.saveFailed')} />}
          {amountDue.lt(0) && (
            <Banner
              tone="danger"
              message={t('checkout.payment.overpaid', {
                amount: formatMoney(amountDue.abs().toFixed(2)),
              })}
            />
          )}
          {renderMainAction()}
        </>
      }
    >
      <ReviewLayout lines={draft.lines}>
        {priceChanges.length > 0 && (
          <>
            <Banner tone="warning" message={t('errors.price_changed')} />
            <PriceChangeList lines={draft.lines} changes={priceChanges} />
          </>
        )}
        <TotalsCard
          type={type}
          totals={totals}
          lineCount={draft.lines.length}
          isEstimate={isEstimate}
        >
          <RecalculationStatus recalculation={recalculation} />
        </TotalsCard>
        <HeaderSummary draft={draft} onPress={editHeader} />
        {creditCheck && <CreditUsageCard check={creditCheck} />}
        <PaymentsCard
          draft={draft}
          charges={charges}
          amountDue={amountDue}
          onAdd={() => navigation.navigate('Payment', { totals, isEstimate })}
        />
        <SignatureStep signature={draft.signature} onCapture={openSignature} />
        <EmailConfirmationCard draft={draft} />
      </ReviewLayout>
      {checkout.failedCheck && (
        <CreditSheet
          check={checkout.failedCheck}
          customerName={draft.customerName}
          onCancel={checkout.dismissCheck}
          onHold={() => checkout.submitDraft('hold')}
          onOverride={() => checkout.submitDraft('override')}
        />
      )}
    </Screen>
  );
}
