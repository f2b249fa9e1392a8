import { newId } from '@scuba-social/core/common';
import { Account } from '../../../account/account.ts';
import { openMemoryDriver } from '../../../platform/sql/testing/memory-driver.ts';
import { logbookModule } from '../../logbook/store/logbook.ts';
import { exportLog } from '../export/export-log.ts';
import { planFiles } from '../import/plan.ts';
import { readFiles } from '../import/read-files.ts';
import { saveImport } from '../import/save-import.ts';

export function fileOf(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) };
}

/** A real device store that is never online, with the steps that the screens take. */
export async function openDevice() {
  const account = await Account.open({
    id: newId(),
    driver: await openMemoryDriver(),
    now: () => new Date('2026-06-01T12:00:00Z'),
    units: () => 'metric',
    modules: [logbookModule],
  });
  const logbook = account.service(logbookModule);
  const device = { account, logbook };
  const plan = async (...files) => planFiles(await readFiles(files, {}), device, {});
  const save = (planned, { keepApart = new Set(), ...watch } = {}) =>
    saveImport(planned, { keepApart, divesBeforeLog: null }, device, watch);
  return {
    ...device,
    plan,
    save,
    import: async (...files) => save(await plan(...files)),
    dives: async () => (await logbook.readAll()).filter((dive) => !dive.binned),
    samplesOf: async ({ profile }) => (profile ? (await logbook.readSamples([profile.id])).get(profile.id) : []),
    async export(format, divesBeforeLog = 0) {
      const pieces = [];
      const createFile = () => ({ write: (bytes) => pieces.push(bytes), close: async () => {}, discard() {} });
      const outcome = await exportLog(
        { format, fileName: 'log', divesBeforeLog, createFile, downloadPhoto: async () => undefined },
        device,
        {},
      );
      return { outcome, file: fileOf(outcome.fileNames[0], new Uint8Array(Buffer.concat(pieces))) };
    },
  };
}
