import { foldText, LIMITS, narrowerVisibility, toStorableText } from '../common/index.ts';
import { type Dive, MAX_TAGS, type Origin, type Tank } from './dive.ts';
import { withOrderedRows } from './edits.ts';
import { speciesIdentity } from './sightings.ts';

function union<Row>(kept: Row[], other: Row[], keyOf: (row: Row) => string): Row[] {
  const keys = new Set(kept.map(keyOf));
  return [...kept, ...other.filter((row) => !keys.has(keyOf(row)))];
}

function mergeTank(kept: Tank, other: Tank | undefined): Tank {
  if (!other) return kept;
  const pressures = kept.startBar === null || (kept.endBar === null && other.endBar !== null) ? other : kept;
  const gas = kept.o2Pct === null ? other : kept;
  return {
    name: kept.name ?? other.name,
    volumeL: kept.volumeL ?? other.volumeL,
    startBar: pressures.startBar,
    endBar: pressures.endBar,
    o2Pct: gas.o2Pct,
    hePct: gas.hePct,
  };
}

function mergeNotes(kept: string, other: string): string {
  if (kept.includes(other)) return kept;
  return other.includes(kept) ? other : toStorableText(`${kept}\n\n${other}`, LIMITS.textLength);
}

/**
 * Undoing an import takes back the dives that came from it alone. A dive logged by hand has no origin to show that it
 * did not, so what is merged with one leaves its import and takes the dive's own id in its place.
 */
function mergeOrigins(kept: Dive, other: Dive): Origin[] {
  const origins = union(kept.origins, other.origins, (origin) => origin.id);
  const isHandLogged = kept.origins.length === 0 || other.origins.length === 0;
  return isHandLogged ? origins.map((origin) => ({ ...origin, importId: kept.id })) : origins;
}

/**
 * Two records of one dive as one, under the id of `kept`. Time, depths and profile come from the record that has a
 * profile, or from `kept` if both or neither do. Elsewhere `kept` leads and `other` fills its gaps.
 */
export function mergeDives(kept: Dive, other: Dive): Dive {
  const [measured, second] = other.profile && !kept.profile ? [other, kept] : [kept, other];
  const timed = measured.timeKnown ? measured : second;
  const maxDepthM = measured.maxDepthM ?? second.maxDepthM;
  const borrowedAvgM = measured.profile || (second.avgDepthM ?? 0) > (maxDepthM ?? 0) ? null : second.avgDepthM;
  const site = kept.siteName ? kept : other;
  return withOrderedRows({
    ...kept,
    startAt: timed.startAt,
    timeKnown: timed.timeKnown,
    utcOffsetMin: measured.utcOffsetMin ?? second.utcOffsetMin,
    durationS: measured.durationS ?? second.durationS,
    maxDepthM,
    avgDepthM: measured.avgDepthM ?? borrowedAvgM,
    profile: measured.profile,
    source: measured.source,
    waterTempC: measured.waterTempC ?? second.waterTempC,
    // The profile's pressure readings refer to tanks by their place in its own record.
    tanks: [
      ...measured.tanks.map((tank, index) => mergeTank(tank, second.tanks[index])),
      ...second.tanks.slice(measured.tanks.length),
    ],
    siteId: site.siteId,
    siteName: site.siteName,
    position: kept.position ?? other.position,
    visibilityM: kept.visibilityM ?? other.visibilityM,
    weightsKg: kept.weightsKg ?? other.weightsKg,
    notes: mergeNotes(kept.notes, other.notes),
    trip: kept.trip ?? other.trip,
    tags: union(kept.tags, other.tags, foldText).slice(0, MAX_TAGS),
    favourite: kept.favourite || other.favourite,
    visibility: narrowerVisibility(kept.visibility, other.visibility),
    draft: kept.draft && other.draft,
    photos: union(kept.photos, other.photos, (photo) => photo.id).map((photo, order) => ({ ...photo, order })),
    sightings: union(kept.sightings, other.sightings, speciesIdentity),
    buddies: union(kept.buddies, other.buddies, (buddy) => buddy.userId ?? foldText(buddy.name)),
    origins: mergeOrigins(kept, other),
  });
}
