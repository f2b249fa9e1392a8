import { AppError } from '@scuba-social/core/errors';
import { Platform } from 'react-native';
import { serverUrl } from '../api/index.ts';
import { isOnline } from '../platform/network/index.ts';

interface TelemetryEvent {
  kind: 'crash' | 'event';
  name: string;
  detail?: string;
}

const BATCH_DELAY_MS = 10_000;
const MAX_BATCH = 20;
const MAX_NAME_LENGTH = 200;
const MAX_DETAIL_LENGTH = 4_000;

let batch: TelemetryEvent[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;
let lastScreen: string | undefined;
const reportedCrashes = new Set<string>();

/** Best effort by design: what cannot be sent is dropped, and the user never hears of it. */
function flush(): void {
  clearTimeout(timer);
  timer = undefined;
  const body = JSON.stringify({ platform: Platform.OS, events: batch });
  batch = [];
  if (!isOnline()) return;
  const headers = { 'content-type': 'application/json' };
  fetch(`${serverUrl}/api/telemetry`, { method: 'POST', headers, body }).catch(() => undefined);
}

function record(event: TelemetryEvent): void {
  batch.push(event);
  if (event.kind === 'crash' || batch.length >= MAX_BATCH) flush();
  else timer ??= setTimeout(flush, BATCH_DELAY_MS);
}

/** Only the screen's name is sent, since its parameters may hold an id or a token. */
export function reportScreenView(screen: string): void {
  if (screen !== lastScreen) record({ kind: 'event', name: 'screen_view', detail: screen });
  lastScreen = screen;
}

/** Reports each distinct crash once a run. An AppError is an expected failure, not a crash. */
export function reportCrash(error: unknown): void {
  const name = String(error).slice(0, MAX_NAME_LENGTH);
  if (error instanceof AppError || reportedCrashes.has(name)) return;
  reportedCrashes.add(name);
  record({
    kind: 'crash',
    name,
    detail: error instanceof Error ? error.stack?.slice(0, MAX_DETAIL_LENGTH) : undefined,
  });
}

export function reportUncaughtErrors(): void {
  if (Platform.OS === 'web') {
    window.addEventListener('error', (event) => reportCrash(event.error ?? event.message));
    window.addEventListener('unhandledrejection', (event) => reportCrash(event.reason));
    return;
  }
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportCrash(error);
    handle(error, isFatal);
  });
}
