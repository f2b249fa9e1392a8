import { idSchema } from '@scuba-social/core/common';
import { friendshipSchema } from '@scuba-social/core/people';
import { z } from 'zod';
import { type Api, notSuspended, signedIn } from '../../access/index.ts';
import type { Services } from '../../infra/index.ts';
import {
  acceptRequest,
  block,
  declineRequest,
  requestFriend,
  unblock,
  unfriend,
  withdrawRequest,
} from './friendships.ts';

const params = z.object({ id: idSchema });

export function addFriendshipRoutes(api: Api, services: Services): void {
  api.post(
    '/people/:id/friend-request',
    { summary: 'Ask someone to be friends', access: notSuspended, params, response: friendshipSchema },
    ({ viewer, params }) => requestFriend(services, viewer.userId, params.id),
  );

  const changes = [
    [api.delete, '/people/:id/friend-request', 'Withdraw your request', withdrawRequest],
    [api.post, '/people/:id/friend-request/accept', "Accept someone's request", acceptRequest],
    [api.post, '/people/:id/friend-request/decline', "Decline someone's request", declineRequest],
    [api.delete, '/friends/:id', 'End a friendship', unfriend],
    [api.put, '/blocks/:id', 'Block someone', block],
    [api.delete, '/blocks/:id', 'Lift your block', unblock],
  ] as const;
  for (const [addRoute, path, summary, change] of changes) {
    addRoute(path, { summary, access: signedIn, params }, ({ viewer, params }) =>
      change(services, viewer.userId, params.id),
    );
  }
}
