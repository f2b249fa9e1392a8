import type { PersonalData } from '../../access/index.ts';
import { hintMembers, listMemberships } from './members.ts';

export const personalData: PersonalData = {
  exported: { operators: 'ownerId', operatorMembers: 'userId' },
  withheld: ['operatorInvitations'],

  /** The user's shop closes. It keeps its name, since receipts and money records carry that. */
  async erase(tx, { live }, userId) {
    for (const { operatorId } of await listMemberships(tx, userId)) await hintMembers(tx, live, operatorId);
    const address = tx.selectFrom('users').select('email').where('id', '=', userId);
    const shop = tx.selectFrom('operators').select('id').where('ownerId', '=', userId);
    await tx
      .deleteFrom('operatorInvitations')
      .where((eb) => eb('email', '=', address).or('operatorId', '=', shop))
      .execute();
    await tx.deleteFrom('operatorSites').where('operatorId', '=', shop).execute();
    await tx
      .updateTable('operators')
      .set({ description: '', email: '', phone: '', website: '', photoIds: [] })
      .where('ownerId', '=', userId)
      .execute();
  },
};
