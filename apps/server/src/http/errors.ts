import { AppError, ERRORS, type ErrorBody } from '@scuba-social/core/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

const MAX_FIELDS = 50;
/** From the file system, and from PostgreSQL. */
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** PostgreSQL's codes for a lost connection, a restart and too many clients, and the system's for no listener. */
const DATABASE_DOWN = /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET)$/;
/** pg gives these no code. */
const POOL_FAILURE = /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;
/** Text with a NUL, or a number or date out of range, that a schema let through. */
const UNSTORABLE_VALUE = /^(22021|22P05|22003|22007|22008)$/;

function describeBytes(bytes: number): string {
  return bytes >= 1024 ** 2 ? `${Math.round(bytes / 1024 ** 2)} MB` : `${Math.round(bytes / 1024)} kB`;
}

function toAppError(error: unknown, request: FastifyRequest): AppError {
  if (error instanceof AppError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.slice(0, MAX_FIELDS).toReversed();
    const fields = issues.map((issue) => [issue.instancePath.slice(1).replaceAll('/', '.'), issue.message]);
    return new AppError('invalid_input', undefined, { fields: Object.fromEntries(fields) });
  }
  const { code = '', statusCode = 500, syscall, message } = error as NodeJS.ErrnoException & { statusCode?: number };
  if (statusCode === 413) {
    return new AppError(
      'too_large',
      `That is larger than the limit of ${describeBytes(request.routeOptions.bodyLimit)}.`,
    );
  }
  // Fastify's own refusals (broken JSON, an unknown content type) say what is wrong. A provider's 4xx is our fault.
  if (statusCode < 500 && String(code).startsWith('FST_')) return new AppError('invalid_input', message);
  if (request.raw.readableAborted || UNSTORABLE_VALUE.test(code)) return new AppError('invalid_input');
  if (DISK_FULL.test(code)) return new AppError('storage_full');
  const unreachable = DATABASE_DOWN.test(code) || syscall === 'connect' || POOL_FAILURE.test(message);
  return new AppError(unreachable ? 'unavailable' : 'internal');
}

/** The one place where a failure becomes an HTTP answer. What was not meant for users is logged, and not sent. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message, fields } = toAppError(error, request);
  const { status } = ERRORS[code];
  if (status >= 500 && code !== 'not_set_up') request.log.error({ err: error, req: request }, 'A request failed');
  return reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: { code, message, fields } } satisfies ErrorBody);
}
