import { closingSchema, dockSyncRequestSchema, dockSyncResponseSchema } from '@scuba-social/core/departures';
import type { Api } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import { idsOf } from '../../features/bookings/index.ts';
import { departureParams } from '../../features/departures/index.ts';
import { operatorMember, operatorParams } from '../../features/operators/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import { applyDockActions } from './actions.ts';
import { closeDeparture } from './close.ts';
import { readDeviceManifests, requireMayBoard } from './manifests.ts';
import { writeLogs } from './write-logs.ts';

function routes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.post(
    '/operators/:operatorId/manifests/sync',
    {
      summary: "Send check-ins, scans and roll calls, and get today's and tomorrow's manifests",
      access: operatorMember,
      params: operatorParams,
      body: dockSyncRequestSchema,
      response: dockSyncResponseSchema,
    },
    async ({ viewer, body }) => ({
      refusals: await applyDockActions(services, viewer, body.actions),
      manifests: await readDeviceManifests(db, clock, viewer.operatorId, body.slotIds),
    }),
  );

  api.post(
    '/operators/:operatorId/departures/:slotId/closing',
    {
      summary: 'Close a departure, and offer its dives to those who were checked in',
      access: operatorMember,
      params: departureParams,
      body: closingSchema,
    },
    ({ viewer, params, body }) => transact(db, (tx) => closeDeparture(tx, services, viewer, params.slotId, body)),
  );
}

/** Manifests, what staff do to them, and the closing that writes the divers' logs. */
export const dockWorkflows: Feature = {
  routes,
  listeners: (services) => ({
    async 'attendance.changed'(tx, { booking, seats, attendance }) {
      if (attendance === 'checked_in') await requireMayBoard(tx, services.clock, booking, idsOf(seats));
      await writeLogs(tx, services, booking);
    },
  }),
};
