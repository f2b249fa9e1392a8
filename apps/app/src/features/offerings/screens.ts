export { OfferingScreen } from './offering-screen.tsx';
export { OfferingsScreen } from './offerings-screen.tsx';
export { ShopScreen } from './shop-screen.tsx';
