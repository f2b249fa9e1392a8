import { idSchema, nameSchema } from '@scuba-social/core/common';
import {
  buddySuggestionSchema,
  personProfileSchema,
  personSchema,
  personSummarySchema,
} from '@scuba-social/core/people';
import { z } from 'zod';
import { type Api, signedIn } from '../../access/index.ts';
import type { Services } from '../../infra/index.ts';
import { listBlocked, listFriends, listRequests, requireProfile, searchPeople } from './directory.ts';
import { suggestBuddies } from './suggestions.ts';

const people = z.array(personSummarySchema);

export function addDirectoryRoutes(api: Api, { db }: Services): void {
  api.get(
    '/people',
    {
      summary: 'Search people by name',
      access: signedIn,
      query: z.object({ q: nameSchema }),
      response: z.object({ items: people }),
    },
    async ({ viewer, query }) => ({ items: await searchPeople(db, viewer, query.q) }),
  );

  api.get(
    '/people/:id',
    {
      summary: "Read someone's profile",
      access: signedIn,
      params: z.object({ id: idSchema }),
      response: personProfileSchema,
    },
    ({ viewer, params }) => requireProfile(db, viewer, params.id),
  );

  api.get(
    '/friends',
    { summary: 'Your friends, by name', access: signedIn, response: z.object({ items: people }) },
    async ({ viewer }) => ({ items: await listFriends(db, viewer) }),
  );

  api.get(
    '/friend-requests',
    {
      summary: 'Pending requests, newest first',
      access: signedIn,
      response: z.object({ received: people, sent: people }),
    },
    ({ viewer }) => listRequests(db, viewer),
  );

  api.get(
    '/blocks',
    { summary: 'Those whom you have blocked', access: signedIn, response: z.object({ items: z.array(personSchema) }) },
    async ({ viewer }) => ({ items: await listBlocked(db, viewer) }),
  );

  api.get(
    '/buddy-suggestions',
    {
      summary: 'Your best matches as buddies',
      access: signedIn,
      response: z.object({ items: z.array(buddySuggestionSchema) }),
    },
    async ({ viewer }) => ({ items: await suggestBuddies(db, viewer) }),
  );
}
