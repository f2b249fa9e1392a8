/** How long work may hold the thread before a screen gets its turn. */
const SLICE_MS = 25;

/** How the caller follows long work, and stops it. */
export interface Watch {
  /** Aborting rejects with an error named `AbortError`. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

export type Pace = (done: number) => Promise<void>;

/** Await the result between steps of work. It reports progress, lets the screen draw, and throws once cancelled. */
export function makePace({ signal, onProgress }: Watch): Pace {
  let sliceEnd = Date.now() + SLICE_MS;
  return async (done) => {
    if (Date.now() >= sliceEnd) {
      onProgress?.(done);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceEnd = Date.now() + SLICE_MS;
    }
    // React Native's signals have no `throwIfAborted`.
    if (signal?.aborted) throw Object.assign(new Error('The work was cancelled.'), { name: 'AbortError' });
  };
}

/** A watch on one stage of the work, whose whole progress counts as `from` to `to`. */
export function stageOf({ signal, onProgress }: Watch, from: number, to: number): Watch {
  return { signal, onProgress: (done) => onProgress?.(from + done * (to - from)) };
}
