import * as z from 'zod';
import { divingStyleSchema, EXPERIENCE_LEVELS, type Profile } from '../accounts/index.ts';
import { distanceKm } from '../common/index.ts';
import { personSummarySchema } from './person.ts';

/** The most that each part adds to a score of 100. */
export const BUDDY_WEIGHTS = { distance: 30, experience: 25, style: 20, certification: 15, mutualFriends: 10 } as const;
export const BUDDY_RANGE_KM = 200;
export const MUTUAL_FRIENDS_COUNTED = 5;
export const WIDEST_EXPERIENCE_GAP = EXPERIENCE_LEVELS.length - 1;
export const BUDDY_SUGGESTIONS = 20;

/** Others learn which of these a home town is within, and never how far it is. */
const DISTANCE_BANDS_KM = [25, 50, 100, BUDDY_RANGE_KM];

export interface BuddyTraits extends Pick<Profile, 'lat' | 'lng' | 'experienceLevel' | 'style'> {
  /** The highest tier on a card that was not rejected, or 0. */
  tier: number;
}

const buddyMatchSchema = z.object({
  score: z.int(),
  reasons: z.object({
    withinKm: z.int().nullable(),
    levelsApart: z.int(),
    sharedStyles: z.array(divingStyleSchema),
    certification: z.enum(['same', 'similar', 'unlike']),
    mutualFriends: z.int(),
  }),
});
export type BuddyMatch = z.infer<typeof buddyMatchSchema>;

export const buddySuggestionSchema = buddyMatchSchema.extend({ person: personSummarySchema });
export type BuddySuggestion = z.infer<typeof buddySuggestionSchema>;

const share = (part: number, whole: number): number => (whole === 0 ? 0 : part / whole);

function kmBetween(a: BuddyTraits, b: BuddyTraits): number {
  if (a.lat === null || a.lng === null || b.lat === null || b.lng === null) return Number.POSITIVE_INFINITY;
  return distanceKm({ lat: a.lat, lng: a.lng }, { lat: b.lat, lng: b.lng });
}

function compare(a: BuddyTraits, b: BuddyTraits, mutualFriends: number): [exactScore: number, BuddyMatch['reasons']] {
  const km = kmBetween(a, b);
  const levelsApart = Math.abs(
    EXPERIENCE_LEVELS.indexOf(a.experienceLevel) - EXPERIENCE_LEVELS.indexOf(b.experienceLevel),
  );
  const sharedStyles = a.style.filter((style) => b.style.includes(style));
  // Each holds every tier from 1 up to their highest, so the overlap of the two sets is the lower over the higher.
  const tierOverlap = share(Math.min(a.tier, b.tier), Math.max(a.tier, b.tier));
  const exactScore =
    BUDDY_WEIGHTS.distance * Math.max(0, 1 - km / BUDDY_RANGE_KM) +
    BUDDY_WEIGHTS.experience * (1 - levelsApart / WIDEST_EXPERIENCE_GAP) +
    BUDDY_WEIGHTS.style * share(sharedStyles.length, a.style.length + b.style.length - sharedStyles.length) +
    BUDDY_WEIGHTS.certification * tierOverlap +
    BUDDY_WEIGHTS.mutualFriends * Math.min(1, mutualFriends / MUTUAL_FRIENDS_COUNTED);
  const withinKm = DISTANCE_BANDS_KM.find((band) => km < band) ?? null;
  const likeness = tierOverlap >= 0.5 ? 'similar' : 'unlike';
  const certification = tierOverlap === 1 ? 'same' : likeness;
  return [exactScore, { withinKm, levelsApart, sharedStyles, certification, mutualFriends }];
}

/** From 0 to 100, unrounded. */
export function buddyScore(a: BuddyTraits, b: BuddyTraits, mutualFriends: number): number {
  return compare(a, b, mutualFriends)[0];
}

/** What a card shows. The score is rounded, since its decimals would give the distance away. */
export function matchBuddy(a: BuddyTraits, b: BuddyTraits, mutualFriends: number): BuddyMatch {
  const [exactScore, reasons] = compare(a, b, mutualFriends);
  return { score: Math.round(exactScore), reasons };
}
