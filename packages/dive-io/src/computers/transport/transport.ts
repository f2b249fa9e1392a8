import { split } from '../binary/index.ts';
import { ComputerError, ensure } from '../computer-error.ts';
import { type Channel, type Characteristic, findChannel, type GattConnection, type GattProfile } from './gatt.ts';

/** Calls back after a delay, and returns how to call that off. */
export type Timer = (delayMs: number, callback: () => void) => () => void;

const realTimer: Timer = (delayMs, callback) => {
  const handle = setTimeout(callback, delayMs);
  return () => clearTimeout(handle);
};

/** Long, because any operation may open the system's pairing dialog and wait for the diver. */
const OPERATION_TIMEOUT_MS = 60_000;
const SETTLE_MS = 300;
const CREDITS = { full: 254, low: 32 };

export interface TransportOptions {
  profiles: readonly GattProfile[];
  replyTimeoutMs: number;
  signal?: AbortSignal;
  timer?: Timer;
}

/** Packets to and from a computer. Every wait ends: with its result, a time-out, a lost link or cancellation. */
export class Transport {
  readonly maxWriteBytes: number;
  private readonly connection: GattConnection;
  private readonly options: TransportOptions;
  private readonly channel: Channel;
  private readonly waits = new Set<(error: ComputerError) => void>();
  private received: Uint8Array[] = [];
  private onPacket: (() => void) | null = null;
  private ended: ComputerError | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private credits = 0;

  constructor(connection: GattConnection, options: TransportOptions) {
    const channel = findChannel(connection.characteristics, options.profiles);
    ensure(channel, 'unsupported', "it lacks its maker's Bluetooth service");
    this.connection = connection;
    this.options = options;
    this.channel = channel;
    this.maxWriteBytes = connection.maxWriteBytes;
  }

  async open(): Promise<void> {
    const { credits } = this.channel.profile;
    this.connection.onDisconnect(() => this.end(new ComputerError('disconnected')));
    this.options.signal?.addEventListener('abort', this.cancel);
    if (this.options.signal?.aborted) this.cancel();
    // What arrives on the credits characteristic is the computer's grant to us, far more than our few requests use.
    if (credits) await this.operate(() => this.connection.subscribe(this.require(credits.notify), () => {}));
    await this.operate(() => this.connection.subscribe(this.channel.notify, (packet) => this.accept(packet)));
    await this.grantCredits();
  }

  close(): void {
    this.options.signal?.removeEventListener('abort', this.cancel);
    this.end(new ComputerError('disconnected'));
  }

  /** As one write, or as several of at most `packetBytes`. */
  async send(bytes: ArrayLike<number>, packetBytes: number = bytes.length): Promise<void> {
    const { write, profile } = this.channel;
    const withResponse = profile.writeWithResponse ?? !write.canWriteWithoutResponse;
    for (const packet of split(Uint8Array.from(bytes), packetBytes)) {
      await this.operate(() => this.connection.write(write, packet, { withResponse }));
    }
  }

  /** Packets that arrived before the link was lost are still handed out. */
  async receive(): Promise<Uint8Array> {
    for (;;) {
      const packet = this.received.shift();
      if (packet) return packet;
      const arrival = new Promise<void>((resolve) => {
        this.onPacket = resolve;
      });
      await this.wait(arrival, this.options.replyTimeoutMs);
    }
  }

  read(uuid: string): Promise<Uint8Array> {
    return this.operate(() => this.connection.read(this.require(uuid)));
  }

  /** Pauses, then discards whatever was received. */
  async settle(delayMs: number = SETTLE_MS): Promise<void> {
    let stopTimer = (): void => {};
    const pause = new Promise<void>((resolve) => {
      stopTimer = this.timer(delayMs, resolve);
    });
    await this.wait(pause).finally(stopTimer);
    this.received = [];
  }

  /** Waits for something else, such as the diver, for as long as the link lasts. */
  wait<T>(promise: Promise<T>, timeoutMs?: number): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      const finish = (): void => {
        stopTimer?.();
        this.waits.delete(fail);
      };
      const fail = (error: unknown): void => {
        finish();
        reject(error);
      };
      const stopTimer = timeoutMs ? this.timer(timeoutMs, () => fail(new ComputerError('timeout'))) : null;
      this.waits.add(fail);
      promise.then((value) => {
        finish();
        resolve(value);
      }, fail);
      if (this.ended) fail(this.ended);
    });
  }

  private get timer(): Timer {
    return this.options.timer ?? realTimer;
  }

  private readonly cancel = (): void => {
    this.received = [];
    this.end(new ComputerError('cancelled'));
  };

  private end(error: ComputerError): void {
    this.ended ??= error;
    for (const fail of this.waits) fail(this.ended);
  }

  private accept(packet: Uint8Array): void {
    if (this.ended) return;
    this.received.push(packet);
    this.onPacket?.();
    if (this.channel.profile.credits && --this.credits === CREDITS.low) {
      this.grantCredits().catch((error: ComputerError) => this.end(error));
    }
  }

  private async grantCredits(): Promise<void> {
    const { credits } = this.channel.profile;
    if (!credits) return;
    const grant = Uint8Array.of(CREDITS.full - this.credits);
    this.credits = CREDITS.full;
    await this.operate(() => this.connection.write(this.require(credits.write), grant, { withResponse: true }));
  }

  /** Runs operations in turn, since Bluetooth stacks refuse one while another is under way. */
  private operate<T>(operation: () => Promise<T>): Promise<T> {
    const run = async (): Promise<T> => {
      if (this.ended) throw this.ended;
      try {
        return await this.wait(operation(), OPERATION_TIMEOUT_MS);
      } catch (error) {
        throw error instanceof ComputerError ? error : new ComputerError('disconnected', undefined, error);
      }
    };
    const result = this.lastOperation.then(run, run);
    this.lastOperation = result;
    return result;
  }

  private require(uuid: string): Characteristic {
    const { service } = this.channel.profile;
    const found = this.connection.characteristics.find((each) => each.service === service && each.uuid === uuid);
    ensure(found, 'unsupported', `it lacks characteristic ${uuid}`);
    return found;
  }
}
