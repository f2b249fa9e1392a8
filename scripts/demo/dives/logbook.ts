import { distanceKm, newId, type Position, type Visibility, wallClockAt } from '@scuba-social/core/common';
import { type Dive, makeDive, makeProfile, type PackedProfile } from '@scuba-social/core/logbook';
import type { Site } from '@scuba-social/core/sites';
import { STARTER_SITES } from '@scuba-social/core/starter-sites';
import { STARTER_SPECIES } from '@scuba-social/core/starter-species';
import { roundTo } from '@scuba-social/core/units';
import type { Random } from '../random.ts';
import { drawSamples } from './samples.ts';

const DAY_MS = 86_400_000;
const TRIP_RADIUS_KM = 150;
const RESERVE_BAR = 55;
/** Where the cast goes again and again, so that those sites' pages have plenty to say. */
const FAVOURITE_REGIONS = [
  'Sinai, Red Sea',
  'Bali',
  'Komodo',
  'Ari Atoll',
  'Palau',
  'Malta and Gozo',
  'Azores and Madeira',
  'Bonaire',
];
const VISIBILITIES: Visibility[] = ['private', 'friends', 'community', 'public', 'public'];
const NOTES = [
  'Slack water and soft light. We hardly moved and saw more for it.',
  'Current picked up halfway, so we let it carry us back to the boat.',
  'Took a kilo off and my trim was much better.',
  'Long safety stop in the shallows, with sun rays all around us.',
  'Mask leaked for the first ten minutes. Worth it for the second half.',
  'Best dive of the trip so far. Come back early in the morning.',
  '',
  '',
];

export interface DemoDive {
  dive: Dive;
  profile: PackedProfile | undefined;
}

interface Outing {
  site: Site;
  startAt: string;
  trip: string;
  buddy: string;
  sacLitresPerMin: number;
}

function drawDive(random: Random, { site, startAt, trip, buddy, sacLitresPerMin }: Outing): DemoDive {
  const maxDepthM = Math.min(site.maxDepthM ?? 25, 34) * random.between(0.65, 0.98);
  const surfaceTempC = 30 - (site.lat / 11.5) ** 2 * 0.75 + random.between(-1, 1);
  const tank = {
    name: 'Steel 12 L',
    volumeL: 12,
    startBar: random.integer(200, 220),
    endBar: null,
    o2Pct: random.pick([21, 21, 28]),
    hePct: null,
  };
  const gasMin = ((tank.startBar - RESERVE_BAR) * tank.volumeL) / sacLitresPerMin / ((maxDepthM * 0.6) / 10 + 1);
  const durationS = Math.round(Math.min(gasMin, random.between(55, 70))) * 60;
  const samples = drawSamples(random, { maxDepthM, durationS, surfaceTempC, sacLitresPerMin, tank });
  const profile = makeProfile(samples, durationS);
  const seen = STARTER_SPECIES.filter(
    ({ canonicalName }) => site.species.includes(canonicalName) && random.chance(0.6),
  );
  const dive = makeDive({
    id: newId(),
    startAt,
    durationS,
    maxDepthM: Math.max(...samples.map((sample) => sample.depthM)),
    siteId: site.id,
    siteName: site.name,
    position: { lat: site.lat, lng: site.lng },
    waterTempC: roundTo(surfaceTempC - maxDepthM / 12, 0),
    visibilityM: random.integer(2, 6) * 5,
    tanks: [{ ...tank, endBar: samples.at(-1)?.pressuresBar?.[0] ?? null }],
    weightsKg: surfaceTempC > 25 ? 4 : 8,
    notes: random.pick(NOTES),
    trip,
    tags: [...site.kinds.slice(0, 1), ...(site.entry ? [site.entry] : [])],
    favourite: random.chance(0.15),
    visibility: random.pick(VISIBILITIES),
    source: 'computer',
    profile: profile?.summary ?? null,
    buddies: [{ id: newId(), name: buddy, userId: null }],
    sightings: seen.map(({ usageKey, canonicalName, commonName }) => ({
      id: newId(),
      speciesKey: usageKey,
      scientificName: canonicalName,
      commonName,
      count: random.integer(1, 4),
    })),
  });
  return { dive, profile: profile?.packed };
}

const sitesNear = (place: Position): Site[] => STARTER_SITES.filter((site) => distanceKm(site, place) < TRIP_RADIUS_KM);

/** Trips every month or two, newest first, with gas use that has improved over the years. */
export function drawLogbook(random: Random, options: { trips: number; buddies: string[]; now: Date }): DemoDive[] {
  let daysAgo = random.integer(2, 12);
  return Array.from({ length: options.trips }, (_, tripsAgo) => {
    const region = random.pick(FAVOURITE_REGIONS);
    const sites = sitesNear(random.pick(STARTER_SITES.filter((site) => site.region === region)));
    const dateOf = (ago: number): string => wallClockAt(new Date(options.now.getTime() - ago * DAY_MS), 0).slice(0, 10);
    const shared = {
      trip: `${region.split(',')[0]} ${dateOf(daysAgo).slice(0, 4)}`,
      buddy: random.pick(options.buddies),
    };
    const dives = Array.from({ length: random.integer(3, 8) }, (_, index) =>
      drawDive(random, {
        ...shared,
        site: random.pick(sites),
        startAt: `${dateOf(daysAgo + Math.floor(index / 2))}T${index % 2 ? '08' : '11'}:${random.integer(10, 59)}:00`,
        sacLitresPerMin: 14.5 + tripsAgo * 0.2 + random.between(-1, 1),
      }),
    );
    daysAgo += random.integer(25, 70);
    return dives;
  }).flat();
}
