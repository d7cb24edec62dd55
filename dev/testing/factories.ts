import type { Draft, DraftLine, Signature } from '@/domain/draft';
import type {
  CardPaymentRow,
  CompanySettingsRow,
  CustomerBalanceRow,
  CustomerRow,
  ItemRow,
  SubmissionRow,
  UserRow,
} from '@/lib/api/generated';
import type { transactions } from '@/lib/db/schema';

type NewTransaction = typeof transactions.$inferInsert;

export function buildUser(overrides: Partial<UserRow> = {}): UserRow {
  return {
    id: 'user-1',
    userName: 'dana',
    name: 'Dana Reyes',
    role: 'rep',
    allowedCustomerIds: null,
    salespersonCode: '01-0100',
    permissions: [
      'create_order',
      'create_quote',
      'create_invoice',
      'create_credit_memo',
      'create_customer',
      'create_payment',
      'view_orders',
      'view_invoices',
      'view_balances',
      'view_all_items',
      'view_stock',
      'view_contacts',
      'view_memos',
      'override_price',
    ],
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<CustomerRow> = {}): CustomerRow {
  return {
    id: '01-BAYVIEW',
    division: '01',
    number: 'BAYVIEW',
    name: 'Bayview Café',
    address1: '410 Marine Drive',
    address2: '',
    city: 'Astoria',
    state: 'OR',
    zip: '97103',
    country: 'USA',
    phone: '(503) 555-0142',
    email: 'orders@bayview.example',
    taxSchedule: '',
    termsCode: '30',
    priceLevel: '',
    salespersonCode: '01-0100',
    primaryShipToCode: '',
    discountPct: '0',
    status: 'active',
    nationalAccountId: null,
    localId: null,
    ...overrides,
  };
}

export function buildBalance(overrides: Partial<CustomerBalanceRow> = {}): CustomerBalanceRow {
  return {
    id: '01-BAYVIEW',
    creditLimit: '0',
    isOnCreditHold: false,
    balance: '0',
    pastDue: '0',
    agingCurrent: '0',
    aging30: '0',
    aging60: '0',
    aging90: '0',
    agingOver: '0',
    ...overrides,
  };
}

export function buildItem(overrides: Partial<ItemRow> = {}): ItemRow {
  return {
    id: 'COF-ESP-5',
    description: 'Espresso Roast, 5 lb',
    extendedDescription: '',
    type: 'regular',
    productLine: 'COFF',
    priceCode: '',
    taxClass: 'NT',
    unit: 'BAG',
    priceBase: '48.00',
    srp: '0',
    defaultWarehouse: '000',
    isInactive: false,
    isDropShip: false,
    isDiscountable: true,
    ...overrides,
  };
}

export function buildLine(overrides: Partial<DraftLine> = {}): DraftLine {
  return {
    id: 'line-1',
    itemCode: 'COF-ESP-5',
    description: 'Espresso Roast, 5 lb',
    itemType: 'regular',
    unit: 'BAG',
    taxClass: 'NT',
    qty: '1',
    unitPrice: '48.00',
    isPriceOverridden: false,
    discountable: true,
    dropShip: false,
    warehouse: '000',
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    localId: '00000000-0000-4000-8000-000000000001',
    type: 'order',
    customerId: '01-BAYVIEW',
    customerName: 'Bayview Café',
    shipToCode: '',
    salespersonCode: '01-0100',
    warehouse: '000',
    orderDate: '2027-03-12',
    shipDate: '2027-03-15',
    po: '',
    comment: '',
    discountPct: '0',
    freight: '0',
    quoteNumber: null,
    confirmationEmail: null,
    lines: [buildLine()],
    payment: null,
    signature: null,
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<NewTransaction> = {}): NewTransaction {
  return {
    ...buildDraft(),
    state: 'queued',
    version: 1,
    savedAt: '2027-03-12T17:00:00.000Z',
    language: 'en',
    isEstimate: true,
    totals: { subtotal: '48.00', discount: '0.00', tax: '0.00', freight: '0.00', total: '48.00' },
    ...overrides,
  };
}

export function buildSubmission(overrides: Partial<SubmissionRow> = {}): SubmissionRow {
  return {
    id: buildDraft().localId,
    kind: 'transaction',
    version: 1,
    revision: 1,
    state: 'synced',
    customerId: '01-BAYVIEW',
    erpNumber: '0001184',
    bookedTotal: null,
    errorCode: null,
    errorText: null,
    errorParams: {},
    priceChanges: [],
    ...overrides,
  };
}

export function buildCompanySettings(
  overrides: Partial<CompanySettingsRow> = {},
): CompanySettingsRow {
  return {
    id: 'company',
    name: 'Harbor Supply Co.',
    currency: 'USD',
    checkCredit: true,
    warnDuplicateItems: true,
    allowPrintEmail: true,
    requireWarehouse: false,
    requireSignature: false,
    shipDays: 1,
    defaultTaxSchedule: '',
    defaultTermsCode: '',
    defaultPriceLevel: '',
    cashPaymentType: 'CASH',
    checkPaymentType: 'CHECK',
    cardPaymentType: 'CARD',
    ...overrides,
  };
}

export function buildCardPayment(overrides: Partial<CardPaymentRow> = {}): CardPaymentRow {
  return {
    id: 'payment-1',
    transactionLocalId: buildDraft().localId,
    amount: '48.00',
    status: 'approved',
    lastFourDigits: '1111',
    message: '',
    ...overrides,
  };
}

export const SIGNATURE: Signature = {
  id: 'signature-1',
  signerName: 'Luis Ortega',
  signedAt: '2027-03-12T17:00:00.000Z',
  signedTotal: '60.00',
  pngBase64: 'iVBORw0KGgo=',
};
