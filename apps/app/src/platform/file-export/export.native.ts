import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { CreateExport } from './types.ts';

/** The app that receives a file may read it long after the sheet has closed, so it is deleted by a later export. */
const KEPT_MS = 24 * 3_600_000;

function exportFolder(): Directory {
  const folder = new Directory(Paths.cache, 'exports');
  folder.create({ idempotent: true });
  for (const old of folder.list()) {
    if (old instanceof File && Date.now() - (old.lastModified ?? 0) > KEPT_MS) old.delete();
  }
  return folder;
}

export const createExport: CreateExport = (name, mimeType) => {
  const file = new File(exportFolder(), name);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;
  function stopWriting(): void {
    isOpen = false;
    handle.close();
  }
  return {
    write: (bytes) => handle.writeBytes(bytes),
    async close() {
      stopWriting();
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    discard() {
      if (!isOpen) return;
      stopWriting();
      file.delete();
    },
  };
};
