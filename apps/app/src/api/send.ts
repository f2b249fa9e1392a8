import { AppError, errorBodySchema } from '@scuba-social/core/errors';
import { authHeaders, findIdentity } from './identity.ts';

/** How long the server may take to start answering. Most writes may be large: a photo on a boat's connection. */
const TIMEOUT_MS = { small: 20_000, large: 120_000 };
const SMALL_WRITE = /\/api\/(auth\/|me$)/;

async function fetchInTime(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const small = request.method === 'GET' || SMALL_WRITE.test(request.url);
  const timer = setTimeout(abort, small ? TIMEOUT_MS.small : TIMEOUT_MS.large);
  if (request.signal.aborted) abort();
  request.signal.addEventListener('abort', abort);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch (cause) {
    throw new AppError('unavailable', undefined, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** A failure not in our shape came from something in between, such as a proxy or a hotel's sign-in page. */
async function failureOf(response: Response): Promise<AppError> {
  const body = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (!body.success) return new AppError(response.status === 413 ? 'too_large' : 'unavailable');
  const { code, message, fields } = body.data.error;
  return new AppError(code, message, { fields });
}

/** Sends a request for an account (the signed-in one by default), and throws every failure as an `AppError`. */
export async function send(request: Request, accountId?: string): Promise<Response> {
  const sender = findIdentity();
  for (const [name, value] of Object.entries(authHeaders(accountId))) request.headers.set(name, value);

  const response = await fetchInTime(request);
  const isPage = response.headers.get('content-type')?.startsWith('text/html');
  if (response.ok && !isPage) return response;

  const failure = await failureOf(response);
  const sentAsSignedIn = accountId === undefined || accountId === sender?.accountId;
  if (failure.code === 'unauthenticated' && sentAsSignedIn) sender?.onRefused();
  throw failure;
}
