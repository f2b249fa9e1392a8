import { parseNumber } from './measures.ts';

const SEXAGESIMAL =
  /^([nsew])? ?(-)?(\d{1,3}(?:[.,]\d+)?(?!\d)) ?°? ?(?:(\d{1,3}(?:[.,]\d+)?(?!\d)) ?['’′]? ?)?(?:(\d{1,3}(?:[.,]\d+)?(?!\d)) ?(?:"|”|''|′′)? ?)?([nsew])?$/;

/** Degrees of `-8.27`, `8.27 S` or `8°16'12"S`. */
export function parseCoordinate(plain: string): number | undefined {
  const decimal = parseNumber(plain);
  if (decimal !== undefined) return decimal;
  const [, before, minus, degrees, minutes = '0', seconds = '0', after] = SEXAGESIMAL.exec(plain) ?? [];
  const [d, m, s] = [degrees ?? '', minutes, seconds].map((part) => parseNumber(part));
  if (d === undefined || m === undefined || s === undefined) return undefined;
  return (d + m / 60 + s / 3600) * (minus || /[sw]/.test(before ?? after ?? '') ? -1 : 1);
}

const BETWEEN_COORDINATES = [/ ?[;/] ?|, /, /(?<=\d.*[ns]),? ?/, /,? (?=[ew])/, / /, /,/];

/** Latitude and longitude from one cell. */
export function parseCoordinates(plain: string): [lat: number, lng: number] | undefined {
  for (const separator of BETWEEN_COORDINATES) {
    const [lat, lng, ...more] = plain.split(separator).map(parseCoordinate);
    if (lat !== undefined && lng !== undefined && more.length === 0) return [lat, lng];
  }
  return undefined;
}
