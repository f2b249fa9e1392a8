import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { type ClearanceInput, findSignatureFaults, isMinorOn, type SignatureInput } from '@scuba-social/core/waivers';
import { sql } from 'kysely';
import { type Services, type Tx, transact } from '../../infra/index.ts';
import { diverIdsOf, hintBooking, type ParticipantRow, readSeats } from '../bookings/index.ts';
import { readSigningRequest, stands } from './queries.ts';

const ALREADY_SIGNED = 'This waiver has already been signed. To change it, ask the shop.';

async function hintSeat(tx: Tx, services: Services, { bookingId: id, operatorId }: ParticipantRow): Promise<void> {
  await hintBooking(tx, services, { id, operatorId }, diverIdsOf(await readSeats(tx, [id])));
}

/** A person signs once, so a yes cannot be taken back by signing again. */
export async function sign(services: Services, seat: ParticipantRow, input: SignatureInput): Promise<void> {
  const request = await readSigningRequest(services, seat);
  const { form, today } = request;
  if (request.isSigned) throw new AppError('conflict', ALREADY_SIGNED);
  if (!form) throw new AppError('conflict', 'There is nothing to sign for this seat.');
  if (form.id !== input.formId) throw new AppError('conflict', 'The shop has changed its waiver. Read the new one.');
  if (form.questions.length !== input.answers.length) throw new AppError('invalid_input', 'Answer every question.');
  const fields = findSignatureFaults(input, request);
  if (Object.keys(fields).length > 0) throw new AppError('invalid_input', Object.values(fields)[0], { fields });

  await transact(services.db, async (tx) => {
    const signed = await tx
      .insertInto('waiverSignatures')
      .values({
        id: newId(),
        participantId: seat.id,
        participantName: seat.name,
        userId: seat.userId,
        formId: form.id,
        birthDate: input.birthDate,
        answers: input.answers,
        emergencyName: input.emergencyContact.name,
        emergencyPhone: input.emergencyContact.phone,
        signedName: input.signedName,
        guardianRelation: isMinorOn(input.birthDate, today) ? input.guardianRelation : null,
        signedAt: services.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!signed) throw new AppError('conflict', ALREADY_SIGNED);
    await hintSeat(tx, services, seat);
  });
}

const updateStanding = (tx: Tx, seat: ParticipantRow) =>
  tx.updateTable('waiverSignatures').where('participantId', '=', seat.id).where(stands);

/** The first clearance stands, with who recorded it and when. */
export async function recordClearance(
  services: Services,
  seat: ParticipantRow,
  byUserId: string,
  input: ClearanceInput,
): Promise<void> {
  const { db, clock } = services;
  if (input.issuedOn > (await readSigningRequest(services, seat)).today) {
    const message = 'This date is in the future.';
    throw new AppError('invalid_input', message, { fields: { issuedOn: message } });
  }
  const staff = await db.selectFrom('users').select('displayName').where('id', '=', byUserId).executeTakeFirstOrThrow();
  await transact(db, async (tx) => {
    const cleared = await updateStanding(tx, seat)
      .set({ clearance: { ...input, recordedBy: staff.displayName, recordedAt: clock.now().toISOString() } })
      .where('clearance', 'is', null)
      .where(sql<boolean>`true = any(answers)`)
      .returning('id')
      .executeTakeFirst();
    if (!cleared) throw new AppError('conflict', `${seat.name} is not waiting for a doctor’s clearance.`);
    await hintSeat(tx, services, seat);
  });
}

/** For a mistake. The shop keeps what was signed, and the person signs again. */
export function setAside(services: Services, seat: ParticipantRow): Promise<void> {
  return transact(services.db, async (tx) => {
    await updateStanding(tx, seat).set({ isSetAside: true }).execute();
    await tx.deleteFrom('waiverLinks').where('participantId', '=', seat.id).execute();
    await hintSeat(tx, services, seat);
  });
}
