// Stands in for a server that a test can kill.
import { startEmbeddedDatabase } from '../index.ts';

const log = { debug() {}, warn() {}, error: console.error };
const { url } = await startEmbeddedDatabase({ dataDir: process.argv[2], log, throwaway: true });
process.send(url);
