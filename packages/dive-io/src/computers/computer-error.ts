import { AppError } from '@scuba-social/core/errors';

const WORDING = {
  unreachable: 'The computer could not be reached. Put it in Bluetooth mode, keep it close and try again.',
  timeout: 'The computer stopped answering. Wake it, keep it close and try again.',
  disconnected: 'The connection to the computer was lost. Keep it close and try again.',
  protocol: 'The computer sent something unexpected. Try again.',
  cancelled: 'The download was cancelled.',
  pin_refused: 'The computer refused the PIN. Check the digits on its screen and try again.',
  unsupported: 'This computer is not supported.',
  damaged: 'The data is damaged.',
  gone: 'The computer no longer holds this dive.',
} as const;

/** `damaged` and `gone` concern one dive, and a download goes on after them. The others end the session. */
export type ComputerFailure = keyof typeof WORDING;

export class ComputerError extends AppError {
  readonly failure: ComputerFailure;

  constructor(failure: ComputerFailure, detail?: string, cause?: unknown) {
    const message = detail ? `${WORDING[failure]} (${detail})` : WORDING[failure];
    super(failure === 'damaged' ? 'invalid_input' : 'unavailable', message, { cause });
    this.failure = failure;
  }
}

export function isFailure(error: unknown, ...failures: ComputerFailure[]): error is ComputerError {
  return error instanceof ComputerError && failures.includes(error.failure);
}

export function ensure(condition: unknown, failure: ComputerFailure, detail: string): asserts condition {
  if (!condition) throw new ComputerError(failure, detail);
}
