import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createCalendarService } from '@/services/calendar';

jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn() }));

test("fills the system's event dialog", async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.0');
  await createCalendarService()!.openEventDialog({
    uid: '1',
    summary: '星の港',
    location: 'BS11',
    startMs: 1_000,
    endMs: 2_000,
    alarmLeadMinutes: 10,
  });
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: '星の港',
    location: 'BS11',
    startDate: new Date(1_000),
    endDate: new Date(2_000),
    alarms: [{ relativeOffset: -10 }],
  });
});

test('iOS 16, where the dialog needs a permission, has no calendar service', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.4');
  expect(createCalendarService() === null).toBe(Platform.OS === 'ios');
});
