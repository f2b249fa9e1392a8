import { linkTokenSchema, type NewSession } from '@scuba-social/core/accounts';
import { AppError } from '@scuba-social/core/errors';
import { api, connection, dataOf } from '../../../api/index.ts';
import { beginSession, refreshSessionInBackground } from '../../../session/index.ts';

interface EmailCredentials {
  email: string;
  password: string;
}

const { transport } = connection;

async function enter(call: Promise<{ data?: NewSession }>): Promise<void> {
  await beginSession(await dataOf(call));
}

export function signUp(credentials: EmailCredentials): Promise<void> {
  return enter(api.POST('/api/auth/sign-up', { body: { ...credentials, transport } }));
}

export function signIn(credentials: EmailCredentials): Promise<void> {
  return enter(api.POST('/api/auth/sign-in', { body: { ...credentials, transport } }));
}

/** Returns the number as the server read it. */
export async function sendPhoneCode(phone: string): Promise<string> {
  return (await dataOf(api.POST('/api/auth/phone/send-code', { body: { phone } }))).phone;
}

export function signInWithCode(credentials: { phone: string; code: string }): Promise<void> {
  return enter(api.POST('/api/auth/phone/sign-in', { body: { ...credentials, transport } }));
}

/** A link that an e-mail program cut short gets words of its own, since no field could show the fault. */
function requireLinkToken(token: string | undefined): string {
  const checked = linkTokenSchema.safeParse(token ?? '');
  if (!checked.success) throw new AppError('invalid_input', checked.error.issues[0]?.message);
  return checked.data;
}

export async function resetPassword(token: string | undefined, password: string): Promise<void> {
  await enter(api.POST('/api/auth/reset-password', { body: { token: requireLinkToken(token), password, transport } }));
}

export async function confirmEmail(token: string | undefined): Promise<void> {
  await api.POST('/api/auth/confirm-email', { body: { token: requireLinkToken(token) } });
  refreshSessionInBackground();
}
