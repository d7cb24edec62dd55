import type { NewUser } from '@/lib/api/generated';

type Access = Omit<NewUser, 'name' | 'userName'>;

const STANDARD_PRICE_PERMISSIONS: Access['permissions'] = [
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
];

export const REP_ACCESS: Access = {
  role: 'rep',
  permissions: [...STANDARD_PRICE_PERMISSIONS, 'override_price'],
  customerScope: 'all',
  allowedCustomerIds: null,
  salespersonCode: '01-0100',
  isDisabled: false,
};

/** The simulation's devices take these in turn. */
export const ACCESS_PROFILES: Partial<Access>[] = [
  REP_ACCESS,
  {
    permissions: STANDARD_PRICE_PERMISSIONS,
    customerScope: 'salesperson',
    salespersonCode: '01-0200',
  },
  {
    permissions: STANDARD_PRICE_PERMISSIONS.filter((name) => name !== 'view_balances'),
    customerScope: 'list',
    allowedCustomerIds: ['01-ALDER', '01-DOCK', '01-NSHORE', '02-CEDAR', '02-EVER12'],
  },
  {
    role: 'portal',
    permissions: ['create_order', 'view_orders'],
    customerScope: 'list',
    allowedCustomerIds: ['01-BAYVIEW'],
    salespersonCode: '',
  },
];
