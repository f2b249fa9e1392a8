import type { Flaggable } from '../../access/index.ts';
import { requireOperator } from '../operators/index.ts';
import { findJob } from './board.ts';
import { hintJob } from './posts.ts';

export const flaggableJobs: Flaggable = {
  type: 'job',
  async find(db, viewer, id, now) {
    const job = await findJob(db, now, viewer, id);
    if (!job) return undefined;
    const { ownerId } = await requireOperator(db, job.operatorId);
    const text = [job.title, job.location, job.payNote, job.description].filter(Boolean).join('\n');
    return { authorId: ownerId, text, photoIds: [] };
  },

  async setHidden(tx, { events, live }, id, hidden) {
    const job = await tx
      .updateTable('jobPosts')
      .set({ hidden })
      .where('id', '=', id)
      .returning('operatorId')
      .executeTakeFirst();
    if (!job) return;
    hintJob(tx, live, [(await requireOperator(tx, job.operatorId)).ownerId], id);
    if (hidden) await events.emit(tx, 'notification.withdrawn', { about: id });
  },
};
