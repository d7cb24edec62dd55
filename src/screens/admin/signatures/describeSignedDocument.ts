import type { AdminSignature } from '@/lib/api/generated';
import { describeTransaction } from '@/lib/describeTransaction';

/** For example "Order 0001184". Returns null when no submission names the signature. */
export function describeSignedDocument(signature: AdminSignature): string | null {
  const type = signature.orderNumber ? 'order' : signature.transactionType;
  return type && describeTransaction(type, signature.erpNumber);
}
