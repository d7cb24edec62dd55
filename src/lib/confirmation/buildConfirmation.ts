import Mustache from 'mustache';

import { type Address, formatLocality } from '@/domain/addresses';
import { calculateExtension, negateAmount } from '@/domain/decimals';
import type { Draft } from '@/domain/draft';
import { calculateAmountDue } from '@/domain/payments';
import { compareBookedTotal, getFinalTotal, getSignedTotals, type Totals } from '@/domain/totals';
import { listCardCharges } from '@/lib/db/cardPayments';
import { loadCompany } from '@/lib/db/company';
import { findCustomer, findShipTo } from '@/lib/db/customers';
import type { Database } from '@/lib/db/database';
import { getReferenceName, loadReferenceData } from '@/lib/db/reference';
import { describePayment } from '@/lib/describePayment';
import { describeTransaction } from '@/lib/describeTransaction';
import type { PrintableDocument } from '@/lib/device/services';
import { type Formatters, joinDetails } from '@/lib/formatters';
import { i18n } from '@/locales';

import { CONFIRMATION_TEMPLATE } from './template';

export interface ConfirmationSource extends Draft {
  totals: Totals;
  isEstimate: boolean;
  erpNumber: string | null;
  bookedTotal: string | null;
}

const { t } = i18n;

function buildAddress(label: string, address: Address & { name: string; phone: string }) {
  const { name, address1, address2, phone } = address;
  return {
    label,
    name,
    rows: [address1, address2, formatLocality(address), phone].filter(Boolean),
  };
}

async function loadAddresses(database: Database, { customerId, customerName, shipToCode }: Draft) {
  const customer = await findCustomer(database, customerId);
  if (!customer) return [{ label: t('checkout.pdf.soldTo'), name: customerName, rows: [] }];
  const shipTo = await findShipTo(database, customer.id, shipToCode);
  return [
    buildAddress(t('checkout.pdf.soldTo'), customer),
    buildAddress(t('checkout.pdf.shipTo'), shipTo ?? customer),
  ];
}

async function loadFacts(database: Database, draft: Draft, { formatFullDate }: Formatters) {
  const { salespeople } = await loadReferenceData(database);
  return [
    { label: t('transactions.facts.date'), value: formatFullDate(draft.orderDate) },
    { label: t('transactions.facts.shipDate'), value: formatFullDate(draft.shipDate) },
    { label: t('transactions.facts.po'), value: draft.po },
    {
      label: t('transactions.facts.salesperson'),
      value: getReferenceName(salespeople, draft.salespersonCode),
    },
  ].filter((fact) => fact.value);
}

async function loadTotalRows(database: Database, record: ConfirmationSource) {
  const totals = getSignedTotals(record.type, record.totals);
  const charges = (await listCardCharges(database, record.localId)).filter(
    ({ status }) => status === 'approved',
  );
  const payments = record.payment ? [record.payment, ...charges] : charges;
  const { isEstimate, differingTotal } = compareBookedTotal(record);
  const rows = [
    { label: t('common.totals.subtotal'), amount: totals.subtotal },
    { label: t('common.totals.discount'), amount: totals.discount },
    { label: t('common.totals.tax'), amount: totals.tax },
    { label: t('common.totals.freight'), amount: totals.freight },
    {
      label: t(isEstimate ? 'checkout.pdf.estimatedTotal' : 'common.totals.total'),
      amount: totals.total,
      className: 'total',
    },
  ];
  if (differingTotal) rows.push({ label: t('transactions.bookedTotal'), amount: differingTotal });
  rows.push(
    ...payments.map((payment) => ({
      label: describePayment(payment),
      amount: negateAmount(payment.amount),
    })),
  );
  if (payments.length > 0) {
    rows.push({
      label: t('checkout.payment.amountDue'),
      amount: calculateAmountDue(getFinalTotal(record), payments),
    });
  }
  return rows;
}

/** Builds the confirmation from SQLite alone, in the app's current language. */
export async function buildConfirmation(
  database: Database,
  record: ConfirmationSource,
  formatters: Formatters,
): Promise<PrintableDocument> {
  const { formatMoney, formatPrice, formatNumber, formatFullDate, formatTime } = formatters;
  const { signature, erpNumber } = record;
  const heading = describeTransaction(record.type, erpNumber);
  const title = `${heading} - ${record.customerName}`;
  const html = Mustache.render(CONFIRMATION_TEMPLATE, {
    language: i18n.language,
    title,
    heading,
    companyName: (await loadCompany(database)).name,
    status: t(erpNumber ? 'checkout.pdf.confirmed' : 'checkout.pdf.unconfirmed'),
    labels: t('checkout.pdf.labels', { returnObjects: true }),
    addresses: await loadAddresses(database, record),
    facts: await loadFacts(database, record, formatters),
    lines: record.lines.map((line) => ({
      ...line,
      qty: formatNumber(line.qty),
      price: formatPrice(line.unitPrice),
      amount: formatMoney(calculateExtension(line.qty, line.unitPrice)),
    })),
    totals: (await loadTotalRows(database, record)).map((row) => ({
      ...row,
      value: formatMoney(row.amount),
    })),
    comment: record.comment,
    signature: signature && {
      pngBase64: signature.pngBase64,
      caption: joinDetails(
        signature.signerName,
        formatFullDate(signature.signedAt),
        formatTime(signature.signedAt),
      ),
    },
  });
  return { title, html };
}
