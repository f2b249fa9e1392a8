import * as z from 'zod';
import { positionSchema } from '../common/index.ts';

export const MIN_PLACE_QUERY = 2;

export const placeSchema = positionSchema.extend({
  name: z.string(),
  /** The state or province; blank where the country has none. */
  area: z.string(),
  country: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

/** How a home town is written on a profile. */
export function regionOf({ name, country }: Place): string {
  return name === country ? name : `${name}, ${country}`;
}
