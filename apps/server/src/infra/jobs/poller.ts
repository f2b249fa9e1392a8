export interface Poller {
  /** Cuts the current or the next pause short. */
  wake(): void;
  /** Resolves once the step under way has ended. */
  stop(): Promise<void>;
}

/** Repeats `step` at once while it finds work, and otherwise after `pauseMs`. */
export function startPoller(step: () => Promise<boolean>, pauseMs: number, onError: (error: unknown) => void): Poller {
  let stopped = false;
  let wake = (): void => {};

  async function loop(): Promise<void> {
    while (!stopped) {
      const woken = new Promise<void>((resolve) => {
        wake = resolve;
      });
      if (await step().catch(onError)) continue;
      const timer = setTimeout(wake, pauseMs);
      await woken;
      clearTimeout(timer);
    }
  }

  const finished = loop();
  return {
    wake: () => wake(),
    stop() {
      stopped = true;
      wake();
      return finished;
    },
  };
}
