import { type Position, positionSchema } from '@scuba-social/core/common';
import { type Site, type SiteInput, siteInputSchema } from '@scuba-social/core/sites';
import { displayValue, parseTypedNumber, type Units, unitOf } from '@scuba-social/core/units';
import * as z from 'zod';

/** Stands for null in a field that offers choices. */
export const UNKNOWN = 'unknown';

export interface SiteForm
  extends Pick<SiteInput, 'name' | 'kinds' | 'description' | 'safetyNotes' | 'species' | 'suggest'> {
  position: Position | null;
  country: string | null;
  region: string;
  /** As typed, in the diver's units. */
  minDepthM: string;
  maxDepthM: string;
  difficulty: string;
  entry: string;
  note: string;
}

const typedDepth = (metres: number | null, units: Units): string =>
  metres === null ? '' : String(displayValue('depth', metres, units));

export function formOf(site: Site | undefined, suggest: boolean, units: Units): SiteForm {
  return {
    name: site?.name ?? '',
    position: site ? { lat: site.lat, lng: site.lng } : null,
    country: site?.country ?? null,
    region: site?.region ?? '',
    minDepthM: typedDepth(site?.minDepthM ?? null, units),
    maxDepthM: typedDepth(site?.maxDepthM ?? null, units),
    difficulty: site?.difficulty ?? UNKNOWN,
    entry: site?.entry ?? UNKNOWN,
    kinds: site?.kinds ?? [],
    description: site?.description ?? '',
    safetyNotes: site?.safetyNotes ?? '',
    species: site?.species ?? [],
    suggest,
    note: '',
  };
}

/** Turns the form into the API's input and checks it by the API's rules. */
export function siteFormSchema(site: Site | undefined, units: Units): z.ZodType<SiteInput, SiteForm> {
  function metres(typed: string, stored: number | null): number | null {
    // A depth that was only rounded for display has not been changed.
    if (typed === typedDepth(stored, units)) return stored;
    const value = parseTypedNumber(typed);
    return value === null ? null : unitOf('depth', units).toMetric(value);
  }
  const known = (choice: string): string | null => (choice === UNKNOWN ? null : choice);

  return z.custom<SiteForm>().transform((form, context) => {
    const { data, error } = siteInputSchema.safeParse({
      ...form,
      ...form.position,
      region: form.region.trim() || null,
      minDepthM: metres(form.minDepthM, site?.minDepthM ?? null),
      maxDepthM: metres(form.maxDepthM, site?.maxDepthM ?? null),
      difficulty: known(form.difficulty),
      entry: known(form.entry),
    });
    for (const { path, message } of error?.issues ?? []) {
      const isPosition = String(path[0]) in positionSchema.shape;
      context.addIssue({
        code: 'custom',
        ...(isPosition ? { path: ['position'], message: 'Show where the site is.' } : { path, message }),
      });
    }
    return data ?? z.NEVER;
  });
}
