import { eq, sql } from 'drizzle-orm';

import type { Account } from '@/lib/account';
import type { ApiClient } from '@/lib/api/client';
import { AppError, isRejection } from '@/lib/api/errors';
import {
  type SignatureUpload,
  type UploadSignatureData,
  type UploadSignatureResponses,
} from '@/lib/api/generated';
import { customers, type SignatureRecord, signatures } from '@/lib/db/schema';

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

/** Returns the server's rejection, or null. Any other failure is thrown. */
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
    if (isRejection(error)) return error;
    throw error;
  }
}

export async function pushSignatures(
  { database, client }: Account,
  onResults: (results: RecordResult[]) => void,
): Promise<void> {
  const rows = await database
    .select({ signature: signatures, customerName: sql<string>`coalesce(${customers.name}, '')` })
    .from(signatures)
    .leftJoin(customers, eq(customers.id, signatures.customerId))
    .where(eq(signatures.state, 'queued'));
  for (const { signature, customerName } of rows) {
    const rejection = await uploadSignature(client, signature);
    const outcome = {
      state: rejection ? 'failed' : 'synced',
      errorCode: rejection?.code ?? null,
    } as const;
    await database.update(signatures).set(outcome).where(eq(signatures.id, signature.id));
    const { id: localId, customerId, orderNumber: erpNumber } = signature;
    // A transaction's own result covers the signature that travels with it.
    if (!rejection && erpNumber === null) continue;
    const errorParams = rejection?.params ?? {};
    onResults([
      { ...outcome, type: 'signature', localId, customerId, customerName, erpNumber, errorParams },
    ]);
  }
}
