import { useUser } from './useAccount';

const CREATE_PERMISSIONS = [
  'create_order',
  'create_quote',
  'create_invoice',
  'create_credit_memo',
] as const;

export function useCanCreateTransaction(): boolean {
  const { permissions } = useUser();
  return CREATE_PERMISSIONS.some((permission) => permissions.includes(permission));
}
