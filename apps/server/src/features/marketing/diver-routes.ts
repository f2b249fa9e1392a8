import { idSchema, tokenSchema } from '@scuba-social/core/common';
import { placementQuerySchema, placementSchema, shopNewsSchema } from '@scuba-social/core/marketing';
import { dayIn } from '@scuba-social/core/offerings';
import { z } from 'zod';
import { type Api, anyone, anyoneOrSignedIn, createApi, signedIn } from '../../access/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import { operatorParams, requireOperator } from '../operators/index.ts';
import { listShopNews, requireMailLink, setConsent } from './consents.ts';
import { choosePlacements, recordClick, recordView } from './placements.ts';
import { countVisit } from './results.ts';

export function addPlacementRoutes(api: Api, services: Services): void {
  const params = z.object({ campaignId: idSchema });

  api.get(
    '/placements',
    {
      summary: 'The paid placements for a list',
      access: anyoneOrSignedIn,
      query: placementQuerySchema,
      response: z.array(placementSchema),
    },
    ({ viewer, query }) => choosePlacements(services, viewer, query),
  );

  api.post(
    '/placements/:campaignId/view',
    { summary: 'Say that a placement was shown', access: signedIn, params },
    ({ viewer, params }) => recordView(services, viewer, params.campaignId),
  );

  api.post(
    '/placements/:campaignId/click',
    { summary: 'Say that a placement was opened', access: signedIn, params },
    ({ viewer, params }) => recordClick(services, viewer, params.campaignId),
  );
}

export function addShopNewsRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/me/shop-news',
    { summary: 'Which shops may e-mail you', access: signedIn, response: z.array(shopNewsSchema) },
    ({ viewer }) => listShopNews(db, viewer.userId),
  );

  api.put(
    '/me/shop-news/:operatorId',
    {
      summary: 'Opt in to or out of a shop’s e-mail',
      access: signedIn,
      params: operatorParams,
      body: shopNewsSchema.pick({ optedIn: true }),
    },
    async ({ viewer, params, body }) => {
      await requireOperator(db, params.operatorId);
      await setConsent(db, clock, { ...params, ...body, userId: viewer.userId });
    },
  );
}

/** What a message links to. Its token is the only credential, and can do no more than this. */
export function addMailLinkRoutes(api: Api, { db, clock, config }: Services): void {
  const params = z.object({ token: tokenSchema });

  api.get(
    '/shop-mails/:token',
    { summary: 'Which shop sent a message', access: anyone, params, response: shopNewsSchema },
    ({ params }) => requireMailLink(db, params.token),
  );

  api.fastify.register(async (scope) => {
    // A mail provider posts `List-Unsubscribe=One-Click` as either kind of form (RFC 8058). The token says it all.
    scope.addContentTypeParser(
      ['application/x-www-form-urlencoded', 'multipart/form-data'],
      { parseAs: 'buffer' },
      (_request, _body, done) => done(null),
    );
    createApi(scope).post(
      '/shop-mails/:token/unsubscribe',
      { summary: 'Unsubscribe in one click', access: anyone, params },
      async ({ params }) => {
        const { userId, operatorId } = await requireMailLink(db, params.token);
        await setConsent(db, clock, { userId, operatorId, optedIn: false });
      },
    );
  });

  function addRedirect(action: string, summary: string, pathFor: (token: string) => Promise<string>): void {
    api.fastify.get<{ Params: z.infer<typeof params> }>(
      `/api/shop-mails/:token/${action}`,
      { config: { access: anyone }, schema: { summary, params } },
      async (request, reply) => reply.redirect(config.publicUrl + (await pathFor(request.params.token))),
    );
  }

  // Mail scanners open every link, so opening this one only leads to the page that asks.
  addRedirect('unsubscribe', 'Go to the page that unsubscribes', async (token) => `/unsubscribe?token=${token}`);

  addRedirect('book', 'Count a click, and go to what the message promotes', async (token) => {
    const { campaignId, userId, operatorId, offeringId, timeZone } = await requireMailLink(db, token);
    await transact(db, (tx) =>
      countVisit(tx, { campaignId, userId, day: dayIn(clock.now(), timeZone), action: 'clicks' }),
    );
    return offeringId ? `/offerings/${offeringId}` : `/shops/${operatorId}`;
  });
}
