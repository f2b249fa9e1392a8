import { jsonFile } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import { DAY_S, onSchedule } from '../../infra/index.ts';
import { flaggedPhotos, sweepClosedCases } from './cases.ts';
import { concerns, writeLog } from './log.ts';
import { addModeratorRoutes, addUserRoutes } from './routes.ts';
import { migrations } from './tables.ts';

export { hintModerators } from './log.ts';

/** Moderation knows no kind of content: it is handed what the features declare. */
export function moderationOf(features: Feature[]): Feature {
  const kinds = features.flatMap((feature) => feature.flaggables ?? []);
  const queues = Object.assign({}, ...features.map((feature) => feature.moderatorQueues));
  return {
    migrations,
    photoParents: [flaggedPhotos],
    routes(api, services) {
      addUserRoutes(api, services, kinds);
      addModeratorRoutes(api, services, kinds, queues);
    },
    workers: ({ db, clock }) => [onSchedule('moderation.sweep-cases', DAY_S, () => sweepClosedCases(db, clock))],
    listeners: (services) => ({
      async 'moderator.decided'(tx, entry) {
        await writeLog(tx, services, entry);
      },
    }),
    personalData: {
      exported: { contentFlags: 'userId' },
      withheld: ['moderationCases', 'moderationLog'],
      async *files({ db }, userId) {
        const decisions = db.selectFrom('moderationLog').select(['action', 'subject', 'reason', 'decidedAt']);
        yield jsonFile('moderator-decisions', await decisions.where(concerns(userId)).execute());
      },
    },
  };
}
