export type { ArchiveEntry } from './layout.ts';
export { type Archive, openArchive } from './read-archive.ts';
export { type ArchiveSource, type ByteSink, writeArchive } from './write-archive.ts';
export type { ByteSource } from './zip-directory.ts';
