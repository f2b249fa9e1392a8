export { BusinessScreen } from './home/business-screen.tsx';
export { ManagedOfferingScreen } from './offerings/managed-offering-screen.tsx';
export { OfferingEditorScreen } from './offerings/offering-editor-screen.tsx';
export { ShopOfferingsScreen } from './offerings/shop-offerings-screen.tsx';
export { PayoutAccountScreen } from './setup/payout-account-screen.tsx';
export { BusinessProfileScreen, OperatorSetupScreen } from './setup/profile-screens.tsx';
export { ShowcasedSitesScreen } from './sites/showcased-sites-screen.tsx';
export { StaffInvitationScreen } from './staff/staff-invitation-screen.tsx';
export { StaffScreen } from './staff/staff-screen.tsx';
