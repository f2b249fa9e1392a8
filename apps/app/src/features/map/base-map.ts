import { roundTo } from '@scuba-social/core/units';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json' with { type: 'json' };
import type { Theme } from '../../ui/index.ts';

const ANTARCTICA = '010';
/** The atlas is no more exact than this, and more digits would triple its size as JSON. */
const DECIMALS = 3;

/** A ring that jumps from 180° to -180° would be drawn right across the map. */
function unwrap(ring: Position[]): Position[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng - 360 * Math.round((lng - previous) / 360);
    return [roundTo(previous, DECIMALS), roundTo(lat, DECIMALS)];
  });
}

function readCountries(): FeatureCollection<MultiPolygon> {
  const topology = atlas as unknown as Topology<{ countries: GeometryCollection }>;
  const countries = feature(topology, topology.objects.countries) as FeatureCollection<Polygon | MultiPolygon>;
  const features = countries.features
    .filter(({ id }) => id !== ANTARCTICA)
    .map(({ geometry }): Feature<MultiPolygon> => {
      const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
      const coordinates = polygons.map((rings) => rings.map(unwrap));
      return { type: 'Feature', properties: null, geometry: { type: 'MultiPolygon', coordinates } };
    });
  return { type: 'FeatureCollection', features };
}

/** Natural Earth's countries: coasts and borders for finding one's way, with no detail at the scale of a reef. */
export const LAND = readCountries();

/** Sand on water, with a band of shallows along the coast, as on a chart. */
export function baseMapLayers({ dark, colors }: Theme) {
  const [sea, shallows, land, edge] = dark
    ? ['#0A2540', '#0E4560', '#1D3242', '#3A566C']
    : ['#B5DFE2', '#D3EFEC', colors.background, '#C4BBA4'];
  return {
    sea: { id: 'sea', type: 'background', paint: { 'background-color': sea } },
    land: [
      {
        id: 'shallows',
        type: 'line',
        source: 'land',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': shallows, 'line-width': 9 },
      },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': land, 'fill-outline-color': edge } },
    ],
  } as const;
}
