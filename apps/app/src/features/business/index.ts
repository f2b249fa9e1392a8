export { useMemberships, useRefreshShop, useShop, useShopAction } from './queries.ts';
export { ShopGate } from './shop-gate.tsx';
export { InvitationNotices } from './staff/invitation-notices.tsx';
