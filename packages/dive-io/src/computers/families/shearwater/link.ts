import { type ByteView, bigEndian, bigEndianBytes, join } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { ByteStream, frame, readFrame, SLIP, type Transport } from '../../transport/index.ts';
import { expandBlock, restoreRows } from './compression.ts';
import {
  ACCEPTED,
  APP_ADDRESS,
  COMPUTER_ADDRESS,
  MESSAGE_HEADER_BYTES,
  messageBytes,
  PACKET_HEADER_BYTES,
  REFUSED,
  REQUEST,
  TRANSFER_MODE,
} from './protocol.ts';

const ONLY_PACKET = [1, 0];
/** Says that four bytes of address and three of size follow. */
const ADDRESS_AND_SIZE = 0x34;
const MAX_TRANSFER_BYTES = 0xffffff;
const LEAVE_BLUETOOTH_SCREEN = [REQUEST.write, 0x90, 0x20, 0x00];

/** Shearwater's requests and transfers. A transfer that the computer refuses to open gives null. */
export class ShearwaterLink {
  private readonly transport: Transport;
  private readonly stream: ByteStream;

  constructor(transport: Transport) {
    this.transport = transport;
    this.stream = new ByteStream(transport, PACKET_HEADER_BYTES);
  }

  identify(identifier: number): Promise<ByteView> {
    return this.requestEchoed(REQUEST.identify, bigEndianBytes(identifier, 2));
  }

  async readPlain(address: number, size: number): Promise<Uint8Array | null> {
    const blocks: Uint8Array[] = [];
    let received = 0;
    const opened = await this.transfer(TRANSFER_MODE.plain, address, size, (block) => {
      blocks.push(block);
      received += block.length;
      ensure(block.length > 0 && received <= size, 'protocol', 'a transfer has the wrong size');
      return received === size;
    });
    return opened ? join(blocks) : null;
  }

  async readCompressed(address: number): Promise<Uint8Array | null> {
    const expanded: number[][] = [];
    let size = 0;
    const opened = await this.transfer(TRANSFER_MODE.compressed, address, MAX_TRANSFER_BYTES, (block) => {
      const { bytes, isLast } = expandBlock(block);
      expanded.push(bytes);
      size += bytes.length;
      ensure(size <= MAX_TRANSFER_BYTES, 'protocol', 'a transfer has no end');
      return isLast;
    });
    return opened ? restoreRows(expanded) : null;
  }

  leave(): Promise<void> {
    return this.send(LEAVE_BLUETOOTH_SCREEN);
  }

  /** `take` answers whether that block was the last. */
  private async transfer(
    mode: number,
    address: number,
    size: number,
    take: (block: Uint8Array) => boolean,
  ): Promise<boolean> {
    const range = [ADDRESS_AND_SIZE, ...bigEndianBytes(address, 4), ...bigEndianBytes(size, 3)];
    if (!(await this.request(REQUEST.open, [mode, ...range]))) return false;
    for (let counter = 1, isLast = false; !isLast; counter++) {
      isLast = take((await this.requestEchoed(REQUEST.block, [counter & 0xff])).bytes);
    }
    await this.requestEchoed(REQUEST.close, []);
    return true;
  }

  /** For requests whose reply repeats their arguments before its data. */
  private async requestEchoed(command: number, args: number[]): Promise<ByteView> {
    const reply = await this.request(command, args);
    ensure(reply, 'protocol', 'a request was refused');
    ensure(reply.startsWith(args), 'protocol', 'a reply is out of step');
    return reply.slice(args.length);
  }

  private async request(command: number, args: number[]): Promise<ByteView | null> {
    await this.send([command, ...args]);
    const message = bigEndian(await readFrame(SLIP, this.stream));
    const header = [APP_ADDRESS, COMPUTER_ADDRESS, message.length - MESSAGE_HEADER_BYTES + 1, 0];
    ensure(message.startsWith(header), 'protocol', 'wrong message header');
    const payload = message.slice(MESSAGE_HEADER_BYTES);
    if (payload.startsWith([REFUSED, command])) return null;
    ensure(payload.startsWith([command + ACCEPTED]), 'protocol', 'a reply is out of step');
    return payload.slice(1);
  }

  private send(payload: number[]): Promise<void> {
    return this.transport.send([...ONLY_PACKET, ...frame(SLIP, messageBytes(COMPUTER_ADDRESS, APP_ADDRESS, payload))]);
  }
}
