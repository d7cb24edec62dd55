import { countDaysBetween } from './dates';

interface PurchaseDates {
  lastDate: string;
  /** Both are null for an item bought on fewer than three dates. */
  dueDate: string | null;
  lastSuggestionDate: string | null;
}

export type DueState =
  | { kind: 'due' | 'occasional' }
  | { kind: 'upcoming'; dayCount: number }
  | { kind: 'ordered'; orderDate: string };

/** `orderDate` is that of the item's latest order that the purchase history does not hold yet. */
export function getDueState(
  { lastDate, dueDate, lastSuggestionDate }: PurchaseDates,
  orderDate: string | undefined,
  today: string,
): DueState {
  if (orderDate && orderDate > lastDate) return { kind: 'ordered', orderDate };
  if (!dueDate || !lastSuggestionDate || today > lastSuggestionDate) return { kind: 'occasional' };
  if (today >= dueDate) return { kind: 'due' };
  return { kind: 'upcoming', dayCount: countDaysBetween(today, dueDate) };
}
