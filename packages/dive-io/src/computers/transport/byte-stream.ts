import { join } from '../binary/index.ts';
import { ensure } from '../computer-error.ts';
import type { Transport } from './transport.ts';

/** Notifications read as one stream, where packet breaks mean nothing. */
export class ByteStream {
  private readonly transport: Transport;
  private readonly packetHeaderBytes: number;
  private rest: Uint8Array = new Uint8Array();

  /** `packetHeaderBytes` are dropped from the start of every notification. */
  constructor(transport: Transport, packetHeaderBytes = 0) {
    this.transport = transport;
    this.packetHeaderBytes = packetHeaderBytes;
  }

  async take(count: number): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    for (let missing = count; missing > 0; ) {
      await this.fill();
      const piece = this.cut(missing);
      pieces.push(piece);
      missing -= piece.length;
    }
    return join(pieces);
  }

  async takeByte(): Promise<number> {
    const [byte = 0] = await this.take(1);
    return byte;
  }

  /** What comes before the next `delimiter`, which is consumed too. */
  async takeUntil(delimiter: number, maxBytes: number): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    for (let size = 0; ; ) {
      await this.fill();
      const end = this.rest.indexOf(delimiter);
      const piece = this.cut(end < 0 ? this.rest.length : end);
      pieces.push(piece);
      size += piece.length;
      ensure(size <= maxBytes, 'protocol', 'a message has no end');
      if (end >= 0) {
        this.cut(1);
        return join(pieces);
      }
    }
  }

  /** Pauses, then discards whatever was received. */
  async settle(delayMs?: number): Promise<void> {
    await this.transport.settle(delayMs);
    this.rest = new Uint8Array();
  }

  private async fill(): Promise<void> {
    while (this.rest.length === 0) this.rest = (await this.transport.receive()).subarray(this.packetHeaderBytes);
  }

  private cut(count: number): Uint8Array {
    const piece = this.rest.subarray(0, count);
    this.rest = this.rest.subarray(piece.length);
    return piece;
  }
}
