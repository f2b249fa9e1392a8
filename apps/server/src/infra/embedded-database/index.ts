export { DataFolderInUseError } from './folder-lock.ts';
export {
  type EmbeddedDatabase,
  type EmbeddedDatabaseOptions,
  reachEmbeddedDatabase,
  startEmbeddedDatabase,
} from './lifecycle.ts';
