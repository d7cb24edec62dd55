import Big from 'big.js';

import { roundDecimal, sumDecimals } from './decimals';

interface CreditDocument {
  kind: string;
  status: string;
  /** What remains to invoice on an order, or the amount of an unposted invoice. */
  balance: string;
  orderNumber: string | null;
}

interface CreditTransaction {
  type: string;
  state: string;
  isPulled: boolean;
  total: string;
}

/** What counts against one credit limit: a customer's, or a national account's. */
export interface CreditAccount {
  creditLimit: string;
  isOnCreditHold: boolean;
  balance: string;
  documents: CreditDocument[];
  transactions: CreditTransaction[];
}

export interface CreditCheck {
  creditLimit: string;
  isOnCreditHold: boolean;
  balance: string;
  unposted: string;
  requested: string;
  exposure: string;
  /** The limit less the exposure, or null without a limit. */
  available: string | null;
  isApproved: boolean;
}

export const OPEN_ORDER_STATUSES = ['new', 'open', 'backOrder'] as const;
export const COMMITTED_STATES = ['queued', 'syncing', 'synced'] as const;

export function usesCredit(type: string): boolean {
  return type === 'order' || type === 'invoice';
}

function isUnpostedDocument({ kind, status, orderNumber }: CreditDocument): boolean {
  if (kind === 'order') return OPEN_ORDER_STATUSES.some((openStatus) => openStatus === status);
  return kind === 'invoice' && status === 'unposted' && !orderNumber;
}

function isUnpulledTransaction({ type, state, isPulled }: CreditTransaction): boolean {
  return usesCredit(type) && !isPulled && COMMITTED_STATES.some((committed) => committed === state);
}

export function checkCredit(account: CreditAccount, type: string, total: string): CreditCheck {
  const unposted = sumDecimals([
    ...account.documents.filter(isUnpostedDocument).map((document) => document.balance),
    ...account.transactions.filter(isUnpulledTransaction).map((transaction) => transaction.total),
  ]);
  const requested = usesCredit(type) ? total : '0';
  const exposure = unposted.plus(account.balance).plus(requested);
  const available = Big(account.creditLimit).gt(0)
    ? Big(account.creditLimit).minus(exposure)
    : null;
  return {
    creditLimit: account.creditLimit,
    isOnCreditHold: account.isOnCreditHold,
    balance: account.balance,
    unposted: roundDecimal(unposted),
    requested,
    exposure: roundDecimal(exposure),
    available: available && roundDecimal(available),
    isApproved: !usesCredit(type) || (!account.isOnCreditHold && !available?.lt(0)),
  };
}
