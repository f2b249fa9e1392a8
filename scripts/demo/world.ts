import type { Services } from '@scuba-social/server';
import type { TestClock } from '@scuba-social/server/testing';
import type { Api } from './api.ts';
import type { CastName } from './cast.ts';
import type { Random } from './random.ts';

export interface Person {
  id: string;
  /** Signed in as this person. */
  api: Api;
}

export interface World {
  url: string;
  /** Filled by the accounts step. */
  people: Record<CastName, Person>;
  /** The step's own, so that changing one step does not reshuffle the others. */
  random: Random;
  /** The server's clock. It is set to the real time before each step; turn it back to give things a past. */
  clock: TestClock;
  /** For the few things that have no API, such as appointing a moderator. */
  services: Services;
}

export type SeedStep = (world: World) => Promise<void>;
