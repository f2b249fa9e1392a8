import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Marketing: { operatorId: string };
    WalletStatement: { operatorId: string };
    Campaign: { operatorId: string; campaignId: string };
    /** Changes `campaignId`, or else drafts a campaign of `kind`. */
    CampaignEditor: { operatorId: string; campaignId?: string; kind?: string };
    ShopNews: undefined;
    Unsubscribe: { token?: string };
  }
}

export const marketingRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Marketing: { path: 'business/:operatorId/marketing', parent: 'Business' },
    WalletStatement: { path: 'business/:operatorId/marketing/statement', parent: 'Marketing' },
    Campaign: { path: 'business/:operatorId/marketing/campaigns/:campaignId', parent: 'Marketing' },
    CampaignEditor: { path: 'business/:operatorId/marketing/editor', parent: 'Marketing' },
    ShopNews: { path: 'settings/shop-news', parent: 'Settings' },
    Unsubscribe: { path: 'unsubscribe', access: 'anyone' },
  },
});
