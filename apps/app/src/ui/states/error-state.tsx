import { AppError } from '@scuba-social/core/errors';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { isOnline } from '../../platform/network/index.ts';
import { Button } from '../basics/button.tsx';
import { EmptyState } from './empty-state.tsx';
import { OFFLINE_MESSAGE } from './offline-notice.tsx';

/** The words for a failure. Only an AppError's message is fit to show. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof AppError)) return 'Something went wrong. Try again.';
  return error.code === 'unavailable' && !isOnline() ? OFFLINE_MESSAGE : error.message;
}

/** Whether a link leads nowhere: its record is gone, or its id is malformed. Retry would not help. */
export function isMissing(error: unknown): boolean {
  return error instanceof AppError && ['not_found', 'invalid_input'].includes(error.code);
}

interface ErrorStateProps {
  error?: unknown;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ error, title = "That didn't load", onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={LifeBuoy} title={title} message={errorMessage(error)}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
