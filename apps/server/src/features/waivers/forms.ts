import { newId } from '@scuba-social/core/common';
import type { ShopWaiver, WaiverForm, WaiverFormInput } from '@scuba-social/core/waivers';
import { sql } from 'kysely';
import type { Clock, Db, Tx } from '../../infra/index.ts';
import type { FormRow } from './tables.ts';

export function toForm({ id, version, title, text, questions, publishedAt }: FormRow): WaiverForm {
  return { id, version, title, text, questions, publishedAt: publishedAt.toISOString() };
}

const formsOf = (db: Db, operatorId: string) =>
  db.selectFrom('waiverForms').selectAll().where('operatorId', '=', operatorId);

export async function findCurrentForm(db: Db, operatorId: string): Promise<WaiverForm | undefined> {
  const form = await formsOf(db, operatorId).where('isCurrent', '=', true).executeTakeFirst();
  return form && toForm(form);
}

export async function readShopWaiver(db: Db, operatorId: string): Promise<ShopWaiver> {
  const forms = await formsOf(db, operatorId).orderBy('version', 'desc').execute();
  return { isRequired: forms.some((form) => form.isCurrent), versions: forms.map(toForm) };
}

export async function retireForm(tx: Tx, operatorId: string): Promise<void> {
  await tx.selectFrom('operators').select('id').where('id', '=', operatorId).forNoKeyUpdate().execute();
  await tx.updateTable('waiverForms').set({ isCurrent: false }).where('operatorId', '=', operatorId).execute();
}

/** Signatures stay with the version that was signed. */
export async function publishForm(
  tx: Tx,
  clock: Clock,
  operatorId: string,
  input: WaiverFormInput,
): Promise<WaiverForm> {
  await retireForm(tx, operatorId);
  const version = sql<number>`(select coalesce(max(version), 0) + 1 from waiver_forms where operator_id = ${operatorId})`;
  const form = await tx
    .insertInto('waiverForms')
    .values({ ...input, id: newId(), operatorId, version, isCurrent: true, publishedAt: clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toForm(form);
}
