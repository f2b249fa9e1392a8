import type { Conversation, Subject } from '@scuba-social/core/messages';
import { formatInstant, wallClockOf } from '../../ui/index.ts';

export const UNAVAILABLE = 'Messages unavailable';

export const SUBJECT_LABELS: Record<Subject['type'], string> = {
  offering: 'Enquiry',
  booking: 'Booking',
  job: 'Job application',
};

export const nameOf = ({ person, shop }: Conversation): string => person?.displayName ?? shop?.name ?? '';

/** The viewer works at the shop, and the other side is its customer. */
export const isForShop = ({ person, shop }: Conversation): boolean => person !== null && shop !== null;

export const dayOf = (instant: Date | string): string => wallClockOf(new Date(instant)).slice(0, 10);

const isToday = (instant: string): boolean => dayOf(instant) === dayOf(new Date());
const isThisYear = (instant: string): boolean => new Date(instant).getFullYear() === new Date().getFullYear();

export function dayHeading(instant: string): string {
  if (isToday(instant)) return 'Today';
  return formatInstant(instant, isThisYear(instant) ? 'weekdayDate' : 'date');
}

export function inboxTime(instant: string): string {
  if (isToday(instant)) return formatInstant(instant, 'time');
  return formatInstant(instant, isThisYear(instant) ? 'dayMonth' : 'date');
}
