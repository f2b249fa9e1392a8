import type { IncomingHttpHeaders } from 'node:http';
import { AppError } from '@scuba-social/core/errors';

/**
 * A browser attaches its cookie whichever page asks, so a write or a socket with no bearer header must come from one
 * of our pages. Browsers name the origin on all of those; a request that names none is not from a page.
 */
export function requireOwnOrigin(request: { method: string; headers: IncomingHttpHeaders }, publicUrl: string): void {
  const { authorization, origin, host, upgrade } = request.headers;
  const onlyReads = (request.method === 'GET' || request.method === 'HEAD') && upgrade === undefined;
  if (onlyReads || authorization !== undefined || origin === undefined) return;
  const ours = [publicUrl, `https://${host}`, ...(publicUrl.startsWith('http:') ? [`http://${host}`] : [])];
  if (!ours.includes(origin)) throw new AppError('not_allowed');
}
