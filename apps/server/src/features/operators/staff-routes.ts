import { idSchema } from '@scuba-social/core/common';
import {
  INVITATION_LIFE_DAYS,
  invitationKeySchema,
  invitationSchema,
  inviteInputSchema,
  memberSchema,
  membershipSchema,
  sentInvitationSchema,
} from '@scuba-social/core/operators';
import { z } from 'zod';
import { type Api, signedIn } from '../../access/index.ts';
import { DAY_S, type Mail, type RateLimit, type Services, transact } from '../../infra/index.ts';
import { listMemberships, operatorMember, operatorOwner, operatorParams } from './members.ts';
import {
  acceptInvitation,
  inviteStaff,
  listInvitations,
  listMembers,
  listSentInvitations,
  removeStaff,
  requireInvitation,
  useUpInvitation,
  withdrawInvitation,
} from './staff.ts';

const INVITATIONS: RateLimit = {
  name: 'staff-invitations',
  max: 30,
  windowS: DAY_S,
  message: 'You can send 30 invitations a day. Try again tomorrow.',
};

/** It leaves out the shop's name, so that it cannot carry a stranger's words to an address. */
function invitationMail(to: string, url: string): Mail {
  return {
    to,
    subject: 'A dive shop has invited you to its team',
    text: [
      'A dive shop on Scuba Diving Social has invited you to join its staff. Open this link to see which, and to answer:',
      url,
      `The link works once, for ${INVITATION_LIFE_DAYS} days. If you were not expecting it, ignore this e-mail.`,
    ].join('\n\n'),
  };
}

export function addStaffRoutes(api: Api, services: Services): void {
  const { db, clock, config, limiter, log, providers } = services;

  /** The owner is given the link either way, so a failure is reported to them and not retried. */
  async function tryMail(mail: Mail): Promise<boolean> {
    try {
      await providers.mail?.send(mail);
      return providers.mail !== null;
    } catch (error) {
      log.warn({ err: error }, 'A staff invitation could not be mailed');
      return false;
    }
  }

  api.get(
    '/me/memberships',
    {
      summary: 'The shops that you own or work at, and those that have invited you',
      access: signedIn,
      response: z.object({ memberships: z.array(membershipSchema), invitations: z.array(invitationSchema) }),
    },
    async ({ viewer }) => ({
      memberships: await listMemberships(db, viewer.userId),
      invitations: await listInvitations(db, viewer.userId, clock.now()),
    }),
  );

  api.get(
    '/operators/:operatorId/members',
    { summary: 'The team', access: operatorMember, params: operatorParams, response: z.array(memberSchema) },
    ({ params }) => listMembers(db, params.operatorId),
  );

  api.delete(
    '/operators/:operatorId/members/:userId',
    {
      summary: 'Remove someone from the staff',
      access: operatorOwner,
      params: operatorParams.extend({ userId: idSchema }),
    },
    ({ params }) => transact(db, (tx) => removeStaff(tx, services, params.operatorId, params.userId)),
  );

  api.delete(
    '/me/memberships/:shopId',
    { summary: 'Leave a shop’s staff', access: signedIn, params: z.object({ shopId: idSchema }) },
    ({ viewer, params }) => transact(db, (tx) => removeStaff(tx, services, params.shopId, viewer.userId)),
  );

  api.get(
    '/operators/:operatorId/invitations',
    {
      summary: 'Invitations that await an answer',
      access: operatorOwner,
      params: operatorParams,
      response: z.array(sentInvitationSchema),
    },
    ({ params }) => listSentInvitations(db, params.operatorId, clock.now()),
  );

  api.post(
    '/operators/:operatorId/invitations',
    {
      summary: 'Invite someone to the staff',
      access: operatorOwner,
      params: operatorParams,
      body: inviteInputSchema,
      response: z.object({ id: idSchema, url: z.string(), mailed: z.boolean() }),
      status: 201,
    },
    async ({ params, body }) => {
      await limiter.consume(INVITATIONS, params.operatorId);
      const { id, token } = await transact(db, (tx) => inviteStaff(tx, services, params.operatorId, body));
      const url = `${config.publicUrl}/staff-invitation?token=${token}`;
      return { id, url, mailed: await tryMail(invitationMail(body.email, url)) };
    },
  );

  api.delete(
    '/operators/:operatorId/invitations/:id',
    { summary: 'Withdraw an invitation', access: operatorOwner, params: operatorParams.extend({ id: idSchema }) },
    ({ params }) => withdrawInvitation(db, params.operatorId, params.id),
  );

  // The key travels in a body, which keeps a token out of request logs.
  const answering = { access: signedIn, body: invitationKeySchema, response: invitationSchema };
  api.post('/invitations/read', { summary: 'See which shop an invitation is from', ...answering }, ({ viewer, body }) =>
    requireInvitation(db, viewer.userId, body, clock.now()),
  );
  api.post('/invitations/accept', { summary: 'Join a shop’s staff', ...answering }, ({ viewer, body }) =>
    transact(db, (tx) => acceptInvitation(tx, services, viewer.userId, body)),
  );
  api.post('/invitations/decline', { summary: 'Decline an invitation', ...answering }, ({ viewer, body }) =>
    transact(db, (tx) => useUpInvitation(tx, services, viewer.userId, body)),
  );
}
