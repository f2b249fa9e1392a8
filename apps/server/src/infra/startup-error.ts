/** The server cannot start, for a reason that whoever runs it can mend. The message is shown without a stack. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
