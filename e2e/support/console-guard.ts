import type { BrowserContext } from '@playwright/test';

/** Chromium logs every refused or unanswered request. Those are part of working offline and of showing errors. */
const ALWAYS_ALLOWED = [
  /^Failed to load resource: net::ERR_/,
  /^Failed to load resource: the server responded with a status of 4\d\d.*\/(api|media)\//,
  /^WebSocket connection to .* failed/,
];

export interface ConsoleGuard {
  watch(context: BrowserContext): void;
  /** Declares an error that the test provokes on purpose. */
  allow(pattern: RegExp): void;
  unexpected(): string[];
}

export function createConsoleGuard(): ConsoleGuard {
  const allowed = [...ALWAYS_ALLOWED];
  const errors: string[] = [];
  return {
    watch(context) {
      context.on('weberror', (failure) => errors.push(failure.error().stack || failure.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
      });
    },
    allow: (pattern) => void allowed.push(pattern),
    unexpected: () => errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
  };
}
