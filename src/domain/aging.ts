/** The age groups of receivables, youngest first. */
export const AGING_BUCKETS = [
  'agingCurrent',
  'aging30',
  'aging60',
  'aging90',
  'agingOver',
] as const;

export type AgingBucket = (typeof AGING_BUCKETS)[number];
export type Aging = Record<AgingBucket, string>;
