export { readDirectoryFile } from './read-directory-file.ts';
export { type DirectoryReading, requireSmallEnough } from './reading.ts';
