import { join } from 'node:path';
import type { Config } from '../config/index.ts';
import { createDiskStorage, type Storage } from './storage/index.ts';

export { requireProvider } from './choose-provider.ts';
export type { Storage };

/** The outside services. One that is null is not set up on this server: see `chooseProvider`. */
export interface Providers {
  storage: Storage;
}

export function createProviders(config: Config): Providers {
  return {
    storage: createDiskStorage(join(config.dataDir, 'media')),
  };
}
