import { newId, wallClockSeconds } from '@scuba-social/core/common';
import { type Dive, makeDive } from '@scuba-social/core/logbook';
import { instantIn } from '@scuba-social/core/offerings';
import { idsOf } from '../../features/bookings/index.ts';
import {
  type BoatDiveRow,
  type DepartureRef,
  forgetOfferedDives,
  noteOfferedDives,
  readBoatDives,
  readOfferedDives,
} from '../../features/departures/index.ts';
import { OpenLog } from '../../features/logbook/index.ts';
import { type OperatorRow, requireOperator } from '../../features/operators/index.ts';
import { MINUTE_S, type Services, type Tx } from '../../infra/index.ts';

/** Depth is the diver's own, to type or to download. */
function draftOf(dive: BoatDiveRow, shop: OperatorRow): Dive {
  const { siteId, siteName, startAt, waterTempC, visibilityM, guide, current } = dive;
  const offsetS = wallClockSeconds(startAt) - instantIn(startAt, shop.timeZone).getTime() / 1000;
  return makeDive({
    ...{ id: newId(), siteId, siteName, startAt, waterTempC, visibilityM },
    utcOffsetMin: offsetS / MINUTE_S,
    durationS: dive.durationMin * MINUTE_S,
    draft: true,
    stamp: { operatorId: shop.id, operatorName: shop.name, guide, current },
  });
}

async function offerDives(
  tx: Tx,
  services: Services,
  log: OpenLog,
  shop: OperatorRow,
  dives: BoatDiveRow[],
): Promise<void> {
  const { userId } = log;
  const drafts = dives.map((dive) => ({ boatDiveId: dive.id, draft: draftOf(dive, shop) }));
  const first = drafts[0]?.draft;
  if (!first) return;
  for (const { draft } of drafts) log.put(draft);
  await noteOfferedDives(
    tx,
    drafts.map(({ boatDiveId, draft }) => ({ boatDiveId, userId, diveId: draft.id })),
  );
  await services.events.emit(tx, 'notification.requested', {
    kind: 'booking',
    to: [userId],
    title: `${shop.name} stamped ${drafts.length === 1 ? 'a dive' : `${drafts.length} dives`} for your log`,
    body: 'Add your depth, or download your computer, and confirm.',
    path: `/dives/${first.id}`,
    about: [first.id],
  });
}

/** The dives stay, since the diver may have written in them. Only the shop's word goes. */
async function withdrawStamps(tx: Tx, log: OpenLog, diveIds: string[]): Promise<void> {
  if (diveIds.length === 0) return;
  await log.load(diveIds);
  for (const dive of diveIds.flatMap((id) => log.find(id) ?? [])) log.put({ ...dive, stamp: null });
  await forgetOfferedDives(tx, log.userId, diveIds);
}

/**
 * Brings the divers' logs into line with who was aboard a closed departure. It runs again whenever attendance changes,
 * because a check-in made with no signal can arrive after the closing. The caller holds the slot's lock.
 */
export async function writeLogs(tx: Tx, services: Services, { operatorId, slotId }: DepartureRef): Promise<void> {
  const dives = await readBoatDives(tx, [slotId]);
  if (dives.length === 0) return;
  const shop = await requireOperator(tx, operatorId);
  const offered = await readOfferedDives(tx, idsOf(dives));
  const aboard = await tx
    .selectFrom('participants')
    .select(['id', 'userId', 'state'])
    .where('slotId', '=', slotId)
    .where('attendance', '=', 'checked_in')
    .execute();

  // Logs are locked in the order of their owners' ids, so that two closings cannot wait for each other.
  for (const userId of [...new Set([...aboard, ...offered].flatMap((one) => one.userId ?? []))].sort()) {
    const theirs = offered.filter((offer) => offer.userId === userId);
    const seats = aboard.filter((one) => one.userId === userId);
    const seat = seats.find((one) => one.state === 'confirmed');
    const due = dives.filter(
      (dive) => seat && !dive.satOutIds.includes(seat.id) && !theirs.some((offer) => offer.boatDiveId === dive.id),
    );
    // A seat that is refunded after the trip keeps its check-in, and so its stamps.
    const mistaken = seats.length > 0 ? [] : theirs.map((offer) => offer.diveId);
    if (due.length + mistaken.length === 0) continue;
    const log = await OpenLog.lock(tx, services, userId);
    await offerDives(tx, services, log, shop, due);
    await withdrawStamps(tx, log, mistaken);
    await log.save();
  }
}
