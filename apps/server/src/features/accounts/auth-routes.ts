import {
  forgotPasswordSchema,
  linkTokenSchema,
  type NewSession,
  newSessionSchema,
  phoneCodeRequestSchema,
  phoneSignInSchema,
  resetPasswordSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  type Transport,
  transportSchema,
} from '@scuba-social/core/accounts';
import { idSchema } from '@scuba-social/core/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { type Api, anyone, anyoneOrSignedIn, signedIn } from '../../access/index.ts';
import { peerKey, type RateLimit, type Services } from '../../infra/index.ts';
import {
  confirmEmail,
  requestConfirmation,
  requestReset,
  resetPassword,
  signUpWithEmail,
  verifyPassword,
} from './email-accounts.ts';
import { SIGN_IN_LIMITS } from './limits.ts';
import { requireMobileNumber, sendPhoneCode, verifyPhoneCode } from './phone-accounts.ts';
import { requireMe } from './profile.ts';
import { sessionCookies } from './session-cookies.ts';
import { endSession, renewSession, startSession } from './sessions.ts';

const withTransport = { transport: transportSchema.default('cookie') };
const signsIn = { access: anyone, response: newSessionSchema };

export function addAuthRoutes(api: Api, services: Services): void {
  const { db, config, limiter } = services;

  const countPeer = (limit: RateLimit, request: FastifyRequest): Promise<void> =>
    limiter.consume(limit, peerKey(request.ip));

  async function signIn(userId: string, transport: Transport, reply: FastifyReply): Promise<NewSession> {
    const { sessionId, token } = await startSession(services, userId);
    const me = await requireMe(db, userId);
    if (transport === 'bearer') return { sessionId, me, token };
    reply.header('set-cookie', sessionCookies(token, config.publicUrl));
    return { sessionId, me };
  }

  api.post(
    '/auth/sign-up',
    { summary: 'Create an account and sign in', ...signsIn, body: signUpSchema.extend(withTransport) },
    async ({ body, request, reply }) => {
      // Whoever runs a server on their own machine may make as many accounts as they like.
      if (config.reachable) await countPeer(SIGN_IN_LIMITS.signUpsByPeer, request);
      return signIn(await signUpWithEmail(services, body.email, body.password), body.transport, reply);
    },
  );

  api.post(
    '/auth/sign-in',
    { summary: 'Sign in with e-mail and password', ...signsIn, body: signInSchema.extend(withTransport) },
    async ({ body, request, reply }) => {
      await countPeer(SIGN_IN_LIMITS.attemptsByPeer, request);
      return signIn(await verifyPassword(services, body.email, body.password), body.transport, reply);
    },
  );

  api.post(
    '/auth/phone/send-code',
    {
      summary: 'Text a one-time code',
      access: anyone,
      body: phoneCodeRequestSchema,
      response: z.object({ phone: z.string() }),
    },
    async ({ body, request }) => {
      const phone = requireMobileNumber(body.phone);
      await countPeer(SIGN_IN_LIMITS.textsByPeer, request);
      await sendPhoneCode(services, phone);
      return { phone: formatIncompletePhoneNumber(phone) };
    },
  );

  api.post(
    '/auth/phone/sign-in',
    {
      summary: 'Sign in with a code; a new number gets an account',
      ...signsIn,
      body: phoneSignInSchema.extend(withTransport),
    },
    async ({ body, request, reply }) => {
      await countPeer(SIGN_IN_LIMITS.attemptsByPeer, request);
      return signIn(await verifyPhoneCode(services, requireMobileNumber(body.phone), body.code), body.transport, reply);
    },
  );

  api.post(
    '/auth/forgot-password',
    { summary: 'Mail a reset link, if the address has an account', access: anyone, body: forgotPasswordSchema },
    async ({ body, request }) => {
      await countPeer(SIGN_IN_LIMITS.mailsByPeer, request);
      await requestReset(services, body.email);
    },
  );

  api.post(
    '/auth/reset-password',
    {
      summary: 'Set a password, sign out everywhere, and sign in',
      ...signsIn,
      body: resetPasswordSchema.extend(withTransport),
    },
    async ({ body, request, reply }) => {
      await countPeer(SIGN_IN_LIMITS.attemptsByPeer, request);
      return signIn(await resetPassword(services, body.token, body.password), body.transport, reply);
    },
  );

  api.post(
    '/auth/send-confirmation',
    { summary: 'Mail a new confirmation link', access: signedIn },
    async ({ viewer, request }) => {
      await countPeer(SIGN_IN_LIMITS.mailsByPeer, request);
      await requestConfirmation(services, viewer.userId);
    },
  );

  api.post(
    '/auth/confirm-email',
    { summary: 'Confirm an address', access: anyone, body: z.object({ token: linkTokenSchema }) },
    ({ body }) => confirmEmail(services, body.token),
  );

  api.get(
    '/auth/session',
    { summary: 'Read the sign-in, and renew it', access: signedIn, response: sessionSchema },
    async ({ viewer: { sessionId, userId } }) => {
      await renewSession(services, sessionId);
      return { sessionId, me: await requireMe(db, userId) };
    },
  );

  api.post(
    '/auth/sign-out',
    {
      summary: "End the named session, or else the caller's",
      access: anyoneOrSignedIn,
      body: z.object({ sessionId: idSchema.optional() }).nullish(),
    },
    async ({ body, viewer }) => {
      const sessionId = body?.sessionId ?? viewer?.sessionId;
      if (sessionId) await endSession(services, sessionId);
    },
  );
}
