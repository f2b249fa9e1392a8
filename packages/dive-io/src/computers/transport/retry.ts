import { isFailure } from '../computer-error.ts';

interface RetryPolicy {
  repeats: number;
  /** Brings both ends back in step. */
  recover(): Promise<void>;
}

/** Repeats a request after silence or a garbled reply. Only for protocols in which asking twice is safe. */
export async function withRetries<T>(policy: RetryPolicy, request: () => Promise<T>): Promise<T> {
  for (let repeated = 0; ; repeated++) {
    try {
      return await request();
    } catch (error) {
      if (repeated === policy.repeats || !isFailure(error, 'timeout', 'protocol')) throw error;
      await policy.recover();
    }
  }
}
