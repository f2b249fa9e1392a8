import type { CardInput } from '@scuba-social/core/certifications';
import sharp from 'sharp';

/** A plastic card lying on a table, as a JPEG. It says that it is a specimen, and copies no agency's design. */
export function drawCardPhoto(card: Pick<CardInput, 'agency' | 'level' | 'holderName' | 'number'>): Promise<Buffer> {
  const line = (y: number, size: number, text: string, fill = '#16324a'): string =>
    `<text x="290" y="${y}" font-size="${size}" fill="${fill}">${text.replaceAll('&', '&amp;')}</text>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1050" height="700" font-family="sans-serif">
    <rect width="1050" height="700" fill="#a98259"/>
    <g transform="translate(90 95) rotate(-2)">
      <rect x="8" y="12" width="856" height="540" rx="34" opacity=".25"/>
      <rect width="856" height="540" rx="34" fill="#f4f7f8"/>
      <path d="M0 130V34Q0 0 34 0H822Q856 0 856 34V130Z" fill="#14608a"/>
      <text x="48" y="86" font-size="56" font-weight="bold" fill="#fff">${card.agency}</text>
      <rect x="48" y="180" width="200" height="260" rx="12" fill="#cfdde4"/>
      <circle cx="148" cy="280" r="52" fill="#8ba3b0"/><path d="M68 440q0-96 80-96t80 96Z" fill="#8ba3b0"/>
      ${line(220, 44, card.level)}${line(300, 38, card.holderName)}${line(360, 32, card.number)}
      ${line(490, 30, 'SPECIMEN', '#b3261e')}
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer();
}
