import { AppError } from '@scuba-social/core/errors';

/** The body of a reply. Failures are thrown, so the `error` that openapi-fetch's types allow never arrives. */
export async function dataOf<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  try {
    return (await call).data as Data;
  } catch (cause) {
    // The connection can also drop while the body is being read.
    throw cause instanceof AppError ? cause : new AppError('unavailable', undefined, { cause });
  }
}
