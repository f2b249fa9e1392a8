import type { Dive } from '@scuba-social/core/logbook';
import type { Sql, Transaction } from '../../../account/device-store.ts';
import { findSavedValue, saveValue } from '../../../account/saved-values.ts';
import type { Device } from '../device.ts';

const RECORDS_KEY = 'transfer.imports';

/** What only the importing device knows. The dives that an import added name it themselves, on every device. */
export interface ImportRecord {
  fileNames: string[];
  merges: { before: Dive; after: Dive }[];
  divesBeforeLog: { before: number; after: number } | null;
}

export interface PastImport {
  id: string;
  at: Date;
  /** The files, or else the dive computer. */
  sources: string[];
  addedCount: number;
  mergedCount: number;
}

async function readRecords(sql: Sql): Promise<Record<string, ImportRecord>> {
  return (await findSavedValue<Record<string, ImportRecord>>(sql, RECORDS_KEY)) ?? {};
}

/** `undefined` forgets the import. */
export async function saveRecord(tx: Transaction, importId: string, record: ImportRecord | undefined): Promise<void> {
  await saveValue(tx, RECORDS_KEY, { ...(await readRecords(tx)), [importId]: record });
}

/** The import that a dive came from and from nothing else. */
function soleImportOf({ id, binned, origins }: Dive): string | undefined {
  const importId = origins[0]?.importId;
  return !binned && importId !== id && origins.every((origin) => origin.importId === importId) ? importId : undefined;
}

/** An id starts with the milliseconds at which it was made (UUID version 7). */
const timeOf = (id: string): Date => new Date(Number.parseInt(id.slice(0, 13).replace('-', ''), 16));

/** Those that there is still something to undo of, newest first. */
export async function listPastImports({ account, logbook }: Device): Promise<PastImport[]> {
  const records = await readRecords(account.store);
  const imports = new Map<string, PastImport>();
  const importOf = (id: string, computerModel?: string | null): PastImport => {
    const sources = records[id]?.fileNames ?? (computerModel ? [computerModel] : []);
    const found = imports.get(id) ?? {
      id,
      at: timeOf(id),
      sources,
      addedCount: 0,
      mergedCount: records[id]?.merges.length ?? 0,
    };
    imports.set(id, found);
    return found;
  };
  for (const dive of await logbook.readAll()) {
    const importId = soleImportOf(dive);
    if (importId) importOf(importId, dive.origins[0]?.computerModel).addedCount += 1;
  }
  for (const [id, { merges }] of Object.entries(records)) if (merges.length > 0) importOf(id);
  return [...imports.values()].sort((a, b) => b.at.getTime() - a.at.getTime());
}

/** Moves the import's dives to the bin and takes its merges apart, all at once. */
export async function undoImport(
  { account, logbook }: Device,
  importId: string,
): Promise<Pick<ImportRecord, 'divesBeforeLog'> & { binnedIds: string[] }> {
  const record = (await readRecords(account.store))[importId];
  const log = await logbook.readAll();
  const present = new Set(log.map(({ id }) => id));
  const added = log.filter((dive) => soleImportOf(dive) === importId);
  const unmerges = (record?.merges ?? []).filter(({ after }) => present.has(after.id)).reverse();
  const edit = [
    ...unmerges.map(({ before, after }) => ({ before: after, after: before })),
    ...added.map((dive) => ({ before: dive, after: { ...dive, binned: true } })),
  ];
  await logbook.write({ edit }, (tx) => saveRecord(tx, importId, undefined));
  return { binnedIds: added.map(({ id }) => id), divesBeforeLog: record?.divesBeforeLog ?? null };
}
