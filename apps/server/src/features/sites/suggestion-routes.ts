import { idSchema, textSchema } from '@scuba-social/core/common';
import {
  correctionInputSchema,
  ownSiteSchema,
  siteChangesSchema,
  siteInputSchema,
  siteSchema,
} from '@scuba-social/core/sites';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Api, moderator, notSuspended, signedIn } from '../../access/index.ts';
import { fetchPage, pageQuerySchema, pageSchema, type Services } from '../../infra/index.ts';
import { SITE_COLUMNS } from './queries.ts';
import { decideSuggestion, deleteOwnSite, saveOwnSite, suggestCorrection } from './suggestions.ts';

const params = z.object({ id: idSchema });

const suggestionSchema = z.object({
  id: idSchema,
  /** As it is now. */
  site: siteSchema,
  /** Null where the site itself is what is suggested. */
  changes: siteChangesSchema.nullable(),
  note: z.string(),
  authorId: idSchema,
  authorName: z.string(),
  createdAt: z.iso.datetime(),
});

export function addSuggestionRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.put(
    '/sites/:id',
    {
      summary: 'Add or edit a site of your own',
      access: notSuspended,
      params,
      body: siteInputSchema,
      response: ownSiteSchema,
    },
    ({ viewer, params, body }) => saveOwnSite(services, viewer, params.id, body),
  );

  api.delete(
    '/sites/:id',
    { summary: 'Delete a site of your own that is not listed', access: signedIn, params },
    ({ viewer, params }) => deleteOwnSite(services, viewer, params.id),
  );

  api.post(
    '/sites/:id/corrections',
    {
      summary: 'Suggest a correction',
      access: notSuspended,
      params,
      body: correctionInputSchema,
      response: params,
      status: 201,
    },
    ({ viewer, params, body }) => suggestCorrection(services, viewer, params.id, body),
  );

  api.get(
    '/site-suggestions',
    {
      summary: 'New sites and corrections that await a decision',
      access: moderator,
      query: pageQuerySchema,
      response: pageSchema(suggestionSchema),
    },
    async ({ query }) => {
      const pending = db
        .selectFrom('siteSuggestions as suggestion')
        .innerJoin('users', 'users.id', 'suggestion.authorId')
        .innerJoin('sites', 'sites.id', 'suggestion.siteId')
        .select(['suggestion.id', 'changes', 'note', 'authorId', 'displayName as authorName', 'suggestion.createdAt'])
        .select(
          sql<z.infer<typeof siteSchema>>`json_build_object(${sql.join(
            SITE_COLUMNS.flatMap((column) => [sql.lit(column), sql.ref(`sites.${column}`)]),
          )})`.as('site'),
        )
        .where('suggestion.status', '=', 'pending');
      const { items, nextCursor } = await fetchPage(pending, 'suggestion.id', query);
      return { items: items.map((item) => ({ ...item, createdAt: item.createdAt.toISOString() })), nextCursor };
    },
  );

  api.post(
    '/site-suggestions/:id/approve',
    { summary: 'List a suggested site, or apply a correction', access: moderator, params },
    ({ viewer, params }) => decideSuggestion(services, viewer, params.id, { status: 'approved' }),
  );

  api.post(
    '/site-suggestions/:id/reject',
    {
      summary: 'Decline a suggestion, with a reason that its author sees',
      access: moderator,
      params,
      body: z.object({ reason: textSchema().trim().min(1, 'Give a reason.') }),
    },
    ({ viewer, params, body }) => decideSuggestion(services, viewer, params.id, { status: 'rejected', ...body }),
  );
}
