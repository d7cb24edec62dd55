import { and, eq, inArray, or, sql } from 'drizzle-orm';

import type { Account } from '@/lib/account';
import type { ApiClient } from '@/lib/api/client';
import { AppError, isApiError } from '@/lib/api/errors';
import {
  type SignatureUpload,
  type UploadSignatureData,
  type UploadSignatureResponses,
} from '@/lib/api/generated';
import { customers, type SignatureRecord, signatures, transactions } from '@/lib/db/schema';

import type { RecordResult } from './report';

const UPLOAD_URL: UploadSignatureData['url'] = '/signatures/{signature_id}';

/** React Native's FormData takes only files on disk, and its Blob cannot be made from bytes. */
function encodeMultipartBody(signature: SignatureRecord, boundary: string): ArrayBuffer {
  const fields: Omit<SignatureUpload, 'image'> = {
    signer: signature.signerName,
    signedAt: signature.signedAt,
    signedTotal: signature.signedTotal,
    customerId: signature.customerId,
    transactionLocalId: signature.transactionLocalId,
    orderNumber: signature.orderNumber,
  };
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries(fields)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`);
  const imageHeaders = `${partStart}"image"; filename="signature.png"\r\nContent-Type: image/png\r\n\r\n`;
  const encoder = new TextEncoder();
  return Uint8Array.from([
    ...encoder.encode(fieldParts.join('') + imageHeaders),
    ...Uint8Array.from(atob(signature.pngBase64), (character) => character.charCodeAt(0)),
    ...encoder.encode(`\r\n--${boundary}--\r\n`),
  ]).buffer;
}

/** Returns the API's error for this signature, or null. A failure of the whole sync is thrown. */
async function uploadSignature(client: ApiClient, signature: SignatureRecord) {
  const boundary = `signature-${signature.id}`;
  try {
    const { data } = await client.put<UploadSignatureResponses, unknown, true>({
      url: UPLOAD_URL,
      path: { signature_id: signature.id },
      security: [{ scheme: 'bearer', type: 'http' }],
      headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      body: encodeMultipartBody(signature, boundary),
      bodySerializer: null,
    });
    if (data.id === signature.id) return null;
    throw new AppError(
      'server_unreachable',
      `The response does not name signature ${signature.id}.`,
    );
  } catch (error) {
    if (isApiError(error) && error.code !== 'session_expired') return error;
    throw error;
  }
}

/** A server error is retried by the next sync, and does not hold up the transactions. */
function getSignatureState(error: { status: number } | null): SignatureRecord['state'] {
  if (!error) return 'synced';
  return error.status < 500 ? 'failed' : 'queued';
}

export async function pushSignatures(
  { database, client }: Account,
  onResults: (results: RecordResult[]) => void,
): Promise<void> {
  // An upload is safe to repeat, and the server may have refused or lost the earlier one.
  const idsOfQueuedTransactions = database
    .select({ id: sql`${transactions.signature} ->> 'id'` })
    .from(transactions)
    .where(and(eq(transactions.state, 'queued'), eq(transactions.isCancelled, false)));
  const rows = await database
    .select({ signature: signatures, customerName: sql<string>`coalesce(${customers.name}, '')` })
    .from(signatures)
    .leftJoin(customers, eq(customers.id, signatures.customerId))
    .where(or(eq(signatures.state, 'queued'), inArray(signatures.id, idsOfQueuedTransactions)));
  for (const { signature, customerName } of rows) {
    const error = await uploadSignature(client, signature);
    const outcome = { state: getSignatureState(error), errorCode: error?.code ?? null };
    await database.update(signatures).set(outcome).where(eq(signatures.id, signature.id));
    const { id: localId, customerId, orderNumber: erpNumber } = signature;
    // A transaction's own result covers the signature that travels with it.
    if (!error && erpNumber === null) continue;
    const errorParams = error?.params ?? {};
    onResults([
      { ...outcome, type: 'signature', localId, customerId, customerName, erpNumber, errorParams },
    ]);
  }
}
