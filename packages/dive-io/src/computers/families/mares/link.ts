import { type ByteView, littleEndian } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { ByteStream, type Transport, withRetries } from '../../transport/index.ts';

export const COMMAND = { version: 0xc2, open: 0xbf, evenSegment: 0xac, oddSegment: 0xfe, read: 0xe7, memorySize: 0xb3 };
export const REPLY = { start: 0xaa, end: 0xea };

const COMMAND_CHECK = 0xa5;
const MAX_STRAY_BYTES = 1024;
const RETRY = { repeats: 4, pauseMs: 1000 };

export interface MaresRequest {
  command: number;
  args?: number[];
  /** The size of the reply's data. */
  size: number;
  /** On the packet link the data is whatever the notification holds, up to `size`. */
  mayBeShorter?: boolean;
  /** A further test of the data. Failing it repeats the request. */
  isSound?(data: ByteView): boolean;
}

/** Replies have no length and no checksum, and their markers occur in data too, so bytes are counted. */
export class MaresLink {
  /** Whether replies are spread over notifications, or come as one each. */
  readonly isStream: boolean;
  private readonly transport: Transport;
  private readonly stream: ByteStream;

  constructor(transport: Transport, { isStream }: { isStream: boolean }) {
    this.transport = transport;
    this.isStream = isStream;
    this.stream = new ByteStream(transport);
  }

  request(request: MaresRequest): Promise<ByteView> {
    return withRetries({ repeats: RETRY.repeats, recover: () => this.stream.settle(RETRY.pauseMs) }, async () => {
      await this.transport.send([request.command, request.command ^ COMMAND_CHECK]);
      const reply = await (this.isStream ? this.finishOnStream(request) : this.finishInPackets(request));
      const data = littleEndian(reply.subarray(0, -1));
      const hasSize = request.mayBeShorter ? data.length <= request.size : data.length === request.size;
      ensure(reply.at(-1) === REPLY.end && hasSize && request.isSound?.(data) !== false, 'protocol', 'malformed reply');
      return data;
    });
  }

  /** Both return the data and the end marker. */
  private async finishOnStream({ args, size }: MaresRequest): Promise<Uint8Array> {
    if (args) await this.transport.send(args);
    await this.stream.takeUntil(REPLY.start, MAX_STRAY_BYTES);
    return this.stream.take(size + 1);
  }

  private async finishInPackets({ args }: MaresRequest): Promise<Uint8Array> {
    const first = await this.transport.receive();
    ensure(first[0] === REPLY.start, 'protocol', 'malformed reply');
    if (!args) return first.subarray(1);
    await this.transport.send(args);
    return this.transport.receive();
  }
}
