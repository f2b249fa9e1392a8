import Constants from 'expo-constants';
import type { Connection } from './connection-types.ts';

const DEVELOPMENT_PORT = 8080;

/** React Native's WebSocket takes headers as a third argument, which the DOM's types do not know. */
type SocketWithHeaders = new (url: string, protocols: null, options: { headers: Record<string, string> }) => WebSocket;

function requireServerUrl(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return new URL(configured).origin;
  if (!__DEV__) throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set to the address of its server.');
  // A development build looks for the server on the computer that serves its JavaScript.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

export const connection: Connection = {
  serverUrl: requireServerUrl(),
  transport: 'bearer',
  hasCookie: () => false,
  dropCookie() {},
  openSocket: (url, headers) => new (WebSocket as unknown as SocketWithHeaders)(url, null, { headers }),
};
