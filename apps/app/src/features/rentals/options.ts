import { RENTAL_SIZES } from '@scuba-social/core/bookings';
import { GEAR_LABELS, GEAR_TYPES } from '@scuba-social/core/rentals';

export const TYPE_OPTIONS = GEAR_TYPES.map((value) => ({ value, label: GEAR_LABELS[value] }));
export const SIZE_OPTIONS = RENTAL_SIZES.map((value) => ({ value, label: value }));
