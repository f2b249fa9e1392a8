import { AppError } from '@scuba-social/core/errors';

export type BluetoothProblem = 'unsupported' | 'denied' | 'off' | 'location_off';

/** The message says how to solve the problem on this platform. */
export class BluetoothError extends AppError {
  readonly problem: BluetoothProblem;

  constructor(problem: BluetoothProblem, message: string) {
    super(problem === 'denied' ? 'not_allowed' : 'unavailable', message);
    this.problem = problem;
  }
}
