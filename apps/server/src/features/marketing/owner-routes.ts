import { idSchema } from '@scuba-social/core/common';
import {
  acceptedQuoteSchema,
  type CampaignDetail,
  campaignDetailSchema,
  campaignInputSchema,
  campaignSchema,
  monthSchema,
  statementSchema,
  topUpInputSchema,
  walletSchema,
} from '@scuba-social/core/marketing';
import { paymentSchema } from '@scuba-social/core/money';
import { z } from 'zod';
import type { Api } from '../../access/index.ts';
import { fetchPage, pageQuerySchema, pageSchema, type Services, type Tx, transact } from '../../infra/index.ts';
import { operatorOwner as access, operatorParams } from '../operators/index.ts';
import {
  createCampaign,
  deleteDraft,
  describeCampaign,
  startCampaign,
  stopByOwner,
  updateCampaign,
} from './campaigns.ts';
import { type LockedWallet, lockWallet, requireCampaign } from './spending.ts';
import type { CampaignRow } from './tables.ts';
import { describeWallet, readStatement, topUp } from './wallet.ts';

const campaignParams = operatorParams.extend({ campaignId: idSchema });
const onShop = { access, params: operatorParams };
const onCampaign = { access, params: campaignParams, response: campaignDetailSchema };

export function addWalletRoutes(api: Api, services: Services): void {
  api.get(
    '/operators/:operatorId/wallet',
    { summary: 'The marketing wallet', ...onShop, response: walletSchema },
    ({ viewer }) => describeWallet(services, viewer),
  );

  api.get(
    '/operators/:operatorId/wallet/statement',
    {
      summary: 'A month of top-ups and spend',
      ...onShop,
      query: z.object({ month: monthSchema }),
      response: statementSchema,
    },
    ({ viewer, query }) => readStatement(services.db, viewer.operatorId, query.month),
  );

  api.post(
    '/operators/:operatorId/wallet/top-ups',
    { summary: 'Top up the wallet by card', ...onShop, body: topUpInputSchema, response: paymentSchema },
    ({ viewer, body }) => topUp(services, viewer, body),
  );
}

export function addCampaignRoutes(api: Api, services: Services): void {
  const { db } = services;
  const path = '/operators/:operatorId/campaigns/:campaignId';

  function withCampaign(
    { operatorId, campaignId }: z.infer<typeof campaignParams>,
    act: (tx: Tx, services: Services, wallet: LockedWallet, campaign: CampaignRow) => Promise<void>,
  ): Promise<void> {
    return transact(db, async (tx) => {
      const wallet = await lockWallet(tx, services, operatorId);
      await act(tx, services, wallet, await requireCampaign(tx, operatorId, campaignId));
    });
  }

  async function change(...[params, act]: Parameters<typeof withCampaign>): Promise<CampaignDetail> {
    await withCampaign(params, act);
    return describeCampaign(db, params.operatorId, params.campaignId);
  }

  api.get(
    '/operators/:operatorId/campaigns',
    { summary: 'Your campaigns', ...onShop, query: pageQuerySchema, response: pageSchema(campaignSchema) },
    ({ viewer, query }) =>
      fetchPage(db.selectFrom('campaigns').selectAll().where('operatorId', '=', viewer.operatorId), 'id', query),
  );

  api.post(
    '/operators/:operatorId/campaigns',
    { summary: 'Draft a campaign', ...onShop, body: campaignInputSchema, response: campaignDetailSchema, status: 201 },
    ({ viewer: { operatorId }, body }) =>
      transact(db, async (tx) => {
        const id = await createCampaign(tx, services, await lockWallet(tx, services, operatorId), body);
        return describeCampaign(tx, operatorId, id);
      }),
  );

  api.get(path, { summary: 'A campaign and its results', ...onCampaign }, ({ params }) =>
    describeCampaign(db, params.operatorId, params.campaignId),
  );

  api.put(path, { summary: 'Change a campaign', ...onCampaign, body: campaignInputSchema }, ({ params, body }) =>
    change(params, (...held) => updateCampaign(...held, body)),
  );

  api.delete(path, { summary: 'Delete a draft', access, params: campaignParams }, ({ params }) =>
    withCampaign(params, deleteDraft),
  );

  api.post(
    `${path}/start`,
    { summary: 'Start or resume a campaign', ...onCampaign, body: acceptedQuoteSchema },
    ({ params, body }) => change(params, (...held) => startCampaign(...held, body)),
  );

  api.post(`${path}/pause`, { summary: 'Pause a campaign', ...onCampaign }, ({ params }) =>
    change(params, (...held) => stopByOwner(...held, 'paused')),
  );

  api.post(`${path}/end`, { summary: 'End a campaign for good', ...onCampaign }, ({ params }) =>
    change(params, (...held) => stopByOwner(...held, 'ended')),
  );
}
