import Big from 'big.js';

import type { TransactionState } from './transactionStates';

export type CustomerStatus =
  'rejected' | 'pending' | 'inactive' | 'creditHold' | 'overLimit' | 'pastDue' | 'national';

interface CustomerFacts {
  status: 'active' | 'inactive';
  isNationalAccount: boolean;
  pending: { state: TransactionState } | null;
  /** Null without the permission to view balances. */
  balances: {
    creditLimit: string;
    isOnCreditHold: boolean;
    balance: string;
    pastDue: string;
  } | null;
}

/** Returns the most urgent status that applies, or null for a customer in good standing. */
export function getCustomerStatus(customer: CustomerFacts): CustomerStatus | null {
  const { pending, balances } = customer;
  if (pending?.state === 'failed') return 'rejected';
  if (pending && pending.state !== 'synced') return 'pending';
  if (customer.status === 'inactive') return 'inactive';
  if (balances) {
    const { isOnCreditHold, creditLimit, balance, pastDue } = balances;
    if (isOnCreditHold) return 'creditHold';
    if (Big(creditLimit).gt(0) && Big(balance).gt(creditLimit)) return 'overLimit';
    if (Big(pastDue).gt(0)) return 'pastDue';
  }
  return customer.isNationalAccount ? 'national' : null;
}
