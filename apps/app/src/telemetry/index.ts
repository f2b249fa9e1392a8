import { AppError } from '@scuba-social/core/errors';
import { TELEMETRY_LIMITS, type TelemetryEntry } from '@scuba-social/core/telemetry';
import Constants from 'expo-constants';
import { AppState, Platform } from 'react-native';
import { serverUrl } from '../api/index.ts';
import { isOnline } from '../platform/network/index.ts';

/** Long enough to stay within the server's hourly limit. */
const BATCH_DELAY_MS = 60_000;

let entries: TelemetryEntry[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;
let screen: string | undefined;
const reportedCrashes = new Set<string>();

/** Best effort by design: what cannot be sent is dropped, and the user never hears of it. */
function flush(): void {
  clearTimeout(timer);
  timer = undefined;
  const batch = { platform: Platform.OS, appVersion: Constants.expoConfig?.version ?? '', entries };
  entries = [];
  if (batch.entries.length === 0 || !isOnline()) return;
  const headers = { 'content-type': 'application/json' };
  const request = { method: 'POST', headers, body: JSON.stringify(batch), keepalive: true };
  fetch(`${serverUrl}/api/telemetry`, request).catch(() => undefined);
}

function record(entry: TelemetryEntry): void {
  entries.push(entry);
  if (entry.kind === 'crash' || entries.length >= TELEMETRY_LIMITS.entries) flush();
  else timer ??= setTimeout(flush, BATCH_DELAY_MS);
}

/** Only the screen's name is sent, since its parameters may hold an id or a token. */
export function reportScreenView(name: string): void {
  if (name !== screen) record({ kind: 'event', name: 'screen_view', properties: { screen: name } });
  screen = name;
}

/** Reports each distinct crash once a run. An AppError is an expected failure, not a crash. */
export function reportCrash(error: unknown): void {
  const message = String(error).slice(0, TELEMETRY_LIMITS.messageLength);
  if (error instanceof AppError || reportedCrashes.has(message)) return;
  reportedCrashes.add(message);
  const stack = error instanceof Error ? error.stack?.slice(0, TELEMETRY_LIMITS.stackLength) : undefined;
  record({ kind: 'crash', message, stack, screen });
}

/** Reports errors that nothing caught, and sends what waits when the app leaves the screen. */
export function startTelemetry(): void {
  AppState.addEventListener('change', flush);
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
