import type { SignatureRecord } from '@/lib/db/schema';

/** A queued signature on an open order. Its image is only the PNG header. */
export function buildSignatureRecord(overrides: Partial<SignatureRecord> = {}): SignatureRecord {
  return {
    id: 'S',
    customerId: '01-BAYVIEW',
    transactionLocalId: null,
    orderNumber: '0001100',
    signerName: 'Luis Peña',
    signedAt: '2027-03-12T17:00:00.000Z',
    signedTotal: '48.00',
    pngBase64: 'iVBORw0KGgo=',
    state: 'queued',
    errorCode: null,
    ...overrides,
  };
}
