import { expect, test } from 'vitest';
import { EARTH_RADIUS_KM } from '../common/index.ts';
import { buddyScore, matchBuddy } from './buddy-score.ts';

const degreesOf = (km) => (km / EARTH_RADIUS_KM) * (180 / Math.PI);
const ana = { lat: 0, lng: 0, experienceLevel: 'intermediate', style: ['reef', 'wreck'], tier: 2 };

test('adds distance, experience, style, certification and mutual friends', () => {
  const ben = { lat: degreesOf(50), lng: 0, experienceLevel: 'advanced', style: ['reef', 'night'], tier: 3 };
  expect(buddyScore(ana, ben, 2)).toBeCloseTo(22.5 + 16.667 + 6.667 + 10 + 4, 2);
  expect(matchBuddy(ana, ben, 2)).toMatchObject({
    score: 60,
    reasons: { levelsApart: 1, sharedStyles: ['reef'], certification: 'similar', mutualFriends: 2 },
  });
});

test('runs from 0 to 100, and gives nothing for what neither has said', () => {
  const blank = { lat: null, lng: null, experienceLevel: 'beginner', style: [], tier: 0 };
  expect(buddyScore(ana, ana, 9)).toBe(100);
  expect(buddyScore(blank, blank, 0)).toBe(25);
  expect(buddyScore(blank, { ...ana, experienceLevel: 'pro' }, 0)).toBe(0);
});
