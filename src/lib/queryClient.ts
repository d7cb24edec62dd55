import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // SQLite answers offline, and a server call fails at once instead of waiting.
      queries: { networkMode: 'always', retry: false },
      // A finished mutation's variables can hold a password or a card number.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
