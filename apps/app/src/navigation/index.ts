export { useFocusEffect, useIsFocused } from '@react-navigation/native';
export { defineRoutes } from './define-routes.ts';
export type { Destination, ScreenName } from './params.ts';
export { useIsShowing } from './use-is-showing.ts';
export { useLeaveGuard } from './use-leave-guard.ts';
export { type Navigator, useNavigator, useParams, useSetParams } from './use-navigator.ts';
export { wantScreen } from './wanted-screen.ts';
