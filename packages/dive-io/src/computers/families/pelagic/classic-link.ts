import { byteSum, join, littleEndian, littleEndianBytes } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type Transport, withRetries } from '../../transport/index.ts';

export const PACKET = { marker: 0xcd, request: 0x40, reply: 0xc0, more: 0x20, indexModulus: 32, headerBytes: 4 };
export const ACCEPTED = 0x5a;
export const REFUSED = 0xa5;

const RETRY = { repeats: 2, pauseMs: 100 };

export class ClassicLink {
  private readonly transport: Transport;
  /** Rises only with a request that succeeds. */
  private requestNumber = 0;

  constructor(transport: Transport) {
    this.transport = transport;
  }

  /** Some models send more than `size` bytes. The sum is then at the very end, and covers them all. */
  fetch(payload: number[], size: number, sumBytes: 1 | 2): Promise<Uint8Array> {
    return this.repeating(async () => {
      const reply = await this.exchange(payload);
      const data = reply.subarray(1, -sumBytes);
      ensure(reply[0] === ACCEPTED && data.length >= size, 'protocol', 'a read was refused');
      const sum = littleEndianBytes(byteSum(data), sumBytes);
      ensure(littleEndian(reply.subarray(-sumBytes)).startsWith(sum), 'protocol', 'wrong checksum');
      this.countSuccess();
      return data.subarray(0, size);
    });
  }

  /** For requests that have no data, and whose refusal does no harm. */
  command(payload: number[]): Promise<void> {
    return this.repeating(async () => {
      const [answer] = await this.exchange(payload);
      ensure(answer === ACCEPTED || answer === REFUSED, 'protocol', 'malformed reply');
      if (answer === ACCEPTED) this.countSuccess();
    });
  }

  private countSuccess(): void {
    this.requestNumber = (this.requestNumber + 1) & 0xff;
  }

  private repeating<T>(request: () => Promise<T>): Promise<T> {
    return withRetries({ repeats: RETRY.repeats, recover: () => this.transport.settle(RETRY.pauseMs) }, request);
  }

  private async exchange(payload: number[]): Promise<Uint8Array> {
    await this.transport.send([PACKET.marker, PACKET.request, this.requestNumber, payload.length, ...payload]);
    const pieces: Uint8Array[] = [];
    for (;;) {
      const packet = await this.transport.receive();
      const [marker, status = 0, number, length = 0] = packet;
      const piece = packet.subarray(PACKET.headerBytes, PACKET.headerBytes + length);
      const isNext = (status & ~PACKET.more) === PACKET.reply + (pieces.length % PACKET.indexModulus);
      const isInStep = marker === PACKET.marker && isNext && number === this.requestNumber;
      ensure(isInStep && piece.length === length, 'protocol', 'a reply is out of step');
      pieces.push(piece);
      if (!(status & PACKET.more)) return join(pieces);
    }
  }
}
