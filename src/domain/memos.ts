import { isDateInRange } from './dates';

interface MemoSchedule {
  autoDisplay: 'always' | 'never' | 'byDates';
  reminderStartDate: string | null;
  reminderEndDate: string | null;
}

/** Returns true when the memo opens by itself on `today`. */
export function isReminderDue(memo: MemoSchedule, today: string): boolean {
  if (memo.autoDisplay !== 'byDates') return memo.autoDisplay === 'always';
  return isDateInRange(today, memo.reminderStartDate, memo.reminderEndDate);
}
