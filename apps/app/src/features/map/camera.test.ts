import { boundsOf, isWithin } from '@scuba-social/core/sites';
import { expect, test } from 'vitest';
import { cameraFor, wrapPosition } from './camera.ts';

test('frames points on both sides of 180° closely, and not the world between them', () => {
  const points = [179, -179].map((lng) => ({ lat: 0, lng }));
  const bounds = boundsOf(points);

  // 664 px less the padding is 512 px for 2°, and the world is 512 px wide at zoom 0.
  expect(cameraFor(bounds, { width: 664, height: 400 }, 11)).toEqual({
    lat: 0,
    lng: 180,
    zoom: expect.closeTo(Math.log2(180)),
  });
  expect([...points, { lat: 0, lng: 0 }].map((point) => isWithin(bounds, point))).toEqual([true, true, false]);
});

test('a tap on another copy of the world gives a valid longitude', () => {
  expect(wrapPosition({ lat: 1, lng: 190 })).toEqual({ lat: 1, lng: -170 });
});
