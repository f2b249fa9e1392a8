import { join } from 'node:path';
import sharp from 'sharp';
import { LOGO } from '../apps/app/src/ui/pictures/logo-shapes.ts';
import { palettes, water } from '../apps/app/src/ui/theme/tokens.ts';
import { APP_FOLDER } from './support/expo.ts';

interface IconFile {
  path: string;
  size: number;
  /** The share of the canvas that the mark takes. Android and maskable icons are cropped to their middle. */
  scale: number;
  ground?: 'square' | 'rounded';
}

const ICONS: IconFile[] = [
  { path: 'assets/icon.png', size: 1024, scale: 0.86, ground: 'square' },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.6 },
  { path: 'assets/splash.png', size: 512, scale: 1 },
  { path: 'public/icons/favicon.png', size: 64, scale: 1, ground: 'rounded' },
  { path: 'public/icons/192.png', size: 192, scale: 0.8, ground: 'square' },
  { path: 'public/icons/512.png', size: 512, scale: 0.8, ground: 'square' },
];

function drawing({ size, scale, ground }: IconFile): string {
  const { deep, text, coral } = palettes.onWater;
  const margin = 50 * (1 - scale);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${water[0]}"/><stop offset="1" stop-color="${water[1]}"/>
    </linearGradient>
    ${ground ? `<rect width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${deep}"/>` : ''}
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <path d="${LOGO.profile}" fill="url(#water)"/>
      <path d="${LOGO.surface}" stroke="${text}" stroke-width="4" stroke-linecap="round"/>
      <circle cx="${LOGO.sun.cx}" cy="${LOGO.sun.cy}" r="${LOGO.sun.r}" fill="${coral}"/>
    </g>
  </svg>`;
}

for (const icon of ICONS) {
  const picture = sharp(Buffer.from(drawing(icon)));
  // The App Store refuses an icon with an alpha channel.
  await (icon.ground === 'square' ? picture.removeAlpha() : picture).png().toFile(join(APP_FOLDER, icon.path));
}
