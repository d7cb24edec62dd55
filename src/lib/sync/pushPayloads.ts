import type {
  CardPaymentRow,
  PushedCardPayment,
  PushedCustomer,
  PushedTransaction,
} from '@/lib/api/generated';
import { buildTransactionContent } from '@/lib/api/transactionContent';
import type { PendingCustomer, TransactionRecord } from '@/lib/db/schema';

function buildEnvelope(record: PendingCustomer | TransactionRecord) {
  const { localId, version, isCancelled } = record;
  return { localId, version, isCancelled, wasSentBefore: record.sentVersion > 0 };
}

export function buildPushedCustomer(record: PendingCustomer): PushedCustomer {
  return {
    ...buildEnvelope(record),
    name: record.name,
    address1: record.address1,
    address2: record.address2,
    city: record.city,
    state: record.addressState,
    zip: record.zip,
    country: record.country,
    phone: record.phone,
    email: record.email,
    salespersonCode: record.salespersonCode,
    taxSchedule: record.taxSchedule,
    termsCode: record.termsCode,
    priceLevel: record.priceLevel,
  };
}

function buildPushedCardPayment(charge: CardPaymentRow): PushedCardPayment {
  const { id, amount, status, lastFourDigits } = charge;
  return { id, amount, lastFourDigits, status: status === 'approved' ? status : 'pending' };
}

/** `cardCharges` are the record's approved and pending card payments. */
export function buildPushedTransaction(
  record: TransactionRecord,
  cardCharges: CardPaymentRow[],
): PushedTransaction {
  return {
    ...buildEnvelope(record),
    ...buildTransactionContent(record),
    total: record.totals.total,
    overrideCredit: record.overrideCredit,
    quoteNumber: record.quoteNumber,
    payment: record.payment,
    cardPayments: cardCharges.map(buildPushedCardPayment),
    signatureId: record.signature?.id ?? null,
    confirmationEmail: record.confirmationEmail,
    language: record.language,
  };
}
