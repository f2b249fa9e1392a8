import { AppError } from '@scuba-social/core/errors';
import { dayIn } from '@scuba-social/core/offerings';
import {
  medicalStateOf,
  type ParticipantWaiver,
  type SeatWaiver,
  type SignedWaiver,
  type SigningRequest,
  type WaiverForm,
  type WaiverState,
} from '@scuba-social/core/waivers';
import { type Expression, type SqlBool, sql } from 'kysely';
import { anyOf, type Db, type Services } from '../../infra/index.ts';
import { idsOf, isLive, isTheirs, type ParticipantRow, readSeats } from '../bookings/index.ts';
import { findCurrentForm, toForm } from './forms.ts';
import type { SignatureRow } from './tables.ts';

/** For a query over `waiver_signatures`: the one that counts for whoever has the seat now. */
export const stands: Expression<SqlBool> = sql`(not waiver_signatures.is_set_aside and waiver_signatures.participant_name =
  (select name from participants where id = waiver_signatures.participant_id))`;

/** The seat must match all of `where`, which says whose it is. To anyone else it does not exist. */
export async function requireParticipant(
  db: Db,
  where: { id: string } & ({ operatorId: string } | { userId: string } | { payerId: string }),
): Promise<ParticipantRow> {
  const seat = await db
    .selectFrom('participants')
    .selectAll()
    .where((eb) => eb.and(where))
    .executeTakeFirst();
  if (!seat) throw new AppError('not_found');
  return seat;
}

function standingSignatures(db: Db, participantIds: readonly string[]): Promise<SignatureRow[]> {
  return db
    .selectFrom('waiverSignatures')
    .selectAll()
    .where('participantId', '=', anyOf(participantIds))
    .where(stands)
    .execute();
}

function stateOf(form: WaiverForm | undefined, signature: SignatureRow | undefined): WaiverState {
  if (!signature) {
    const medical = form?.questions.length ? 'unanswered' : 'not_needed';
    return { waiver: form ? 'missing' : 'not_needed', medical, emergencyContact: null };
  }
  return {
    waiver: 'signed',
    medical: medicalStateOf(signature.answers, signature.clearance !== null),
    emergencyContact: { name: signature.emergencyName, phone: signature.emergencyPhone },
  };
}

/** For the shop's own people only. Every id that is given has an entry. */
export async function readWaiverStates(
  db: Db,
  operatorId: string,
  participantIds: readonly string[],
): Promise<Map<string, WaiverState>> {
  const form = await findCurrentForm(db, operatorId);
  const signatures = new Map((await standingSignatures(db, participantIds)).map((row) => [row.participantId, row]));
  return new Map(participantIds.map((id) => [id, stateOf(form, signatures.get(id))]));
}

export async function readSigningRequest(
  { db, clock }: { db: Db } & Pick<Services, 'clock'>,
  seat: ParticipantRow,
): Promise<SigningRequest> {
  const { startAt, ...about } = await db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'slots.offeringId')
    .innerJoin('operators', 'operators.id', 'slots.operatorId')
    .select(['startAt', 'title', 'operators.name as shopName', 'timeZone'])
    .where('slots.id', '=', seat.slotId)
    .executeTakeFirstOrThrow();
  const isSigned = (await standingSignatures(db, [seat.id])).length > 0;
  const isOpen = !isSigned && seat.state !== 'cancelled';
  return {
    ...about,
    participantName: seat.name,
    startAt: startAt.toISOString(),
    today: dayIn(clock.now(), about.timeZone),
    form: (isOpen && (await findCurrentForm(db, seat.operatorId))) || null,
    isSigned,
  };
}

/** With the answers, newest first. The caller's condition decides who sees them. */
export async function readSignedWaivers(
  db: Db,
  where: Partial<Pick<SignatureRow, 'participantId' | 'userId'>>,
): Promise<(SignedWaiver & { stands: boolean })[]> {
  const signatures = await db
    .selectFrom('waiverSignatures')
    .selectAll()
    .select(sql<boolean>`${stands}`.as('stands'))
    .where((eb) => eb.and(where))
    .orderBy('id', 'desc')
    .execute();
  const formIds = anyOf(signatures.map(({ formId }) => formId));
  const forms = await db.selectFrom('waiverForms').selectAll().where('id', '=', formIds).execute();
  return signatures.flatMap((row) =>
    forms
      .filter(({ id }) => id === row.formId)
      .map((form) => ({
        form: toForm(form),
        birthDate: row.birthDate,
        answers: row.answers,
        emergencyContact: { name: row.emergencyName, phone: row.emergencyPhone },
        signedName: row.signedName,
        guardianRelation: row.guardianRelation,
        signedAt: row.signedAt.toISOString(),
        clearance: row.clearance,
        stands: row.stands,
      })),
  );
}

export async function readParticipantWaiver(services: Services, seat: ParticipantRow): Promise<ParticipantWaiver> {
  const { db } = services;
  const waivers = await readSignedWaivers(db, { participantId: seat.id });
  const [signature] = await standingSignatures(db, [seat.id]);
  return {
    bookingId: seat.bookingId,
    request: await readSigningRequest(services, seat),
    state: stateOf(await findCurrentForm(db, seat.operatorId), signature),
    signed: waivers.find((waiver) => waiver.stands) ?? null,
    earlier: waivers.filter((waiver) => !waiver.stands),
  };
}

/** A payer learns who has signed, and nothing of anyone's health. */
export async function listSeatWaivers(db: Db, bookingId: string, userId: string): Promise<SeatWaiver[]> {
  const seats = (await readSeats(db, [bookingId])).filter((seat) => isTheirs(seat, userId));
  if (!seats[0]) throw new AppError('not_found');
  const states = await readWaiverStates(db, seats[0].operatorId, idsOf(seats));
  return seats
    .filter((seat) => isLive(seat) && states.get(seat.id)?.waiver !== 'not_needed')
    .map((seat) => ({
      participantId: seat.id,
      name: seat.name,
      isMe: seat.userId === userId,
      isSigned: states.get(seat.id)?.waiver === 'signed',
      canSendLink: seat.userId === null,
    }));
}
