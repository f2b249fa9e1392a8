import type { PlannedDeparture } from '@scuba-social/core/departures';
import { dayIn } from '@scuba-social/core/offerings';

/** A course runs on each of its days. One that ends at midnight does not run on the day that then begins. */
export function runningOn<Departure extends PlannedDeparture>(
  departures: readonly Departure[],
  day: string,
): Departure[] {
  return departures.filter(
    ({ startAt, endAt, timeZone }) =>
      dayIn(new Date(startAt), timeZone) <= day && day <= dayIn(new Date(Date.parse(endAt) - 1), timeZone),
  );
}

/** Seats taken, out of those that can be: a shared boat may leave fewer than the capacity. */
export function seatCount(departures: readonly PlannedDeparture[]): { booked: number; seats: number } {
  const running = departures.filter(({ cancelled }) => !cancelled);
  const booked = running.reduce((sum, departure) => sum + departure.booked, 0);
  return { booked, seats: running.reduce((sum, departure) => sum + departure.seatsLeft, booked) };
}
