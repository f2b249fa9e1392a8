import { AppError } from '@scuba-social/core/errors';
import { hasAttended } from '../bookings/index.ts';
import { findMemberRole } from '../operators/index.ts';
import type { ReviewTarget } from '../reviews/index.ts';
import { readableBy } from './queries.ts';

export const offeringReviews: ReviewTarget = {
  type: 'offering',
  async findRefusal(db, viewer, id) {
    const offering = await db
      .selectFrom('offerings')
      .innerJoin('operators', 'operators.id', 'operatorId')
      .select('operatorId')
      .where('offerings.id', '=', id)
      .where(readableBy(viewer))
      .executeTakeFirst();
    if (!offering) throw new AppError('not_found');
    if (await findMemberRole(db, offering.operatorId, viewer.userId)) return 'A shop’s own people cannot review it.';
    return (await hasAttended(db, viewer.userId, id)) ? null : 'You can review this after you have attended.';
  },
};
