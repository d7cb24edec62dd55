import type { CalendarEvent } from '@/lib/device/services';

/** A browser has no calendar, so this shows what the system's event form would receive. */
export async function openCalendarEventForm(event: CalendarEvent): Promise<'opened'> {
  const { title, startDate, location, notes } = event;
  window.alert([title, startDate.toLocaleString(), location, notes].join('\n'));
  return 'opened';
}
