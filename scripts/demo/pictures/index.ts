import sharp from 'sharp';
import type { Random } from '../random.ts';
import { HEIGHT, place, repeat, WIDTH } from './canvas.ts';
import { drawRidge } from './reef.ts';
import { BUTTERFLYFISH, FISH, SILHOUETTES } from './swimmers.ts';

const WATERS = [
  { surface: '#7fe6ee', middle: '#1593c4', deep: '#0a4a86', shadow: '#062b52' },
  { surface: '#a9f3dc', middle: '#17a9b0', deep: '#0a5c78', shadow: '#06364a' },
  { surface: '#6cc4ff', middle: '#1666c9', deep: '#0b2f7c', shadow: '#071b4a' },
  { surface: '#c6efb4', middle: '#2f9c8a', deep: '#11545a', shadow: '#092f36' },
] as const;
const CORALS = ['#ff7a66', '#f7a541', '#e8609c', '#a682e8', '#f3d16b'];

type Water = (typeof WATERS)[number];

export const SUBJECTS = ['manta', 'turtle', 'shark', 'diver', 'school', 'butterflyfish'] as const;
export type Subject = (typeof SUBJECTS)[number];

function drawWater(random: Random, water: Water): string {
  const sunX = random.between(0.25, 0.75) * WIDTH;
  const ray = (): string => {
    const half = random.between(15, 60);
    const beam = `<path d="M0 0L${-half} 1100H${half}Z" fill="url(#ray)" opacity="${random.between(0.1, 0.3)}"/>`;
    return place(beam, { x: sunX, y: -220, degrees: random.between(-42, 42) });
  };
  return `
    <radialGradient id="water" gradientUnits="userSpaceOnUse" cx="${sunX}" cy="-80" r="1150">
      <stop stop-color="#fff"/><stop offset=".2" stop-color="${water.surface}"/>
      <stop offset=".55" stop-color="${water.middle}"/><stop offset="1" stop-color="${water.deep}"/>
    </radialGradient>
    <linearGradient id="ray" x2="0" y2="1"><stop stop-color="#fff"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#water)"/>${repeat(18, ray)}`;
}

/** Fish that follow an arc, and so all head the same way. */
function drawSchool(random: Random, count: number, size: number): string {
  const [centreX, centreY] = [random.between(450, 750), random.between(620, 760)];
  return repeat(count, () => {
    const angle = random.between(-0.6, 0.6) + random.between(-0.6, 0.6);
    const radius = 380 + random.between(-70, 70) + random.between(-70, 70);
    return place(`<g opacity="${random.between(0.45, 1)}">${FISH}</g>`, {
      x: centreX + 1.25 * radius * Math.sin(angle),
      y: centreY - radius * Math.cos(angle),
      scale: size * random.between(0.6, 1.3),
      degrees: angle * 48,
    });
  });
}

function drawSubject(random: Random, subject: Subject): string {
  if (subject === 'school') return drawSchool(random, 240, 0.2);
  const centre = { x: random.between(520, 680), y: random.between(300, 380), mirrored: random.chance(0.5) };
  if (subject === 'butterflyfish') {
    const companion = { ...centre, x: centre.x - 230, y: centre.y + 130, scale: 0.85, degrees: -14 };
    return place(BUTTERFLYFISH, companion) + place(BUTTERFLYFISH, { ...centre, scale: 1.5, degrees: -6 });
  }
  const { shape, degrees } = SILHOUETTES[subject];
  return place(shape, { ...centre, scale: random.between(1.9, 2.4), degrees: random.between(degrees[0], degrees[1]) });
}

function drawScene(random: Random, subject: Subject): string {
  const water = random.pick(WATERS);
  const tilt = random.between(-150, 150);
  const ridge = (y: number, rock: string, corals: string[], scale: number): string =>
    drawRidge(random, { leftY: y + tilt / scale / 2, rightY: y - tilt / scale / 2, rock, corals, scale });
  const speck = (): string =>
    `<circle cx="${random.between(0, WIDTH)}" cy="${random.between(0, HEIGHT)}" r="${random.between(0.6, 2.4)}"/>`;
  return `
    ${drawWater(random, water)}
    <g opacity=".3">${ridge(660, water.deep, [water.deep], 0.55)}<g fill="${water.deep}">${drawSchool(random, 60, 0.11)}</g></g>
    <g opacity=".85">${ridge(760, water.deep, [water.deep], 0.8)}</g>
    <g fill="${water.shadow}" color="${water.shadow}">${drawSubject(random, subject)}</g>
    ${ridge(850, water.shadow, random.sample(CORALS, 3), 1)}
    <g fill="#fff" opacity=".35">${repeat(90, speck)}</g>`;
}

export interface PictureOptions {
  subject?: Subject;
  width?: number;
  height?: number;
}

/** An underwater scene as a JPEG. The subject stays near the centre, so a square makes an avatar. */
export function drawPicture(
  random: Random,
  { subject = random.pick(SUBJECTS), width = WIDTH, height = HEIGHT }: PictureOptions = {},
): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${WIDTH} ${HEIGHT}"
    preserveAspectRatio="xMidYMid slice">${drawScene(random, subject)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 86 }).toBuffer();
}
