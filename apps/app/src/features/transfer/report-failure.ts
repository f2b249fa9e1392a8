import { errorMessage, toast } from '../../ui/index.ts';

export function reportFailure(error: unknown): void {
  toast(errorMessage(error), { tone: 'danger' });
}
