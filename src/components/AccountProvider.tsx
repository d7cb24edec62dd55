import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AccountContext, UserContext } from '@/hooks/useAccount';
import { useOpenAccount } from '@/hooks/useOpenAccount';
import type { UserRow } from '@/lib/api/generated';

import { CompanyProvider } from './CompanyProvider';
import { SyncProvider } from './SyncProvider';

interface AccountProviderProps {
  serverUrl: string;
  user: UserRow;
  children: ReactNode;
}

/** Opens the user's own database and query cache. Its `key` must change with the account. */
export function AccountProvider({ serverUrl, user, children }: AccountProviderProps) {
  const { account, queryClient } = useOpenAccount(serverUrl, user.id);
  if (!account) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={account}>
        <UserContext value={user}>
          <CompanyProvider>
            <SyncProvider>{children}</SyncProvider>
          </CompanyProvider>
        </UserContext>
      </AccountContext>
    </QueryClientProvider>
  );
}
