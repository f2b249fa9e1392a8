export { BookingWaivers } from './signing/booking-waivers.tsx';
