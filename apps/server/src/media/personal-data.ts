import type { PersonalData } from '../access/index.ts';
import { discardFilesJob, fileKey } from './files.ts';

const FILES_PER_JOB = 200;

export const personalData: PersonalData = {
  withheld: ['media'],

  async *files({ db, providers }, ownerId) {
    const photos = await db.selectFrom('media').select(['id', 'fileId']).where('ownerId', '=', ownerId).execute();
    for (const { id, fileId } of photos) {
      const content = await providers.storage.find(fileKey({ ownerId, fileId }, 'full'));
      if (content) yield { name: `photos/${id}.jpg`, content };
    }
  },

  async erase(tx, { jobs }, ownerId) {
    const photos = await tx
      .deleteFrom('media')
      .where('ownerId', '=', ownerId)
      .returning(['ownerId', 'fileId'])
      .execute();
    while (photos.length > 0) await jobs.enqueue(tx, discardFilesJob, photos.splice(0, FILES_PER_JOB));
  },
};
