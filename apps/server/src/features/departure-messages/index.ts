import { idSchema } from '@scuba-social/core/common';
import { departureAudienceSchema, departureMessageSchema } from '@scuba-social/core/messages';
import type { Feature } from '../../feature.ts';
import { operatorMember, operatorParams } from '../operators/index.ts';
import { readAudience, sendToDeparture } from './service.ts';

const forDeparture = {
  access: operatorMember,
  params: operatorParams.extend({ slotId: idSchema }),
  response: departureAudienceSchema,
};

export const departureMessages: Feature = {
  routes(api, services) {
    api.get(
      '/operators/:operatorId/slots/:slotId/messages/audience',
      { summary: 'Whom a message to this departure would reach', ...forDeparture },
      ({ viewer, params }) => readAudience(services.db, viewer, params.slotId),
    );

    api.post(
      '/operators/:operatorId/slots/:slotId/messages',
      { summary: 'Send one message to everyone on a departure', ...forDeparture, body: departureMessageSchema },
      ({ viewer, params, body }) => sendToDeparture(services, viewer, params.slotId, body),
    );
  },
};
