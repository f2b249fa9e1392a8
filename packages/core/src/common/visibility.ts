import * as z from 'zod';

/** From the narrowest audience to the widest. */
export const VISIBILITIES = ['private', 'friends', 'community', 'public'] as const;
export const visibilitySchema = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof visibilitySchema>;

export function narrowerVisibility(a: Visibility, b: Visibility): Visibility {
  return VISIBILITIES.indexOf(a) <= VISIBILITIES.indexOf(b) ? a : b;
}
