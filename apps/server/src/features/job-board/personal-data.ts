import type { PersonalData } from '../../access/index.ts';
import { inShopOf } from '../offerings/index.ts';

export const personalData: PersonalData = {
  exported: { jobPosts: inShopOf, jobProfiles: 'userId', jobApplications: 'userId', savedJobSearches: 'userId' },

  /** The shop outlives its owner, and its job posts do not. */
  async erase(tx, { events }, userId) {
    const posts = await tx.deleteFrom('jobPosts').where(inShopOf(userId)).returning('id').execute();
    for (const { id } of posts) await events.emit(tx, 'notification.withdrawn', { about: id });
  },
};
