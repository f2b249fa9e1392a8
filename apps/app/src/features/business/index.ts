export { useShopOfferings } from './offerings/use-shop-offerings.ts';
export { useMemberships, useRefreshShop, useShop, useShopAction } from './queries.ts';
export { COUNTRY_OPTIONS } from './setup/locale-options.ts';
export { SearchSelect } from './setup/search-select.tsx';
export { ShopGate } from './shop-gate.tsx';
export { InvitationNotices } from './staff/invitation-notices.tsx';
