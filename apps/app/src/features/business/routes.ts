import Store from 'lucide-react-native/icons/store';
import { defineRoutes } from '../../navigation/index.ts';
import { useSession } from '../../session/index.ts';
import { useUnreadShopCount } from '../messages/index.ts';

type ShopParams = { operatorId: string };

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Business: Partial<ShopParams>;
    OperatorSetup: undefined;
    BusinessProfile: ShopParams;
    PayoutAccount: ShopParams;
    ShowcasedSites: ShopParams;
    Staff: ShopParams;
    StaffInvitation: { token?: string; id?: string };
    ShopOfferings: ShopParams;
    ManagedOffering: ShopParams & { offeringId: string };
    OfferingEditor: ShopParams & { offeringId?: string };
  }
}

const useWorksAtAShop = (): boolean => useSession((session) => Boolean(session.me?.operatorId));

export const businessRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Business: {
      path: 'business',
      tab: { label: 'Business', icon: Store, useVisible: useWorksAtAShop, useBadge: useUnreadShopCount },
    },
    OperatorSetup: { path: 'operator-setup', parent: 'Profile' },
    BusinessProfile: { path: 'business/:operatorId/profile', parent: 'Business' },
    PayoutAccount: { path: 'business/:operatorId/payout-account', parent: 'Business' },
    ShowcasedSites: { path: 'business/:operatorId/sites', parent: 'Business' },
    Staff: { path: 'business/:operatorId/staff', parent: 'Business' },
    StaffInvitation: { path: 'staff-invitation', parent: 'Profile' },
    ShopOfferings: { path: 'business/:operatorId/offerings', parent: 'Business' },
    ManagedOffering: { path: 'business/:operatorId/offerings/:offeringId', parent: 'ShopOfferings' },
    OfferingEditor: { path: 'business/:operatorId/offering-editor', parent: 'ShopOfferings' },
  },
});
