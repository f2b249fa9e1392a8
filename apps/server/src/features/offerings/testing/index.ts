import { DEFAULT_CANCELLATION_POLICY } from '@scuba-social/core/bookings';
import { shiftWallClock } from '@scuba-social/core/common';
import { type OfferingInput, type Slot, wallClockIn } from '@scuba-social/core/offerings';
import { DAY_S, HOUR_S, secondsFromNow } from '../../../infra/index.ts';
import type { TestServer } from '../../../testing/index.ts';
import { openShop, type TestShop } from '../../operators/testing/index.ts';

export function offeringInput(values: Partial<OfferingInput> = {}): OfferingInput {
  return {
    kind: 'trip',
    title: 'Two-tank reef trip',
    description: '',
    priceMinor: 20_000,
    depositPct: 25,
    minCertLevel: null,
    cancellationPolicy: DEFAULT_CANCELLATION_POLICY,
    extras: [],
    siteId: null,
    photoIds: [],
    ...values,
  };
}

interface SlotOptions {
  capacity?: number;
  startsInHours?: number;
}

/** A published offering, by default 200.00 with a 25% deposit, and one slot of 6 seats a week from now. */
export async function publishTrip(
  server: TestServer,
  { shop: given, capacity, startsInHours, ...values }: Partial<OfferingInput> & SlotOptions & { shop?: TestShop } = {},
) {
  const shop = given ?? (await openShop(server));
  const { id } = await shop.owner.post(`${shop.path}/offerings`, offeringInput(values));
  const path = `${shop.path}/offerings/${id}`;
  await shop.owner.put(`${path}/status`, { status: 'published' });

  async function addSlot({ capacity = 6, startsInHours = (7 * DAY_S) / HOUR_S }: SlotOptions): Promise<Slot> {
    const start = wallClockIn(secondsFromNow(server.clock, startsInHours * HOUR_S), shop.timeZone);
    const { ids } = await shop.owner.post(`${path}/slots`, { start, end: shiftWallClock(start, 4 * HOUR_S), capacity });
    return shop.owner.get(`/api/slots/${ids[0]}`);
  }
  const slot = await addSlot({ capacity, startsInHours });
  return { shop, path, offering: await shop.owner.get(`/api/offerings/${id}`), slot, addSlot };
}
