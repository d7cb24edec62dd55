import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardChargeRow, OfflinePaymentRow } from '@/components/PaymentRows';
import { SignatureCard } from '@/components/SignatureCard';
import { TotalsCard } from '@/components/TotalsCard';
import { RowCard } from '@/components/ui/Card';
import { AmountRow, FactRow } from '@/components/ui/FactRow';
import { calculateAmountDue } from '@/domain/payments';
import { compareBookedTotal, getFinalTotal } from '@/domain/totals';
import { useCardCharges } from '@/hooks/useCardCharges';
import { useReferenceData } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useShipTo } from '@/hooks/useShipTo';
import { getReferenceName } from '@/lib/db/reference';
import type { TransactionRecord } from '@/lib/db/schema';

function FactsCard({ record }: { record: TransactionRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFullDate } = useFormatters();
  const { salespeople, warehouses } = useReferenceData();
  const { data: shipTo } = useShipTo(record);
  const facts = [
    ['shipTo', shipTo?.name || record.shipToCode],
    ['date', formatFullDate(record.orderDate)],
    ['shipDate', formatFullDate(record.shipDate)],
    ['warehouse', getReferenceName(warehouses, record.warehouse)],
    ['po', record.po],
    ['salesperson', getReferenceName(salespeople, record.salespersonCode)],
    ['quote', record.quoteNumber],
    ['email', record.confirmationEmail],
    ['comment', record.comment],
  ] as const;
  return (
    <RowCard>
      <FactRow
        label={t('transactions.facts.customer')}
        value={record.customerName}
        onPress={() => navigation.navigate('CustomerDetail', { customerId: record.customerId })}
      />
      {facts.map(([name, value]) =>
        value ? <FactRow key={name} label={t(`transactions.facts.${name}`)} value={value} /> : null,
      )}
    </RowCard>
  );
}

/** What follows a transaction's lines: totals, payments, the signature and the header's facts. */
export function TransactionSummaryCards({ record }: { record: TransactionRecord }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const charges = useCardCharges(record.localId) ?? [];
  const { type, totals, payment, signature } = record;
  const { isEstimate, differingTotal } = compareBookedTotal(record);
  const approvedCharges = charges.filter(({ status }) => status === 'approved');
  const amountDue = calculateAmountDue(getFinalTotal(record), [payment, ...approvedCharges]);
  return (
    <>
      <TotalsCard
        type={type}
        totals={totals}
        lineCount={record.lines.length}
        isEstimate={isEstimate}
      >
        {differingTotal && (
          <AmountRow
            label={t('transactions.bookedTotal')}
            value={formatMoney(differingTotal)}
            valueColor="warning"
          />
        )}
      </TotalsCard>
      {(payment !== null || charges.length > 0) && (
        <RowCard>
          {payment && <OfflinePaymentRow payment={payment} />}
          {charges.map((charge) => (
            <CardChargeRow key={charge.id} charge={charge} />
          ))}
          <FactRow label={t('checkout.payment.amountDue')} value={formatMoney(amountDue)} />
        </RowCard>
      )}
      {signature && <SignatureCard signature={signature} />}
      <FactsCard record={record} />
    </>
  );
}
