// Only the legacy API opens the system's event form without access to the user's calendars.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from './services';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export async function openCalendarEventForm(event: CalendarEvent): Promise<'opened' | 'denied'> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  if (needsPermission && !(await Calendar.requestCalendarPermissionsAsync()).granted) {
    return 'denied';
  }
  await Calendar.createEventInCalendarAsync(event);
  return 'opened';
}
