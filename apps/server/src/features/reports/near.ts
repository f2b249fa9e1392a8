import { EARTH_RADIUS_KM, type Position } from '@scuba-social/core/common';
import { type Expression, type SqlBool, sql } from 'kysely';

/** Compares points on a sphere of radius 1, where neither 180° nor a pole is a special case. */
export function isNear({ lat, lng }: Position, radiusKm: number): Expression<SqlBool> {
  const chord = 2 * Math.sin(Math.min(radiusKm / EARTH_RADIUS_KM, Math.PI) / 2);
  const axes = [
    [sql.ref('reports.x'), sql`cosd(${lat}) * cosd(${lng})`],
    [sql.ref('reports.y'), sql`cosd(${lat}) * sind(${lng})`],
    [sql.ref('reports.z'), sql`sind(${lat})`],
  ];
  // The cube around the centre is what the index can answer.
  const inCube = axes.map(([column, centre]) => sql`${column} between ${centre} - ${chord} and ${centre} + ${chord}`);
  const squares = axes.map(([column, centre]) => sql`(${column} - ${centre}) ^ 2`);
  return sql`${sql.join(inCube, sql` and `)} and ${sql.join(squares, sql` + `)} <= ${chord ** 2}`;
}
