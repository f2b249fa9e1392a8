import { ComputerError } from '@scuba-social/dive-io/computers';

export const CONNECT_TIMEOUT_MS = 30_000;

/** Waits for a step of connecting. Neither iOS nor a browser ever gives up on a device that is out of reach. */
export function whileConnecting<T>(step: Promise<T>, signal: AbortSignal, timeoutMs = CONNECT_TIMEOUT_MS): Promise<T> {
  let cancel = (): void => {};
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<T>((resolve, reject) => {
    cancel = () => reject(new ComputerError('cancelled'));
    timer = setTimeout(() => reject(new ComputerError('unreachable')), timeoutMs);
    signal.addEventListener('abort', cancel);
    if (signal.aborted) cancel();
    step.then(resolve, (cause) => reject(new ComputerError('unreachable', undefined, cause)));
  }).finally(() => {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancel);
  });
}
