import type { DockAction, DockSyncResponse } from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import {
  confirmCertifications,
  isLive,
  openBooking,
  requireSeats,
  setAttendance,
} from '../../features/bookings/index.ts';
import { recordScan } from '../../features/certifications/index.ts';
import { hintDepartures, lockDeparture, noteAction, recordRollCall } from '../../features/departures/index.ts';
import type { OperatorViewer } from '../../features/operators/index.ts';
import { type Services, type Tx, transact } from '../../infra/index.ts';
import { readCards } from './manifests.ts';

type SeatAction = Exclude<DockAction, { type: 'roll_call' }>;

async function applyToSeat(
  tx: Tx,
  services: Services,
  staff: OperatorViewer,
  action: SeatAction,
  at: Date,
): Promise<void> {
  const { operatorId, userId: byUserId } = staff;
  const found = await tx
    .selectFrom('participants')
    .select(['bookingId', 'slotId', 'name', 'userId'])
    .where('id', '=', action.participantId)
    .where('operatorId', '=', operatorId)
    .executeTakeFirst();
  if (!found) throw new AppError('not_found');

  if (action.type === 'card_scan') {
    const card = (await readCards(tx, found.userId ? [found.userId] : [])).find(
      ({ digest }) => digest === action.digest,
    );
    if (card) await recordScan(tx, services, { certId: card.id, operatorId, scannedById: byUserId });
    return;
  }
  if (found.slotId !== action.slotId) throw new AppError('conflict', `${found.name} was moved to another departure.`);
  const open = await openBooking(tx, found.bookingId, { operatorId });
  const seats = requireSeats(open, [action.participantId]);
  if (!seats.every(isLive)) throw new AppError('conflict', `${found.name}'s seat was cancelled.`);
  if (action.type === 'certification') return confirmCertifications(tx, services, open, { seats, byUserId, at });
  await setAttendance(tx, services, open, { seats, attendance: action.attendance, byUserId, at });
}

async function applyOnce(tx: Tx, services: Services, staff: OperatorViewer, action: DockAction): Promise<void> {
  await lockDeparture(tx, { operatorId: staff.operatorId, slotId: action.slotId });
  if (!(await noteAction(tx, action))) return;
  // A device whose clock runs fast cannot date anything in the future.
  const at = new Date(Math.min(Date.parse(action.at), services.clock.now().getTime()));
  if (action.type !== 'roll_call') return applyToSeat(tx, services, staff, action, at);
  await recordRollCall(tx, action, { byId: staff.userId, at });
  await hintDepartures(tx, services.live, staff.operatorId);
}

/** In the order made, each in a transaction of its own, so that a refusal blocks no other. */
export async function applyDockActions(
  services: Services,
  staff: OperatorViewer,
  actions: readonly DockAction[],
): Promise<DockSyncResponse['refusals']> {
  const refusals: DockSyncResponse['refusals'] = [];
  for (const action of actions) {
    try {
      await transact(services.db, (tx) => applyOnce(tx, services, staff, action));
    } catch (error) {
      if (!(error instanceof AppError && ['conflict', 'not_found'].includes(error.code))) throw error;
      refusals.push({ id: action.id, slotId: action.slotId, reason: error.message });
    }
  }
  return refusals;
}
