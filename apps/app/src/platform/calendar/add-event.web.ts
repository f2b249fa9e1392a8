import { createEvent } from 'ics';
import { saveText } from '../file-export/index.ts';
import type { CalendarEvent } from './types.ts';

/** Downloads an .ics file, which any calendar opens. */
export async function addToCalendar({ id, title, startAt, endAt, location, notes, url }: CalendarEvent): Promise<void> {
  const { error, value } = createEvent({
    uid: id,
    productId: 'Scuba Diving Social',
    title,
    start: startAt.getTime(),
    end: endAt.getTime(),
    location,
    description: `${notes}\n${url}`,
  });
  if (!value) throw error;
  await saveText('booking.ics', 'text/calendar', value);
}
