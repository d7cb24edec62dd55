import type { PushedCustomer, PushedTransaction } from '@/lib/api/generated';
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

export function buildPushedTransaction(record: TransactionRecord): PushedTransaction {
  return {
    ...buildEnvelope(record),
    type: record.type,
    customerId: record.customerId,
    shipToCode: record.shipToCode,
    salespersonCode: record.salespersonCode,
    warehouse: record.warehouse,
    orderDate: record.orderDate,
    shipDate: record.shipDate,
    po: record.po,
    comment: record.comment,
    discountPct: record.discountPct,
    freight: record.freight,
    lines: record.lines.map((line) => ({
      itemCode: line.itemCode,
      description: line.description,
      qty: line.qty,
      unitPrice: line.unitPrice,
      isPriceOverridden: line.isPriceOverridden,
      discountable: line.discountable,
      dropShip: line.dropShip,
      warehouse: line.warehouse,
    })),
    total: record.totals.total,
    overrideCredit: record.overrideCredit,
    quoteNumber: record.quoteNumber,
    payment: record.payment,
    signatureId: record.signature?.id ?? null,
    confirmationEmail: record.confirmationEmail,
    language: record.language,
  };
}
