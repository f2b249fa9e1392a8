import { type Expression, type SqlBool, sql } from 'kysely';
import type { PersonalData } from '../../access/index.ts';

export const inShopOf = (ownerId: string): Expression<SqlBool> =>
  sql`operator_id = (select id from operators where owner_id = ${ownerId})`;

export const personalData: PersonalData = {
  exported: { offerings: inShopOf, slots: inShopOf },

  /** Titles and dates stay, since past bookings refer to them. */
  async erase(tx, _services, userId) {
    await tx.deleteFrom('offerings').where(inShopOf(userId)).where('status', '=', 'draft').execute();
    await tx
      .updateTable('offerings')
      .set({ status: 'archived', description: '', photoIds: [] })
      .where(inShopOf(userId))
      .execute();
  },
};
