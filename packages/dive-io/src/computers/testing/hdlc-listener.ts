import { HDLC, unescapeFrame } from '../transport/index.ts';

/** Takes writes, and hands on each whole message in them. */
export function listenForHdlc(onMessage: (message: Uint8Array) => void): (packet: Uint8Array) => void {
  let body: number[] = [];
  return (packet) => {
    for (const byte of packet) {
      if (byte !== HDLC.delimiter) body.push(byte);
      else if (body.length > 0) {
        onMessage(unescapeFrame(HDLC, Uint8Array.from(body)));
        body = [];
      }
    }
  };
}
