import type { CreateExport } from './types.ts';

/** The browser reads the file a moment after the click, and gives no sign of when. */
const URL_LIFETIME_MS = 5 * 60_000;

export const createExport: CreateExport = (name, mimeType) => {
  // The browser can page blobs out to disk, which it cannot do with arrays.
  let pieces: Blob[] = [];
  return {
    write(bytes) {
      pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    },
    async close() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
      link.download = name;
      link.click();
      pieces = [];
      setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
    },
    discard() {
      pieces = [];
    },
  };
};
