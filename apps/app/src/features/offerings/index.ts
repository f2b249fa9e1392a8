export { OfferingCover } from './offering-card.tsx';
export { OfferingShelf } from './offering-shelf.tsx';
export { OFFERING_QUERY, useOffering, useUpcomingSlots } from './queries.ts';
export { SlotRow } from './slot-row.tsx';
export { SlotsByMonth } from './slots-by-month.tsx';
export { describePrice, describeSlot, KIND_OPTIONS } from './wording.ts';
