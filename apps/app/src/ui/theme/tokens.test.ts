import { describe, expect, test } from 'vitest';
import { palettes, tones } from './tokens.ts';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const INKS = ['text', 'muted', 'teal', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...INKS.flatMap((ink) => ['background', 'surface', 'sunken', 'tealTint'].map((ground) => [ink, ground])),
  ...Object.values(tones).map(({ color, ground }) => [color, ground]),
  ...['teal', 'coral', 'danger'].map((fill) => ['onAccent', fill]),
];

describe.each(Object.entries(palettes))('the %s palette meets WCAG AA', (_, colors) => {
  function contrast([ink, ground]) {
    const [darker, lighter] = [luminance(colors[ink]), luminance(colors[ground])].sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
  }

  test('for text', () => {
    expect(TEXT_PAIRS.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test("for a control's edge", () => {
    expect(['background', 'surface'].filter((ground) => contrast(['outline', ground]) < 3)).toEqual([]);
  });
});
