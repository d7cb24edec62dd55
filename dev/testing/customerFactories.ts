import type { ContactRow, DocumentLine, DocumentRow, MemoRow } from '@/lib/api/generated';
import type { CustomerFields } from '@/lib/db/pendingCustomers';
import type { pendingCustomers } from '@/lib/db/schema';

type NewPendingCustomer = typeof pendingCustomers.$inferInsert;

export function buildCustomerFields(overrides: Partial<CustomerFields> = {}): CustomerFields {
  return {
    name: 'Hilltop Provisions',
    address1: '',
    address2: '',
    city: '',
    addressState: '',
    zip: '',
    country: '',
    phone: '',
    email: '',
    salespersonCode: '01-0100',
    taxSchedule: '',
    termsCode: '',
    priceLevel: '',
    ...overrides,
  };
}

export function buildPendingCustomer(
  overrides: Partial<NewPendingCustomer> = {},
): NewPendingCustomer {
  return {
    ...buildCustomerFields(),
    localId: 'local-1',
    state: 'queued',
    version: 1,
    savedAt: '2027-03-12T17:00:00.000Z',
    ...overrides,
  };
}

export function buildContact(overrides: Partial<ContactRow> = {}): ContactRow {
  return {
    id: '01-BAYVIEW:LUIS',
    customerId: '01-BAYVIEW',
    name: 'Luis Ortega',
    title: 'Buyer',
    phone: '(503) 555-0199',
    email: 'luis@bayview.example',
    notes: '',
    ...overrides,
  };
}

export function buildMemo(overrides: Partial<MemoRow> = {}): MemoRow {
  return {
    id: 'memo-1',
    customerId: '01-BAYVIEW',
    itemCode: null,
    title: 'Delivery',
    text: 'Use the side entrance.',
    autoDisplay: 'never',
    reminderStartDate: null,
    reminderEndDate: null,
    expirationDate: null,
    ...overrides,
  };
}

export function buildDocumentLine(overrides: Partial<DocumentLine> = {}): DocumentLine {
  return {
    itemCode: 'COF-ESP-5',
    description: 'Espresso Roast, 5 lb',
    unit: 'BAG',
    warehouse: '000',
    qty: '10',
    shippedQty: '0',
    backOrderedQty: '0',
    unitPrice: '48.00',
    extension: '480.00',
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<DocumentRow> = {}): DocumentRow {
  const { customerId = '01-BAYVIEW', kind = 'order', number = '0001184' } = overrides;
  return {
    id: `${customerId}:${kind}:${number}`,
    kind,
    number,
    customerId,
    billToCustomerId: customerId,
    status: 'open',
    date: '2027-03-01',
    dueDate: null,
    po: '',
    shipToCode: '',
    warehouse: '000',
    salespersonCode: '01-0100',
    orderNumber: null,
    subtotal: '480.00',
    discount: '0.00',
    tax: '0.00',
    freight: '0.00',
    total: '480.00',
    balance: '480.00',
    localId: null,
    lines: [buildDocumentLine()],
    ...overrides,
  };
}
