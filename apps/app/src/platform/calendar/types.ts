export interface CalendarEvent {
  /** Stays the same for one event, so that a calendar which is given it twice keeps one. */
  id: string;
  title: string;
  startAt: Date;
  endAt: Date;
  timeZone: string;
  location: string;
  notes: string;
  url: string;
}
