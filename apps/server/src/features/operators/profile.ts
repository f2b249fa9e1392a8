import { PROFILE_TOPIC } from '@scuba-social/core/accounts';
import { newId, wordKey } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { type OperatorInput, shopPlace } from '@scuba-social/core/operators';
import type { Services, Tx } from '../../infra/index.ts';
import { requirePhotos } from '../../media/index.ts';
import { hintMembers, type OperatorViewer } from './members.ts';
import { lockedSettings, type OperatorRow } from './queries.ts';

declare module '../../infra/events.ts' {
  interface DomainEvents {
    'operator.renamed': { id: string; name: string };
  }
}

type Ports = Pick<Services, 'clock' | 'events' | 'live'>;

const toRow = (input: OperatorInput): OperatorInput & { searchText: string } => ({
  ...input,
  photoIds: [...new Set(input.photoIds)],
  searchText: wordKey(`${input.name} ${shopPlace(input)}`),
});

export function lockOperator(tx: Tx, id: string): Promise<OperatorRow> {
  return tx.selectFrom('operators').selectAll().where('id', '=', id).forUpdate().executeTakeFirstOrThrow();
}

export async function createOperator(
  tx: Tx,
  { clock, live }: Ports,
  ownerId: string,
  input: OperatorInput,
): Promise<string> {
  await requirePhotos(tx, ownerId, input.photoIds);
  const created = await tx
    .insertInto('operators')
    .values({ id: newId(), ownerId, ...toRow(input), createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('ownerId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new AppError('conflict', 'You already own a shop.');
  await tx
    .insertInto('operatorMembers')
    .values({ operatorId: created.id, userId: ownerId, role: 'owner', joinedAt: clock.now() })
    .execute();
  live.hint(tx, [ownerId], { topic: PROFILE_TOPIC, id: ownerId });
  await hintMembers(tx, live, created.id);
  return created.id;
}

export async function updateOperator(
  tx: Tx,
  { clock, events, live }: Ports,
  { operatorId, userId }: OperatorViewer,
  input: OperatorInput,
): Promise<void> {
  const operator = await lockOperator(tx, operatorId);
  const locked = Object.entries(await lockedSettings(tx, operator, clock.now())) as [keyof OperatorInput, string][];
  const refused = locked.filter(([setting]) => input[setting] !== operator[setting]);
  if (refused.length > 0) throw new AppError('invalid_input', undefined, { fields: Object.fromEntries(refused) });
  await requirePhotos(tx, userId, input.photoIds);
  await tx.updateTable('operators').set(toRow(input)).where('id', '=', operatorId).execute();
  if (input.name !== operator.name) await events.emit(tx, 'operator.renamed', { id: operatorId, name: input.name });
  await hintMembers(tx, live, operatorId);
}
