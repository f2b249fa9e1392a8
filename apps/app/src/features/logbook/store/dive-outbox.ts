import { newId } from '@scuba-social/core/common';
import {
  applyEdit,
  combineEdits,
  type Dive,
  type DiveEdit,
  MUTATION_VERSION,
  type Mutation,
} from '@scuba-social/core/logbook';
import type { Transaction } from '../../../account/device-store.ts';
import { Outbox } from '../../../account/outbox.ts';

export const diveOutbox = new Outbox<Mutation>('dive', (mutation) => mutation.diveId);

export function createMutation(dive: Dive): Mutation {
  return { id: newId(), version: MUTATION_VERSION, type: 'create', diveId: dive.id, dive };
}

export function editMutation(diveId: string, edit: DiveEdit): Mutation {
  return { id: newId(), version: MUTATION_VERSION, type: 'edit', diveId, edit };
}

export function purgeMutation(diveId: string): Mutation {
  return { id: newId(), version: MUTATION_VERSION, type: 'purge', diveId };
}

/** The dive as it will be once the server has applied the mutations. */
export function replay(start: Dive | null, mutations: readonly Mutation[]): Dive | null {
  return mutations.reduce<Dive | null>((dive, mutation) => {
    if (mutation.type === 'create') return dive ?? mutation.dive;
    return dive && mutation.type === 'edit' ? applyEdit(dive, mutation.edit, mutation.id) : null;
  }, start);
}

/** The same effect with no state on the way, since it may be such a state that the server refuses. */
export function squash(diveId: string, mutations: readonly Mutation[]): Mutation[] {
  if (mutations[0]?.type === 'create') {
    const dive = replay(null, mutations);
    return dive ? [createMutation(dive)] : [];
  }
  const edits = mutations.flatMap((mutation) => (mutation.type === 'edit' ? [mutation.edit] : []));
  const purges = mutations.filter((mutation) => mutation.type === 'purge');
  return edits.length > 0 ? [editMutation(diveId, edits.reduce(combineEdits)), ...purges] : purges;
}

export async function replaceMutations(
  tx: Transaction,
  old: readonly Mutation[],
  next: readonly Mutation[],
): Promise<void> {
  await diveOutbox.remove(tx, old);
  await diveOutbox.add(tx, next);
}

/** A change to a dive that the server refused joins the refused change, and the two are sent again as one. */
export async function enqueue(tx: Transaction, mutations: readonly Mutation[]): Promise<void> {
  await diveOutbox.add(tx, mutations);
  const changedIds = new Set(mutations.map((mutation) => mutation.diveId));
  const correctedIds = (await diveOutbox.rejectedSubjectIds(tx)).filter((id) => changedIds.has(id));
  if (correctedIds.length === 0) return;
  for (const [diveId, pending] of await diveOutbox.bySubject(tx, correctedIds)) {
    await replaceMutations(tx, pending, squash(diveId, pending));
  }
}
