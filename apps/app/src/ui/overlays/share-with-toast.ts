import { shareText } from '../../platform/share/index.ts';
import { errorMessage } from '../states/error-state.tsx';
import { toast } from './overlay-store.ts';

/** Opens the share sheet. Where there is none the text is copied, and `copiedMessage` says so. */
export function shareWithToast(text: string, copiedMessage: string): Promise<void> {
  return shareText(text).then(
    (how) => (how === 'copied' ? toast(copiedMessage) : undefined),
    (error: unknown) => toast(errorMessage(error), { tone: 'danger' }),
  );
}
