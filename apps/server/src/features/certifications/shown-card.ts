import type { ShownCard } from '@scuba-social/core/certifications';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { personOf } from '../people/index.ts';

// Each of these is for a query over `certifications`.

/**
 * The holder has given the shop this card, by linking it to their seat or having it scanned, and is booked there.
 * That lasts until a day after the trip.
 */
export function isGivenTo(operatorId: string | Expression<unknown>, now: Date): RawBuilder<SqlBool> {
  return sql`exists (
    select from participants seat join slots on slots.id = seat.slot_id
    where seat.user_id = certifications.user_id and seat.operator_id = ${operatorId}
      and (seat.state = 'confirmed' or (seat.state = 'held' and seat.held_until > ${now}))
      and slots.end_at > ${now}::timestamptz - interval '1 day'
      and (seat.cert_id = certifications.id or exists (select from certification_scans scan
        where scan.cert_id = certifications.id and scan.operator_id = seat.operator_id)))`;
}

export function shownCard(showsPhoto: Expression<SqlBool>): RawBuilder<ShownCard> {
  return sql`json_build_object(
    'id', certifications.id, 'agency', agency, 'level', level, 'tier', tier, 'holderName', holder_name,
    'number', number, 'issuedOn', issued_on, 'verifyStatus', verify_status,
    'holder', ${personOf(sql.ref('certifications.userId'))}, 'photoId', case when ${showsPhoto} then photo_id end)`;
}

const onCard = (photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> =>
  sql`exists (select from certifications
    where certifications.user_id = ${photo.ownerId} and certifications.photo_id = ${photo.id} and ${condition})`;

/** A card's photo often has a date of birth and a portrait on it. */
export const cardPhotos: PhotoParent = {
  holds: (photo) => onCard(photo, sql.lit(true)),
  shows(photo, viewer, now) {
    if (!viewer) return sql.lit(false);
    return onCard(
      photo,
      sql`((${viewer.isModerator} and verify_status = 'pending') or exists (select from operator_members member
        where member.user_id = ${viewer.userId} and ${isGivenTo(sql.ref('member.operatorId'), now)}))`,
    );
  },
};
