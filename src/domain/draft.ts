import { z } from 'zod';

const lineSchema = z.object({
  id: z.string(),
  itemCode: z.string(),
  description: z.string(),
  itemType: z.enum(['regular', 'kit', 'misc', 'charge']),
  unit: z.string(),
  taxClass: z.string(),
  qty: z.string(),
  unitPrice: z.string(),
  isPriceOverridden: z.boolean(),
  /** The ERP's price that the user accepted. It applies while the device's rules give `devicePrice`. */
  acceptedPrice: z.object({ devicePrice: z.string(), erpPrice: z.string() }).optional(),
  discountable: z.boolean(),
  dropShip: z.boolean(),
  warehouse: z.string(),
});

const offlinePaymentSchema = z.object({
  method: z.enum(['cash', 'check']),
  amount: z.string(),
  checkNumber: z.string(),
});

const signatureSchema = z.object({
  id: z.string(),
  signerName: z.string(),
  signedAt: z.string(),
  signedTotal: z.string(),
  pngBase64: z.string(),
});

/** What a user enters for a transaction. Amounts and quantities are positive for every type. */
export const draftSchema = z.object({
  localId: z.string(),
  type: z.enum(['order', 'quote', 'invoice', 'creditMemo']),
  customerId: z.string(),
  customerName: z.string(),
  shipToCode: z.string(),
  salespersonCode: z.string(),
  warehouse: z.string(),
  orderDate: z.string(),
  shipDate: z.string(),
  po: z.string(),
  comment: z.string(),
  discountPct: z.string(),
  freight: z.string(),
  /** The ERP quote that this order replaces. */
  quoteNumber: z.string().nullable(),
  confirmationEmail: z.string().nullable(),
  lines: z.array(lineSchema),
  payment: offlinePaymentSchema.nullable(),
  signature: signatureSchema.nullable(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftLine = z.infer<typeof lineSchema>;
export type OfflinePayment = z.infer<typeof offlinePaymentSchema>;
export type Signature = z.infer<typeof signatureSchema>;
export type TransactionType = Draft['type'];
