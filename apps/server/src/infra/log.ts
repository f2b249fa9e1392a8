import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string | undefined;
  cause?: LoggedError | undefined;
}

/** Only these fields: drivers and SDKs attach rows, requests and credentials to their errors. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** A request is logged by its route's pattern, since paths and query strings can hold tokens. */
function describeRequest(request: { method: string; routeOptions?: { url?: string } }): object {
  return { method: request.method, route: request.routeOptions?.url };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, req: describeRequest },
      redact: ['password', 'token', 'secret', 'authorization', 'cookie'].flatMap((key) => [key, `*.${key}`]),
    },
    destination,
  );
}
