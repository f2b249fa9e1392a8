import { expect, test } from 'vitest';
import { divedPlaces, makeSite, offerSites, SiteIndex } from './index.ts';

const wall = makeSite({ id: 'wall', name: 'North Wall', lat: 10, lng: 179.999 });
const wreck = makeSite({ id: 'wreck', name: 'Old Barge', lat: 10.01, lng: 179.999 });
const index = new SiteIndex([wall, wreck]);
const dive = (values) => ({ siteId: null, siteName: '', position: { lat: 10, lng: -179.999 }, ...values });

test('offers the nearest site within 2 km, or a near one of the name that the diver wrote', () => {
  const [unnamed, misnamed, named] = [dive({}), dive({ siteName: 'Second dive' }), dive({ siteName: 'old barge' })];
  const passedOver = [dive({ siteId: 'wreck' }), dive({ position: null }), dive({ position: { lat: 10.1, lng: 180 } })];

  expect(offerSites([unnamed, misnamed, named, ...passedOver], index)).toMatchObject([
    { site: wall, dives: [unnamed, misnamed], distanceKm: expect.closeTo(0.22) },
    { site: wreck, dives: [named] },
  ]);
});

test('places a dive at its site, or else at its own position', () => {
  const dives = [
    dive({ siteId: 'wreck' }),
    dive({ siteId: 'wreck', position: null }),
    dive({ siteId: 'deleted', siteName: 'Cove' }),
    dive({ position: null }),
  ];

  expect(divedPlaces(dives, index).map(({ name, lat, dives }) => [name, lat, dives.length])).toEqual([
    ['Old Barge', 10.01, 2],
    ['Cove', 10, 1],
  ]);
});
