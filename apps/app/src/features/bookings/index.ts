export { SeatFields } from './checkout/seat-fields.tsx';
export { COUNTER_METHOD_OPTIONS } from './counter/choices.tsx';
export { BookingSummary } from './manager/booking-summary.tsx';
export { DiverSeats } from './manager/diver-seats.tsx';
export { askToConfirmCertification } from './manager/managed-seat.tsx';
export { AmountLines, priceLines } from './parts/amount-lines.tsx';
export { EmergencyContactSheet } from './parts/emergency-contact-sheet.tsx';
export { showFailure } from './queries.ts';
