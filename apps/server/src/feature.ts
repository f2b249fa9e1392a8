import type { Api, Flaggable, ModeratorQueues, PersonalData } from './access/index.ts';
import type { Listeners, Migrations, Services, Worker } from './infra/index.ts';
import type { PhotoParent } from './media/photo-parent.ts';

/** All that a feature adds to the server. Its functions run once, before the database is reached, and only declare. */
export interface Feature {
  migrations?: Migrations;
  /** The exception: runs at each start, after the migrations, to load data that ships with the product. */
  prepare?(services: Services): Promise<void>;
  routes?(api: Api, services: Services): void;
  /** Made with `onJob` and `onSchedule`. */
  workers?(services: Services): Worker[];
  listeners?(services: Services): Listeners;
  photoParents?: PhotoParent[];
  flaggables?: Flaggable[];
  moderatorQueues?: ModeratorQueues;
  personalData?: PersonalData;
  /** Names of switches that `FLAGS_OFF` can turn off. */
  flags?: string[];
}
