import type { Position } from '@scuba-social/core/common';
import { type Bounds, centreOf } from '@scuba-social/core/sites';
import type { Camera } from './types.ts';

export const MAX_ZOOM = 17;
/** The width of the world at zoom 0. */
const WORLD_PX = 512;
const PADDING_PX = { across: 76, up: 44 };
const POLAR_LAT = 85;

/** From 0 at the south of a Web Mercator map to 1 at its north. */
function northing(lat: number): number {
  const radians = (Math.max(-POLAR_LAT, Math.min(POLAR_LAT, lat)) * Math.PI) / 180;
  return 0.5 + Math.atanh(Math.sin(radians)) / (2 * Math.PI);
}

const latOf = (north: number): number => (Math.asin(Math.tanh((north - 0.5) * 2 * Math.PI)) * 180) / Math.PI;

/** Worked out here because MapLibre's two editions fit a box across 180° differently. */
export function cameraFor(bounds: Bounds | null, size: { width: number; height: number }, maxZoom: number): Camera {
  if (!bounds) return { lat: 10, lng: 40, zoom: 0 };
  const [south, north] = [northing(bounds.south), northing(bounds.north)];
  const zoomFor = (px: number, share: number): number => Math.log2(Math.max(1, px) / WORLD_PX / share);
  const zoom = Math.min(
    zoomFor(size.width - 2 * PADDING_PX.across, (bounds.east - bounds.west) / 360),
    zoomFor(size.height - 2 * PADDING_PX.up, north - south),
  );
  return { lat: latOf((south + north) / 2), lng: centreOf(bounds).lng, zoom: Math.max(0, Math.min(maxZoom, zoom)) };
}

/** How far right of `from` and below it a point is drawn. */
export function offsetPx(from: Position, to: Position, zoom: number): { x: number; y: number } {
  const worldPx = WORLD_PX * 2 ** zoom;
  const { lng: degreesEast } = wrapPosition({ lat: 0, lng: to.lng - from.lng });
  return { x: (degreesEast / 360) * worldPx, y: (northing(from.lat) - northing(to.lat)) * worldPx };
}

/** A map that has been dragged round the world gives longitudes beyond 180°. */
export function wrapPosition({ lat, lng }: Position): Position {
  return { lat, lng: lng - 360 * Math.round(lng / 360) };
}
