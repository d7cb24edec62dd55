import type { Signature } from '@/domain/draft';
import { findSignatureUpload } from '@/lib/db/signatures';

import { useLocalQuery } from './useLocalQuery';

/** Returns null for a signature that is not submitted, and undefined while it loads. */
export function useSignatureUpload(signature: Signature | null) {
  const signatureId = signature?.id ?? '';
  return useLocalQuery(['signatureUpload', signatureId], (database) =>
    findSignatureUpload(database, signatureId),
  ).data;
}
