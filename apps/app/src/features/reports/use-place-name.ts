import type { Report } from '@scuba-social/core/reports';
import { useMemo } from 'react';
import { formatPosition } from '../map/index.ts';
import { useSiteIndex } from '../sites/index.ts';

const NEAR_KM = 25;

/** Its site, or for a point on the map the nearest site, since few can place a latitude and longitude. */
export function usePlaceName({ siteName, lat, lng }: Report): string {
  const index = useSiteIndex().data;
  return useMemo(() => {
    if (siteName !== null) return siteName;
    const nearest = index?.search({ near: { lat, lng }, radiusKm: NEAR_KM }).matches[0];
    return nearest ? `Near ${nearest.site.name}` : formatPosition({ lat, lng });
  }, [index, siteName, lat, lng]);
}
