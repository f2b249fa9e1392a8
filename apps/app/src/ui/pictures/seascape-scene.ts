import { water } from '../theme/tokens.ts';
import { seededRandom } from './seeded-random.ts';

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 260;

const WATERS = [
  water,
  ['#7FE3C8', '#14908F', '#0A3347'],
  ['#74CDF0', '#1769A8', '#0B2150'],
  ['#9BE0DA', '#2A86A6', '#12305A'],
] as const;
const CORALS = ['#FF8468', '#F2BF5B', '#F59BB5'] as const;

/** Each layer but the colours is an SVG path. */
export interface Scene {
  water: readonly [string, string, string];
  coralColor: string;
  rays: string;
  farReef: string;
  nearReef: string;
  corals: string;
  fish: string;
}

type Between = (low: number, high: number) => number;

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function reef(between: Between, top: number): string {
  const step = SCENE_WIDTH / 5;
  const humps = repeat(5, (index) => {
    const y = top + between(-14, 16);
    return `S${(index + 0.55) * step} ${y - between(0, 14)} ${(index + 1) * step} ${y}`;
  });
  return `M0 ${top}${humps}V${SCENE_HEIGHT}H0Z`;
}

function branch(between: Between, x: number, y: number, angle: number, length: number): string {
  if (length < 7) return '';
  const tipX = x + Math.sin(angle) * length;
  const tipY = y - Math.cos(angle) * length;
  const twigs = [-1, 1].map((side) =>
    branch(between, tipX, tipY, angle * 0.7 + side * between(0.3, 0.65), length * between(0.55, 0.72)),
  );
  return `M${x} ${y}L${tipX} ${tipY}${twigs.join('')}`;
}

function school(between: Between): string {
  const centreX = between(160, 240);
  const centreY = between(85, 115);
  const heading = between(0, 1) < 0.5 ? -1 : 1;
  return repeat(9, (index) => {
    const row = (index % 3) - 1;
    const x = centreX + (Math.floor(index / 3) - 1) * 50 + (row === 0 ? 24 : 0) * heading + between(-8, 8);
    const y = centreY + row * 24 + (x - centreX) * heading * -0.2 + between(-5, 5);
    const size = between(4, 6.5);
    const long = size * heading;
    const back = `q${-2 * long} ${-1.8 * size} ${-4 * long} ${-0.2 * size}`;
    const tail = `l${-long} ${-0.7 * size}v${1.8 * size}l${long} ${-0.7 * size}`;
    return `M${x} ${y}${back}${tail}q${2 * long} ${1.6 * size} ${4 * long} ${-0.2 * size}Z`;
  });
}

export function composeScene(seed: string): Scene {
  const random = seededRandom(seed);
  const between: Between = (low, high) => low + random() * (high - low);
  const sunX = between(100, 300);
  return {
    water: WATERS[Math.floor(random() * WATERS.length)] ?? water,
    coralColor: CORALS[Math.floor(random() * CORALS.length)] ?? CORALS[0],
    rays: repeat(5, (index) => `M${sunX} -90L${index * 130 - 100 + between(0, 40)} 260h${between(30, 70)}Z`),
    farReef: reef(between, 190),
    nearReef: reef(between, 224),
    corals: repeat(3, (index) => branch(between, 60 + index * 110 + between(0, 60), 244, 0, between(24, 36))),
    fish: school(between),
  };
}
