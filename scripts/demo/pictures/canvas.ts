/** Pictures are drawn in these units and then scaled and cropped to the size asked for. */
export const WIDTH = 1200;
export const HEIGHT = 900;

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  degrees?: number;
  mirrored?: boolean;
}

export function place(shape: string, { x, y, scale = 1, degrees = 0, mirrored = false }: Placement): string {
  return `<g transform="translate(${x} ${y}) scale(${mirrored ? -scale : scale} ${scale}) rotate(${degrees})">${shape}</g>`;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}
