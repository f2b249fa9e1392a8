import type { MePatch } from '@scuba-social/core/accounts';
import { updateMe } from '../../../session/index.ts';
import { errorMessage, toast } from '../../../ui/index.ts';

/** Takes effect at once, with or without a connection. */
export function saveSetting(patch: MePatch): void {
  updateMe(patch).catch((error: unknown) => toast(errorMessage(error), { tone: 'danger' }));
}
