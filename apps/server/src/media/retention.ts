import { DAY_S } from '../infra/index.ts';

/** A device drops its copy once the upload is acknowledged, and may sync the dive a whole season later. */
export const UNATTACHED_UPLOAD_S = 180 * DAY_S;

/** How often the sweep asks whether anything holds a photo. */
export const RECHECK_S = 30 * DAY_S;

/** Two checks, so that a removal can be undone for a month even if it comes just before one. */
export const LAST_HELD_S = 2 * RECHECK_S;
