import type { DockAction } from '@scuba-social/core/departures';
import type { Transaction } from '../../../account/device-store.ts';
import { Outbox } from '../../../account/outbox.ts';

export const MANIFESTS_TOPIC = 'manifests';
export const WANTED_TOPIC = 'manifests-wanted';

export const MIGRATIONS = [
  `create table manifest (slot_id text primary key, operator_id text not null, keep_until integer not null, doc text not null);
   create table manifest_wanted (slot_id text primary key, operator_id text not null, until integer not null);
   create table manifest_refusal (id text primary key, slot_id text not null, reason text not null);`,
];

export interface QueuedAction {
  id: string;
  operatorId: string;
  action: DockAction;
}

export const dockOutbox = new Outbox<QueuedAction>('dock', ({ action }) => action.slotId);

/** Manifests hold other people's data, so each goes once its time is up, unless it is open or has work to send. */
export async function dropExpired(tx: Transaction, now: Date): Promise<void> {
  await tx.run('delete from manifest_wanted where until <= ?', now.getTime());
  await tx.run(
    `delete from manifest where keep_until <= ?
       and slot_id not in (select slot_id from manifest_wanted union select subject_id from outbox)`,
    now.getTime(),
  );
  await tx.run('delete from manifest_refusal where slot_id not in (select slot_id from manifest)');
  tx.changed(MANIFESTS_TOPIC);
}
