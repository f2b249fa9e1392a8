import * as z from 'zod';
import { RENTAL_GEAR, RENTAL_GEAR_LABELS, RENTAL_SIZES, type RentalGear, type RentalSizes } from '../bookings/index.ts';

export const GEAR_TYPES = [...RENTAL_GEAR, 'regulator', 'mask', 'computer', 'tank', 'torch', 'camera'] as const;
export const gearTypeSchema = z.enum(GEAR_TYPES, 'Choose a type.');
export type GearType = z.infer<typeof gearTypeSchema>;

export const GEAR_LABELS: Record<GearType, string> = {
  ...RENTAL_GEAR_LABELS,
  regulator: 'Regulator',
  mask: 'Mask',
  computer: 'Dive computer',
  tank: 'Tank',
  torch: 'Torch',
  camera: 'Camera',
};

export const isSized = (type: GearType): type is RentalGear => RENTAL_GEAR.some((sized) => sized === type);

/** The size is blank for a type that comes in one size. */
export const gearShape = { type: gearTypeSchema, size: z.enum(['', ...RENTAL_SIZES]) };
export const gearSchema = z
  .object(gearShape)
  .refine(({ type, size }) => isSized(type) === (size !== ''), { path: ['size'], error: 'Choose a size.' });
export type Gear = z.infer<typeof gearSchema>;

export const describeGear = ({ type, size }: Gear): string => `${GEAR_LABELS[type]} ${size}`.trim();
export const isSameGear = (a: Gear, b: Gear): boolean => a.type === b.type && a.size === b.size;

export function compareGear(a: Gear, b: Gear): number {
  const sizes = gearShape.size.options;
  return GEAR_TYPES.indexOf(a.type) - GEAR_TYPES.indexOf(b.type) || sizes.indexOf(a.size) - sizes.indexOf(b.size);
}

/** What one person takes: the sizes that they gave, and the one-size gear that the offering includes. */
export function gearWanted(sizes: RentalSizes, included: readonly GearType[]): Gear[] {
  return GEAR_TYPES.flatMap((type): Gear[] => {
    if (!isSized(type)) return included.includes(type) ? [{ type, size: '' }] : [];
    const size = sizes[type];
    return size ? [{ type, size }] : [];
  });
}

export const gearStateSchema = z.enum(['none', 'to_hand_out', 'out', 'returned']);
export type GearState = z.infer<typeof gearStateSchema>;

interface Lent {
  type: GearType;
  returnedAt: unknown;
}

/** A loan of the same type settles a wish, whatever the size that turned out to fit. */
export function gearOwed(wanted: readonly Gear[], loans: readonly Lent[]): Gear[] {
  return wanted.filter(({ type }) => !loans.some((loan) => loan.type === type));
}

export function gearStateOf(owed: readonly Gear[], loans: readonly Lent[]): GearState {
  if (loans.length > 0 && loans.every((loan) => loan.returnedAt !== null)) return 'returned';
  if (owed.length > 0) return 'to_hand_out';
  return loans.length > 0 ? 'out' : 'none';
}
