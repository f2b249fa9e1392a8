import { findBoardingRefusal, type Manifest, outstandingChecks, type Passenger } from '@scuba-social/core/departures';
import { confirm } from '../../../ui/index.ts';
import { useRecord } from '../queries.ts';

export type CheckInResult = { refusal: string } | { isDone: boolean };

/** The one way that a tap or a scan checks someone in. Missing paperwork is asked about, since it may exist on paper. */
export function useCheckIn(manifest: Manifest): (passenger: Passenger) => Promise<CheckInResult> {
  const record = useRecord(manifest.departure);
  return async (passenger) => {
    const refusal = findBoardingRefusal(manifest, passenger);
    if (refusal) return { refusal };
    const paperwork = outstandingChecks(passenger).filter(({ kind }) => kind === 'waiver' || kind === 'medical');
    const message = paperwork.map(({ label }) => `${label}.`).join(' ');
    const question = { title: `Check in ${passenger.name}?`, message, confirmLabel: 'Check in anyway' };
    if (paperwork.length > 0 && !(await confirm(question))) return { isDone: false };
    return { isDone: await record({ type: 'attendance', participantId: passenger.id, attendance: 'checked_in' }) };
  };
}
