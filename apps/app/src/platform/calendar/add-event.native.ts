import { AppError } from '@scuba-social/core/errors';
import { Platform } from 'react-native';
import type { CalendarEvent } from './types.ts';

/** From this version on, iOS shows its event form to an app that has no access to the calendar, as Android does. */
const FIRST_IOS_WITHOUT_PERMISSION = 17;

/** Opens the system's own form, filled in, where the user picks the calendar and saves. */
export async function addToCalendar({ id: _id, startAt, endAt, ...event }: CalendarEvent): Promise<void> {
  const calendar = await import('expo-calendar/legacy');
  if (Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION) {
    const { granted } = await calendar.requestCalendarPermissionsAsync();
    if (!granted)
      throw new AppError('not_allowed', 'The calendar is off for this app. You can allow it in your settings.');
  }
  await calendar.createEventInCalendarAsync({ ...event, startDate: startAt, endDate: endAt });
}
