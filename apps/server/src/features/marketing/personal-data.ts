import { type Expression, type SqlBool, sql } from 'kysely';
import { jsonFile, type PersonalData } from '../../access/index.ts';
import { inShopOf } from '../offerings/index.ts';

const ofCampaignsBy = (ownerId: string): Expression<SqlBool> =>
  sql`campaign_id in (select id from campaigns where ${inShopOf(ownerId)})`;

export const personalData: PersonalData = {
  exported: { campaigns: inShopOf, campaignDays: ofCampaignsBy, campaignVisits: 'userId', shopNewsConsents: 'userId' },
  // Its rows hold the secrets of the links, and what the shop paid.
  withheld: ['campaignMails'],

  async *files({ db }, userId) {
    const received = await db
      .selectFrom('campaignMails')
      .innerJoin('campaigns', 'campaigns.id', 'campaignId')
      .select(['operatorId', 'subject', 'body'])
      .where((eb) => eb.and({ userId, state: 'sent' }))
      .orderBy('campaignId')
      .execute();
    yield jsonFile('mail-from-shops', received);
  },

  /** An owner's campaigns end and lose their words. What they spent stays in the ledger. */
  async erase(tx, _services, userId) {
    await tx.deleteFrom('campaignMails').where(ofCampaignsBy(userId)).where('state', '=', 'waiting').execute();
    await tx.deleteFrom('campaigns').where(inShopOf(userId)).where('status', '=', 'draft').execute();
    await tx
      .updateTable('campaigns')
      .set({ status: 'ended', stopReason: 'owner', name: '', subject: '', body: '' })
      .where(inShopOf(userId))
      .execute();
  },
};
