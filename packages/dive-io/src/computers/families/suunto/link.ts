import { type ByteView, crc32, join, littleEndian, littleEndianBytes } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { ByteStream, frame, HDLC, MIN_PACKET_BYTES, readFrame, type Transport } from '../../transport/index.ts';

export const COMMAND = {
  greet: 0x0000,
  openFolder: 0x0810,
  listFolder: 0x0910,
  closeFolder: 0x0a10,
  openFile: 0x0010,
  fileSize: 0x0710,
  read: 0x0110,
  closeFile: 0x0510,
};

const HEADER = { command: 0, token: 2, sequence: 6, length: 8, bytes: 12 };
const CRC_BYTES = 4;
const GREETING = { token: 1, payload: [0x02, 0x00, 0x2a, 0x00] };
/** A request's token ends in this, and a reply's is greater by as much. */
const TOKEN_STEP = 5;

export interface SuuntoMessage {
  command: number;
  token: number;
  sequence: number;
  payload: Uint8Array;
}

export function encodeMessage({ command, token, sequence, payload }: SuuntoMessage): Uint8Array {
  const body = join([
    littleEndianBytes(command, 2),
    littleEndianBytes(token, 4),
    littleEndianBytes(sequence, 2),
    littleEndianBytes(payload.length, 4),
    payload,
  ]);
  return frame(HDLC, join([body, littleEndianBytes(crc32(body), CRC_BYTES)]));
}

export function decodeMessage(bytes: Uint8Array): SuuntoMessage {
  const message = littleEndian(bytes);
  const payloadBytes = message.length - HEADER.bytes - CRC_BYTES;
  ensure(payloadBytes >= 0 && message.u32(HEADER.length) === payloadBytes, 'protocol', 'wrong message length');
  ensure(crc32(bytes.subarray(0, -CRC_BYTES)) === message.u32(bytes.length - CRC_BYTES), 'protocol', 'wrong checksum');
  return {
    command: message.u16(HEADER.command),
    token: message.u32(HEADER.token),
    sequence: message.u16(HEADER.sequence),
    payload: bytes.subarray(HEADER.bytes, -CRC_BYTES),
  };
}

export class SuuntoLink {
  private readonly transport: Transport;
  private readonly stream: ByteStream;
  private token = GREETING.token;
  private sequence = 0;

  constructor(transport: Transport) {
    this.transport = transport;
    this.stream = new ByteStream(transport);
  }

  async greet(): Promise<ByteView> {
    const reply = await this.exchange(COMMAND.greet, GREETING.payload);
    this.token = (reply.token >>> 16) * 0x10000 + TOKEN_STEP;
    return littleEndian(reply.payload);
  }

  async request(command: number, payload: ArrayLike<number> = []): Promise<ByteView> {
    const reply = await this.exchange(command, payload);
    ensure(reply.command === command && reply.token === this.token + TOKEN_STEP, 'protocol', 'a reply is out of step');
    return littleEndian(reply.payload);
  }

  private async exchange(command: number, payload: ArrayLike<number>): Promise<SuuntoMessage> {
    const { token, sequence } = this;
    const request = encodeMessage({ command, token, sequence, payload: Uint8Array.from(payload) });
    await this.transport.send(request, MIN_PACKET_BYTES);
    const reply = decodeMessage(await readFrame(HDLC, this.stream));
    ensure(reply.sequence === sequence, 'protocol', 'a reply is out of step');
    this.sequence = (sequence + 1) & 0xffff;
    return reply;
  }
}
