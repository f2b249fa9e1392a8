import { ensure } from '../computer-error.ts';
import type { ByteStream } from './byte-stream.ts';

/** A way to mark the ends of messages in a stream, with the marker escaped inside them. */
export interface Framing {
  delimiter: number;
  escape: number;
  /** What follows the escape byte to stand for the delimiter, and for the escape byte itself. */
  escapedDelimiter: number;
  escapedEscape: number;
  opensWithDelimiter: boolean;
}

export const SLIP: Framing = {
  delimiter: 0xc0,
  escape: 0xdb,
  escapedDelimiter: 0xdc,
  escapedEscape: 0xdd,
  opensWithDelimiter: false,
};

export const HDLC: Framing = {
  delimiter: 0x7e,
  escape: 0x7d,
  escapedDelimiter: 0x5e,
  escapedEscape: 0x5d,
  opensWithDelimiter: true,
};

/** Over twice the longest message of any family, which is what escaping can make of it. */
const MAX_FRAME_BYTES = 8192;

export function frame(framing: Framing, message: Iterable<number>): Uint8Array {
  const framed = framing.opensWithDelimiter ? [framing.delimiter] : [];
  for (const byte of message) {
    if (byte === framing.delimiter) framed.push(framing.escape, framing.escapedDelimiter);
    else if (byte === framing.escape) framed.push(framing.escape, framing.escapedEscape);
    else framed.push(byte);
  }
  return Uint8Array.from([...framed, framing.delimiter]);
}

/** The message in the bytes between two delimiters. */
export function unescapeFrame(framing: Framing, body: Uint8Array): Uint8Array {
  const message: number[] = [];
  for (let index = 0; index < body.length; index++) {
    let byte = body[index] ?? 0;
    if (byte === framing.escape) {
      const code = body[++index];
      ensure(code === framing.escapedDelimiter || code === framing.escapedEscape, 'protocol', 'broken escape');
      byte = code === framing.escapedDelimiter ? framing.delimiter : framing.escape;
    }
    message.push(byte);
  }
  return Uint8Array.from(message);
}

/** The next message. Noise before an opening delimiter and empty frames mean nothing. */
export async function readFrame(framing: Framing, stream: ByteStream): Promise<Uint8Array> {
  if (framing.opensWithDelimiter) await stream.takeUntil(framing.delimiter, MAX_FRAME_BYTES);
  for (;;) {
    const body = await stream.takeUntil(framing.delimiter, MAX_FRAME_BYTES);
    if (body.length > 0) return unescapeFrame(framing, body);
  }
}
