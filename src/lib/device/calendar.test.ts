import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { openCalendarEventForm } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Visit Bayview Café',
  location: '410 Marine Drive, Astoria',
  notes: '(503) 555-0142',
  startDate: new Date('2027-03-12T18:00:00Z'),
  endDate: new Date('2027-03-12T19:00:00Z'),
};

function setDevice(platform: 'ios' | 'android', version: string | number, isPermitted = false) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  (Calendar.requestCalendarPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: isPermitted,
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['ios', '17.0'],
  ['android', 35],
] as const)('%s %s opens the event form without asking for access', async (platform, version) => {
  setDevice(platform, version);

  await openCalendarEventForm(EVENT);

  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('iOS 16 opens the event form once access is granted', async () => {
  setDevice('ios', '16.4', true);

  expect(await openCalendarEventForm(EVENT)).toBe('opened');
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

test('iOS 16 reports a refusal and opens no form', async () => {
  setDevice('ios', '16.4', false);

  expect(await openCalendarEventForm(EVENT)).toBe('denied');
  expect(Calendar.createEventInCalendarAsync).not.toHaveBeenCalled();
});
