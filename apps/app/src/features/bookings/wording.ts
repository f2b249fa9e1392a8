import { type Booking, type Departure, describeRentalSizes, type Participant } from '@scuba-social/core/bookings';
import { dayIn } from '@scuba-social/core/offerings';
import { formatInstant } from '../../ui/index.ts';

type Times = Pick<Departure, 'startAt' | 'endAt' | 'timeZone'>;

/** The first and last day by the operator's calendar, as YYYY-MM-DD. */
export function daysOf({ startAt, endAt, timeZone }: Times): { first: string; last: string } {
  return { first: dayIn(new Date(startAt), timeZone), last: dayIn(new Date(endAt), timeZone) };
}

/** By the operator's clock, wherever the reader is. */
export function describeTimes(times: Times): string {
  const { startAt, endAt, timeZone } = times;
  const { first, last } = daysOf(times);
  return `${formatInstant(startAt, 'time', timeZone)} – ${formatInstant(endAt, first === last ? 'time' : 'dateTime', timeZone)}`;
}

export function describeDeparture(times: Times): string {
  return `${formatInstant(times.startAt, 'longDate', times.timeZone)}, ${describeTimes(times)}`;
}

export const isSeated = (person: Participant): boolean => person.state !== 'cancelled';

/** Those who still have a seat, or everyone if the booking is cancelled. */
export function seatedOrAll(people: Participant[]): Participant[] {
  return people.some(isSeated) ? people.filter(isSeated) : people;
}

export function describeGear({ details }: Participant): string {
  if (!details) return '';
  const card = details.card && `${details.card.agency} ${details.card.level}`;
  return [card, describeRentalSizes(details.rentalSizes), ...details.extras.map((extra) => extra.name)]
    .filter(Boolean)
    .join(' · ');
}

export function peopleIn(booking: Booking, ids: readonly string[]): Participant[] {
  return booking.participants.filter((person) => ids.includes(person.id));
}
