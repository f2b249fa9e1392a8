const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_LIMIT_MS = 20_000;

/**
 * Starts a service, closes it on Ctrl-C or a request to terminate, and exits. A repeated signal does not hurry it:
 * under npm one Ctrl-C arrives twice.
 */
export async function runUntilSignalled(
  start: (signalled: AbortSignal) => Promise<{ close(): Promise<void> }>,
): Promise<never> {
  const stop = new AbortController();
  const stopped = new Promise((resolve) => stop.signal.addEventListener('abort', resolve));
  for (const signal of STOP_SIGNALS) process.on(signal, () => stop.abort());
  void stopped.then(() => setTimeout(giveUp, STOP_LIMIT_MS));

  const service = await start(stop.signal);
  await stopped;
  await service.close();
  process.exit();
}

function giveUp(): never {
  console.error(`error: still busy after ${STOP_LIMIT_MS / 1000} seconds; stopping anyway`);
  process.exit(1);
}
