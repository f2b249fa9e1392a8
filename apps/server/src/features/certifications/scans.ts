import {
  type CardScan,
  cardTitle,
  certificationPath,
  readCardCode,
  type ShownCard,
} from '@scuba-social/core/certifications';
import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  type Db,
  fetchPage,
  type Page,
  type PageQuery,
  type Services,
  secondsFromNow,
  type Tx,
} from '../../infra/index.ts';
import { type OperatorViewer, requireOperator } from '../operators/index.ts';
import { isGivenTo, shownCard } from './shown-card.ts';
import { findOwnCard, hintHolder, type OwnCard } from './wallet.ts';

/** One person scanning one card again within this time is the same visit. */
const SAME_VISIT_S = 10 * 60;

export interface Scan {
  certId: string;
  operatorId: string;
  scannedById: string;
}

/** Adds to what the holder sees, and tells them. It does nothing if the card has been deleted. */
export async function recordScan(tx: Tx, { clock, events, live }: Services, scan: Scan): Promise<void> {
  const card = await tx
    .selectFrom('certifications')
    .select(['id', 'userId', 'agency', 'level'])
    .where('id', '=', scan.certId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const recent = await tx
    .selectFrom('certificationScans')
    .select('id')
    .where((eb) => eb.and(scan))
    .where('scannedAt', '>', secondsFromNow(clock, -SAME_VISIT_S))
    .executeTakeFirst();
  if (!card || recent) return;

  await tx
    .insertInto('certificationScans')
    .values({ id: newId(), ...scan, scannedAt: clock.now() })
    .execute();
  hintHolder(tx, live, card);
  await events.emit(tx, 'notification.requested', {
    kind: 'card_scanned',
    to: [card.userId],
    title: `${(await requireOperator(tx, scan.operatorId)).name} scanned your card`,
    body: cardTitle(card),
    path: certificationPath(card.id),
    about: [card.id],
    key: `${card.id} ${scan.operatorId}`,
    renew: true,
  });
}

export async function scanCard(tx: Tx, services: Services, staff: OperatorViewer, text: string): Promise<ShownCard> {
  const { operatorId, userId: scannedById } = staff;
  const found = tx.selectFrom('certifications').where('qrToken', '=', readCardCode(text) ?? '');
  const { id: certId } = await found.select('id').executeTakeFirstOrThrow(() => new AppError('not_found'));
  // First, because the scan is what lets a booked shop see the photo.
  await recordScan(tx, services, { certId, operatorId, scannedById });
  const { card } = await found
    .select(shownCard(isGivenTo(operatorId, services.clock.now())).as('card'))
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  return card;
}

export async function requireGivenCard(db: Db, operatorId: string, id: string, now: Date): Promise<ShownCard> {
  const given = isGivenTo(operatorId, now);
  const found = await db
    .selectFrom('certifications')
    .select(shownCard(given).as('card'))
    .where('id', '=', id)
    .where(given)
    .executeTakeFirst();
  if (!found) throw new AppError('not_found', 'A card can be seen from the booking until a day after the trip.');
  return found.card;
}

export async function listScans(db: Db, own: OwnCard, page: PageQuery): Promise<Page<CardScan>> {
  if (!(await findOwnCard(db, own))) throw new AppError('not_found');
  const scans = db
    .selectFrom('certificationScans as scan')
    .innerJoin('operators', 'operators.id', 'scan.operatorId')
    .leftJoin('users', 'users.id', 'scan.scannedById')
    .select(['scan.id', 'scan.operatorId', 'operators.name as operatorName', 'displayName as staffName', 'scannedAt'])
    .where('certId', '=', own.id);
  const { items, nextCursor } = await fetchPage(scans, 'scan.id', page);
  return { items: items.map((scan) => ({ ...scan, scannedAt: scan.scannedAt.toISOString() })), nextCursor };
}
