import Big from 'big.js';

import { sumDecimals } from '@/domain/decimals';
import type { TransactionType } from '@/domain/draft';

import type { SageControl, SageRow } from '../../support/SageControl';

/** A document as the stand-in's own tables hold it. Every amount is positive. */
export interface ErpDocument {
  number: string;
  po: string;
  type: TransactionType;
  customerName: string;
  lines: string[];
  total: string;
  paidAmount: string;
}

export function formatLine(itemCode: string, qty: Big.BigSource, price: Big.BigSource): string {
  return `${itemCode} ${Big(qty).abs().toFixed()} × ${Big(price).toFixed()}`;
}

export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string | undefined) {
  const groups = new Map<string | undefined, Row[]>();
  for (const row of rows) groups.set(getKey(row), [...(groups.get(getKey(row)) ?? []), row]);
  return groups;
}

function sumColumns(row: SageRow, ...columns: string[]): Big {
  return sumDecimals(columns.map((column) => row[column] || '0'));
}

function calculateTotal(header: SageRow): Big {
  const charges = sumColumns(header, 'TaxableAmt', 'NonTaxableAmt', 'FreightAmt', 'SalesTaxAmt');
  return charges.minus(sumColumns(header, 'DiscountAmt'));
}

function getType({ SalesOrderNo, OrderType, InvoiceType }: SageRow): TransactionType {
  if (SalesOrderNo) return OrderType === 'Q' ? 'quote' : 'order';
  return InvoiceType === 'CM' ? 'creditMemo' : 'invoice';
}

/** Reads every open, unposted and posted document, by PO number. */
export async function loadErpDocuments(sage: SageControl) {
  const loadGroups = async (table: string, column: string) =>
    groupRows(await sage.findRows(table, {}), (row) => row[column]);
  const customers = await loadGroups('AR_Customer', 'CustomerNo');

  function buildDocument(header: SageRow, lines: SageRow[] = [], paidAmount: Big): ErpDocument {
    const quantityColumn = header.InvoiceNo ? 'QuantityShipped' : 'QuantityOrdered';
    return {
      number: header.SalesOrderNo || header.InvoiceNo || '',
      po: header.CustomerPONo ?? '',
      type: getType(header),
      customerName: customers.get(header.CustomerNo)?.[0]?.CustomerName ?? '',
      lines: lines.map((line) =>
        formatLine(line.ItemCode ?? '', line[quantityColumn] ?? 0, line.UnitPrice ?? 0),
      ),
      total: calculateTotal(header).abs().toFixed(2),
      paidAmount: paidAmount.toFixed(2),
    };
  }

  async function loadUnposted(tablePrefix: string, numberColumn: string) {
    const lines = await loadGroups(`${tablePrefix}Detail`, numberColumn);
    const payments = await loadGroups(`${tablePrefix}Payment`, numberColumn);
    return (await sage.findRows(`${tablePrefix}Header`, {})).map((header) => {
      const number = header[numberColumn];
      const cardAmounts = (payments.get(number) ?? []).map((row) => row.TransactionAmt ?? '0');
      const paidAmount = sumColumns(header, 'DepositAmt').plus(sumDecimals(cardAmounts));
      return buildDocument(header, lines.get(number), paidAmount);
    });
  }

  async function loadPosted() {
    const headers = await loadGroups('AR_InvoiceHistoryHeader', 'InvoiceNo');
    const lines = await loadGroups('AR_InvoiceHistoryDetail', 'InvoiceNo');
    return (await sage.findRows('AR_OpenInvoice', {})).map((receivable) => {
      const header = { ...receivable, ...headers.get(receivable.InvoiceNo)?.[0] };
      const paidAmount = calculateTotal(receivable).minus(sumColumns(receivable, 'Balance'));
      return buildDocument(header, lines.get(receivable.InvoiceNo), paidAmount);
    });
  }

  const documents = [
    ...(await loadUnposted('SO_SalesOrder', 'SalesOrderNo')),
    ...(await loadUnposted('SO_Invoice', 'InvoiceNo')),
    ...(await loadPosted()),
  ];
  return groupRows(documents, (document) => document.po);
}

/** Returns the numbers of the documents with `po`, in the order in which Sage moves a document. */
export async function findDocumentNumbers(sage: SageControl, po: string): Promise<string[]> {
  const findRows = (table: string) => sage.findRows(table, { CustomerPONo: po });
  const headers = [
    ...(await findRows('SO_SalesOrderHeader')),
    ...(await findRows('SO_InvoiceHeader')),
  ];
  for (const { InvoiceNo = '' } of await findRows('AR_OpenInvoice')) {
    headers.push(...(await sage.findRows('AR_InvoiceHistoryHeader', { InvoiceNo })));
  }
  return headers.map((header) => header.SalesOrderNo || header.InvoiceNo || '');
}
