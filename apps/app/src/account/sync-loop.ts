import { createStore, type StoreApi } from 'zustand/vanilla';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;

export interface SyncStatus {
  running: boolean;
  /** Why the last attempt failed. It is tried again by itself. */
  failure: Error | null;
}

/** Runs one piece of background work whenever asked, never twice at once, and again with growing pauses if it fails. */
export class SyncLoop {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({ running: false, failure: null }));
  readonly #work: () => Promise<void>;
  #running: Promise<void> | null = null;
  #requested = false;
  #enabled = false;
  #retryMs = FIRST_RETRY_MS;
  #retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(work: () => Promise<void>) {
    this.#work = work;
  }

  /** A loop is enabled while the device is online and its sign-in is accepted. */
  setEnabled(enabled: boolean): void {
    this.#enabled = enabled;
    clearTimeout(this.#retryTimer);
    this.status.setState({ failure: null });
    void this.request();
  }

  /** Settles once a run that started after this call has ended. A failure shows in `status`. */
  request(): Promise<void> {
    if (!this.#enabled) return Promise.resolve();
    this.#requested = true;
    this.#running ??= Promise.resolve().then(() => this.#run());
    return this.#running;
  }

  async #run(): Promise<void> {
    this.status.setState({ running: true });
    while (this.#requested && this.#enabled) {
      this.#requested = false;
      clearTimeout(this.#retryTimer);
      try {
        await this.#work();
        this.#retryMs = FIRST_RETRY_MS;
        this.status.setState({ failure: null });
      } catch (error) {
        if (this.#enabled) this.#retryLater(error);
      }
    }
    this.#running = null;
    this.status.setState({ running: false });
  }

  #retryLater(error: unknown): void {
    this.status.setState({ failure: error instanceof Error ? error : new Error(String(error)) });
    this.#retryTimer = setTimeout(() => void this.request(), this.#retryMs);
    this.#retryMs = Math.min(this.#retryMs * 2, LONGEST_RETRY_MS);
  }
}
