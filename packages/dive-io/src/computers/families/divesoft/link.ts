import { type ByteView, crc16X25, join, littleEndian, littleEndianBytes } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { ByteStream, frame, HDLC, readFrame, type Transport } from '../../transport/index.ts';

export const FLAG = { request: 0x80, last: 0x40 };

const HEADER = { numbers: 0, flags: 1, type: 2, length: 4, bytes: 6 };
const CRC_BYTES = 2;
const NUMBER_MODULUS = 16;

export interface DivesoftFrame {
  request: number;
  /** Of this frame in its message. */
  index: number;
  flags: number;
  type: number;
  payload: Uint8Array;
}

export function encodeFrame({ request, index, flags, type, payload }: DivesoftFrame): Uint8Array {
  const numbers = ((index % NUMBER_MODULUS) << 4) | request;
  const body = join([[numbers, flags], littleEndianBytes(type, 2), littleEndianBytes(payload.length, 2), payload]);
  return frame(HDLC, join([body, littleEndianBytes(crc16X25(body), CRC_BYTES)]));
}

export function decodeFrame(bytes: Uint8Array): DivesoftFrame {
  const view = littleEndian(bytes);
  const payloadBytes = view.length - HEADER.bytes - CRC_BYTES;
  ensure(payloadBytes >= 0 && view.u16(HEADER.length) === payloadBytes, 'protocol', 'wrong frame length');
  ensure(crc16X25(bytes.subarray(0, -CRC_BYTES)) === view.u16(view.length - CRC_BYTES), 'protocol', 'wrong checksum');
  return {
    request: view.u8(HEADER.numbers) & 0x0f,
    index: view.u8(HEADER.numbers) >> 4,
    flags: view.u8(HEADER.flags),
    type: view.u16(HEADER.type),
    payload: bytes.subarray(HEADER.bytes, -CRC_BYTES),
  };
}

export class DivesoftLink {
  private readonly transport: Transport;
  private readonly stream: ByteStream;
  private requestNumber = 0;

  constructor(transport: Transport) {
    this.transport = transport;
    this.stream = new ByteStream(transport);
  }

  async request(type: number, payload: Uint8Array, replyTypes: number[]): Promise<{ type: number; data: ByteView }> {
    this.requestNumber = (this.requestNumber + 1) % NUMBER_MODULUS;
    const request = this.requestNumber;
    const flags = FLAG.request | FLAG.last;
    await this.transport.send(encodeFrame({ request, index: 0, flags, type, payload }), this.transport.maxWriteBytes);

    const payloads: Uint8Array[] = [];
    for (let expectedTypes = replyTypes; ; ) {
      const reply = decodeFrame(await readFrame(HDLC, this.stream));
      const isInStep = reply.request === request && reply.index === payloads.length % NUMBER_MODULUS;
      ensure(isInStep && (reply.flags & ~FLAG.last) === 0, 'protocol', 'a reply is out of step');
      ensure(expectedTypes.includes(reply.type), 'protocol', `reply type ${reply.type}`);
      payloads.push(reply.payload);
      if (reply.flags === FLAG.last) return { type: reply.type, data: littleEndian(join(payloads)) };
      expectedTypes = [reply.type];
    }
  }
}
