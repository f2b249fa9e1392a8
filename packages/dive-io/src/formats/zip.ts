import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { type Log, unreadable } from './reading/log.ts';
import { NOT_KEPT } from './reading/not-kept.ts';

/** Deflate expands about a thousandfold at most, which bounds the work done between two checks. */
const SLICE_BYTES = 16 * 1024;
const MAX_ENTRIES = 2 * LIMITS.importDives;
const CLUTTER = /(^|\/)(__MACOSX\/|\.[^/]*$|Thumbs\.db$|desktop\.ini$)|\/$/;
const MEDIA = /\.(jpe?g|png|gif|heic|webp|mp4|mov)$/i;
const OFFICE_PART = /^(\[Content_Types\]\.xml|mimetype|Index\/Document\.iwa)$/;

export interface ZipStep {
  /** The share of the zip read so far. */
  done: number;
  /** The files that this step completed. */
  files: { name: string; bytes: Uint8Array }[];
}

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);

const isWanted = (name: string): boolean => !CLUTTER.test(name) && !MEDIA.test(name);

/** The unpacked size of each wanted file, from the directory at the end. Null if a cut or damage has taken that. */
function findDeclaredSizes(bytes: Uint8Array): Map<string, number> | null {
  const sizes = new Map<string, number>();
  let entryCount = 0;
  try {
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (++entryCount > MAX_ENTRIES)
          throw new AppError('too_large', `A zip can hold at most ${MAX_ENTRIES.toLocaleString('en')} files.`);
        if (OFFICE_PART.test(name))
          throw unreadable('This is a workbook or document. Save the sheet as CSV and import that.');
        if (isWanted(name)) sizes.set(name, originalSize);
        return false;
      },
    });
    return sizes;
  } catch (error) {
    if (error instanceof AppError) throw error;
    return null;
  }
}

function join(chunks: Uint8Array[], length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Unpacks a zip in slices, a file at a time. `claimBytes` throws once the import is too large. The declared sizes are
 * claimed before anything is unpacked, and a file that outgrows its own is refused.
 */
export function* unzipFiles(
  bytes: Uint8Array,
  claimBytes: (count: number) => void,
  log: Log,
): Generator<ZipStep, void, void> {
  const declared = findDeclaredSizes(bytes);
  claimBytes([...(declared?.values() ?? [])].reduce((sum, size) => sum + size, 0));
  const completed: ZipStep['files'] = [];
  const received = new Set<string>();
  let refusal: unknown = null;
  const unzip = new Unzip((file) => {
    if (MEDIA.test(file.name)) log.notKept.add(NOT_KEPT.photos);
    if (!isWanted(file.name)) return;
    const chunks: Uint8Array[] = [];
    // A name that comes again has had its declared size already.
    const allowed = received.has(file.name) ? undefined : declared?.get(file.name);
    let length = 0;
    file.ondata = (error, chunk, isLast) => {
      if (error || refusal) return;
      // fflate would catch a throw from here and pass it back in.
      try {
        length += chunk.length;
        if (allowed === undefined) claimBytes(chunk.length);
        else if (length > allowed) throw unreadable('A file in the zip is larger than the zip declares.');
      } catch (cause) {
        refusal = cause;
      }
      chunks.push(chunk);
      if (!isLast) return;
      received.add(file.name);
      completed.push({ name: file.name, bytes: join(chunks, length) });
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  let isDamaged = false;
  for (let offset = 0; offset < bytes.length && !isDamaged; offset += SLICE_BYTES) {
    const end = Math.min(offset + SLICE_BYTES, bytes.length);
    try {
      unzip.push(bytes.subarray(offset, end), end === bytes.length);
    } catch {
      isDamaged = true;
    }
    if (refusal) throw refusal;
    yield { done: end / bytes.length, files: completed.splice(0) };
  }
  if (isDamaged || !declared || [...declared.keys()].some((name) => !received.has(name))) {
    log.warnings.add('The zip is cut short, damaged or locked. The files that could be unpacked were read.');
  }
}
