import type { Position } from '@scuba-social/core/common';
import Supercluster from 'supercluster';
import { MAX_ZOOM } from './camera.ts';
import type { MapPin, Viewport } from './types.ts';

const CLUSTER_RADIUS_PX = 52;
/** Pins just out of sight are drawn too, so that a drag does not uncover an empty map. */
const MARGIN = 0.25;

export interface Cluster extends Position {
  id: number;
  count: number;
  /** Where it falls apart. */
  expansionZoom: number;
}

/** Clustered here, and not by MapLibre, whose counts would need fonts from a server and be hidden from screen readers. */
export function clusterPins(pins: readonly MapPin[]): (viewport: Viewport) => { clusters: Cluster[]; pins: MapPin[] } {
  const index = new Supercluster<{ pin: MapPin }, { total: number }>({
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAX_ZOOM - 1,
    map: ({ pin }) => ({ total: pin.count ?? 1 }),
    reduce(sum, { total }) {
      sum.total += total;
    },
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return ({ area: { west, south, east, north }, camera }) => {
    const [across, up] = [(east - west) * MARGIN, (north - south) * MARGIN];
    const shown = { clusters: [] as Cluster[], pins: [] as MapPin[] };
    const found = index.getClusters([west - across, south - up, east + across, north + up], Math.floor(camera.zoom));
    for (const { properties, geometry } of found) {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if ('pin' in properties) {
        shown.pins.push(properties.pin);
      } else {
        const { cluster_id: id, total: count } = properties;
        shown.clusters.push({ id, lat, lng, count, expansionZoom: index.getClusterExpansionZoom(id) });
      }
    }
    return shown;
  };
}
