import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { GEAR_TYPES, gearSchema, gearShape, gearStateSchema, gearTypeSchema } from './gear.ts';

/** Its hints name a shop whose stock or loans have changed. */
export const STOCK_TOPIC = 'stock';
export const STOCK_DAYS_SHOWN = 7;

const COUNT_MESSAGE = 'Enter a whole number from 0 to 9,999.';
const countSchema = z.int(COUNT_MESSAGE).min(0, COUNT_MESSAGE).max(9_999, COUNT_MESSAGE);

export const stockInputSchema = gearSchema
  .safeExtend({
    quantity: countSchema,
    /** Of the quantity, those being serviced or repaired. */
    inService: countSchema,
  })
  .refine(({ quantity, inService }) => inService <= quantity, {
    path: ['inService'],
    error: 'This is more than you own.',
  });
export type StockInput = z.infer<typeof stockInputSchema>;

export const stockItemSchema = z.object({
  id: idSchema,
  ...gearShape,
  quantity: z.int(),
  inService: z.int(),
  outCount: z.int(),
  /** For each of `days`, how many are free throughout it. Below zero, more is promised than there is. */
  free: z.array(z.int()),
});
export type StockItem = z.infer<typeof stockItemSchema>;

export const loanSchema = z.object({
  id: idSchema,
  ...gearShape,
  participantId: idSchema,
  name: z.string(),
  slotId: idSchema,
  outAt: z.iso.datetime(),
  dueAt: z.iso.datetime(),
  returnedAt: z.iso.datetime().nullable(),
  isOverdue: z.boolean(),
});
export type Loan = z.infer<typeof loanSchema>;

export const includedGearSchema = z.array(gearTypeSchema).max(GEAR_TYPES.length);

export const inventorySchema = z.object({
  days: z.array(z.string()),
  items: z.array(stockItemSchema),
  /** All that is out now, the first due first. */
  loans: z.array(loanSchema),
  offerings: z.array(z.object({ id: idSchema, title: z.string(), isRental: z.boolean(), types: includedGearSchema })),
});
export type Inventory = z.infer<typeof inventorySchema>;

export const handOutSchema = z.object({
  gear: z
    .array(gearSchema)
    .min(1, 'Choose what to hand out.')
    .refine((gear) => new Set(gear.map(({ type }) => type)).size === gear.length, 'Choose one of each type.'),
});

export const packingListSchema = z.object({
  title: z.string(),
  startAt: z.iso.datetime(),
  totals: z.array(z.object({ ...gearShape, count: z.int(), shortBy: z.int() })),
  people: z.array(
    z.object({
      participantId: idSchema,
      name: z.string(),
      /** False for someone who has left this departure and still has its gear. */
      isAboard: z.boolean(),
      state: gearStateSchema,
      owed: z.array(z.object(gearShape)),
      loans: z.array(loanSchema),
    }),
  ),
});
export type PackingList = z.infer<typeof packingListSchema>;
