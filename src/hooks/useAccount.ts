import { createContext } from 'react';

import type { Account } from '@/lib/account';
import type { UserRow } from '@/lib/api/generated';

import { useRequiredContext } from './useRequiredContext';

export type Permission = UserRow['permissions'][number];

export const AccountContext = createContext<Account | null>(null);
export const UserContext = createContext<UserRow | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useUser(): UserRow {
  return useRequiredContext(UserContext, 'UserContext');
}

export function usePermission(permission: Permission): boolean {
  return useUser().permissions.includes(permission);
}
