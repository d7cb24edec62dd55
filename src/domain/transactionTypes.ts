import type { TransactionType } from './draft';

const CREATE_PERMISSIONS: Record<TransactionType, string> = {
  order: 'create_order',
  quote: 'create_quote',
  invoice: 'create_invoice',
  creditMemo: 'create_credit_memo',
};

const ORDER_TYPES: TransactionType[] = ['order', 'quote'];
const INVOICE_TYPES: TransactionType[] = ['invoice', 'creditMemo'];

export function listAllowedTypes(
  { permissions }: { permissions: string[] },
  { canCreateInvoices }: { canCreateInvoices: boolean },
): TransactionType[] {
  const types = canCreateInvoices ? [...ORDER_TYPES, ...INVOICE_TYPES] : ORDER_TYPES;
  return types.filter((type) => permissions.includes(CREATE_PERMISSIONS[type]));
}

/** An order pairs with a quote, and an invoice with a credit memo. */
export function isSameTypePair(a: TransactionType, b: TransactionType): boolean {
  return ORDER_TYPES.includes(a) === ORDER_TYPES.includes(b);
}
