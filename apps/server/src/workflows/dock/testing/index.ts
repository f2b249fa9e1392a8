import { newId } from '@scuba-social/core/common';
import type { Boat, BoatDive, DockSyncResponse, Manifest } from '@scuba-social/core/departures';
import { type Slot, wallClockIn } from '@scuba-social/core/offerings';
import type { TestShop } from '../../../features/operators/testing/index.ts';
import type { TestClient } from '../../../testing/index.ts';

type SlotRef = Pick<Slot, 'id'>;

export const departurePath = (shop: TestShop, slot: SlotRef): string => `${shop.path}/departures/${slot.id}`;

/** Adds a boat and puts these slots on it. */
export async function launchBoat(
  shop: TestShop,
  name: string,
  seats: number,
  slots: SlotRef[],
  crew: string[] = [],
): Promise<Boat> {
  const boat: Boat = await shop.owner.post(`${shop.path}/boats`, { name, seats });
  for (const slot of slots) await shop.owner.put(`${departurePath(shop, slot)}/assignment`, { boatId: boat.id, crew });
  return boat;
}

export async function readManifest(shop: TestShop, slot: SlotRef): Promise<Manifest> {
  const { manifests }: DockSyncResponse = await shop.owner.post(`${shop.path}/manifests/sync`, { slotIds: [slot.id] });
  return manifests.find(({ departure }) => departure.id === slot.id) as Manifest;
}

/** Sends actions as a device does, and gives the reasons of those refused. */
export async function sendActions(
  shop: TestShop,
  slot: SlotRef,
  deeds: object[],
  staff: TestClient = shop.owner,
): Promise<string[]> {
  const actions = deeds.map((deed) => ({ id: newId(), slotId: slot.id, at: '2100-01-01T00:00:00.000Z', ...deed }));
  const { refusals }: DockSyncResponse = await staff.post(`${shop.path}/manifests/sync`, { actions });
  return refusals.map(({ reason }) => reason);
}

export const checkIn = ({ id }: { id: string }) => ({
  type: 'attendance',
  participantId: id,
  attendance: 'checked_in',
});

/** A dive that starts as the slot does. */
export function boatDive(slot: Slot, values: Partial<BoatDive> = {}): BoatDive {
  return {
    ...{ siteId: null, siteName: 'Molasses Reef', startAt: wallClockIn(new Date(slot.startAt), slot.timeZone) },
    ...{ durationMin: 45, guide: 'Sam', waterTempC: 26, visibilityM: 20, current: 'light', satOutIds: [] },
    ...values,
  };
}
