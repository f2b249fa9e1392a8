import { AppError } from '@scuba-social/core/errors';
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

// fflate reads a zip either whole from memory or as a stream, in which it finds the end of a file by looking for a
// signature that a photo may hold by chance. So we read the directory ourselves (APPNOTE 4.3), and then any one file.

/** A file that is read in pieces. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  path: string;
  isDeflated: boolean;
  crc: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

const END = { signature: 0x06054b50, length: 22, maxComment: 0xffff, directorySize: 12, directoryOffset: 16 };
const CENTRAL = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  crc: 16,
  packedSize: 20,
  size: 24,
  names: 28,
  offset: 42,
};
const LOCAL = { length: 30, names: 26 };
const DEFLATE = 8;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Undefined where the file has no directory at its end: it is no zip, or was cut short. */
export async function findZipEntries(source: ByteSource): Promise<ZipEntry[] | undefined> {
  const tailLength = Math.min(source.size, END.length + END.maxComment);
  const tail = viewOf(await source.read(source.size - tailLength, tailLength));
  let end = tail.byteLength - END.length;
  while (end >= 0 && tail.getUint32(end, true) !== END.signature) end -= 1;
  if (end < 0) return undefined;
  const size = tail.getUint32(end + END.directorySize, true);
  const offset = tail.getUint32(end + END.directoryOffset, true);
  if (size > MAX_DIRECTORY_BYTES || offset + size > source.size) return undefined;

  const directory = await source.read(offset, size);
  const view = viewOf(directory);
  const entries: ZipEntry[] = [];
  for (let at = 0; at + CENTRAL.length <= directory.length && view.getUint32(at, true) === CENTRAL.signature; ) {
    const [pathLength = 0, extraLength = 0, commentLength = 0] = [0, 2, 4].map((step) =>
      view.getUint16(at + CENTRAL.names + step, true),
    );
    entries.push({
      path: strFromU8(directory.subarray(at + CENTRAL.length, at + CENTRAL.length + pathLength)),
      isDeflated: view.getUint16(at + CENTRAL.method, true) === DEFLATE,
      crc: view.getInt32(at + CENTRAL.crc, true),
      packedSize: view.getUint32(at + CENTRAL.packedSize, true),
      size: view.getUint32(at + CENTRAL.size, true),
      headerOffset: view.getUint32(at + CENTRAL.offset, true),
    });
    at += CENTRAL.length + pathLength + extraLength + commentLength;
  }
  return entries;
}

function crcOf(bytes: Uint8Array): number {
  const counter = new ZipPassThrough('');
  counter.ondata = () => undefined;
  counter.push(bytes, true);
  return counter.crc | 0;
}

/** Deflate never makes data much larger, so a file that claims it did is lying about its size. */
const maxPackedSize = (size: number): number => size * 1.1 + 1024;

/** The caller checks `entry.size`, and no more than that is ever held. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const damaged = (cause?: unknown): AppError => new AppError('invalid_input', `${entry.path} is damaged.`, { cause });
  if (entry.packedSize > maxPackedSize(entry.size) || entry.headerOffset + LOCAL.length > source.size) throw damaged();
  const header = viewOf(await source.read(entry.headerOffset, LOCAL.length));
  const start =
    entry.headerOffset + LOCAL.length + header.getUint16(LOCAL.names, true) + header.getUint16(LOCAL.names + 2, true);
  if (start + entry.packedSize > source.size) throw damaged();
  let bytes = await source.read(start, entry.packedSize);
  try {
    if (entry.isDeflated) bytes = inflateSync(bytes, { out: new Uint8Array(entry.size) });
  } catch (cause) {
    throw damaged(cause);
  }
  if (crcOf(bytes) !== entry.crc) throw damaged();
  return bytes;
}
