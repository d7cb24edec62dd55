/** One page of a list query. */
export interface Page {
  limit: number;
  offset: number;
}
