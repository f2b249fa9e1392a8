export { addToCalendar } from './add-event';
