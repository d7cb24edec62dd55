import { z } from 'zod';

const itemFields = { itemCode: z.string(), description: z.string() };

/** A change that the app made to a draft, which the editor lists until the user dismisses it. */
export const draftNoticeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('price'), ...itemFields, oldPrice: z.string(), newPrice: z.string() }),
  z.object({ kind: z.enum(['inactive', 'blocked']), ...itemFields }),
  z.object({ kind: z.literal('shortStock'), ...itemFields, availableQty: z.string() }),
  z.object({ kind: z.literal('shipDate'), oldDate: z.string(), newDate: z.string() }),
  z.object({ kind: z.literal('discount'), oldPercent: z.string(), newPercent: z.string() }),
  z.object({ kind: z.enum(['freight', 'signature']) }),
]);

export type DraftNotice = z.infer<typeof draftNoticeSchema>;
