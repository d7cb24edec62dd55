import { addDays, differenceInCalendarDays, lightFormat, parseISO } from 'date-fns';

/** Returns the device's own day as `YYYY-MM-DD`. A calendar date never passes through UTC. */
export function toCalendarDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Both bounds are included, and a missing one is open. */
export function isDateInRange(
  date: string,
  startDate?: string | null,
  endDate?: string | null,
): boolean {
  return (!startDate || startDate <= date) && (!endDate || date <= endDate);
}

export const MAX_SHIP_DAYS = 365;
