import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { type ComponentType, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { useAccountIfSignedIn } from '../account/index.ts';
import { NotificationBell } from '../features/notifications/index.ts';
import type { Route } from '../navigation/define-routes.ts';
import { useRouteTable } from '../navigation/use-navigator.ts';
import { reportCrash } from '../telemetry/index.ts';
import { ErrorState, Screen, ScreenPlaceContext, SkeletonRows, useIsWide } from '../ui/index.ts';
import { CrashBoundary } from './crash-boundary.tsx';

const loadedScreens = new Map<Route, ComponentType>();

/** Unlike React.lazy, this tries again after a failed download. */
function LazyScreen({ route }: { route: Route }): ReactNode {
  const [state, setState] = useState({ Loaded: loadedScreens.get(route), failed: false });

  const load = useCallback(() => {
    route.load().then(
      (Loaded) => {
        loadedScreens.set(route, Loaded);
        setState({ Loaded, failed: false });
      },
      (error: unknown) => {
        reportCrash(error);
        setState({ Loaded: undefined, failed: true });
      },
    );
  }, [route]);

  useEffect(() => {
    if (!state.Loaded) load();
  }, [load, state.Loaded]);

  if (state.Loaded) return <state.Loaded />;
  return (
    <Screen title={state.failed ? 'Sorry' : 'Loading'} header={state.failed}>
      {state.failed ? <ErrorState onRetry={load} /> : <SkeletonRows />}
    </Screen>
  );
}

/** Everything that surrounds a feature's screen. */
export function RouteScreen({ route, routeKey }: { route: Route; routeKey: string }): ReactNode {
  const navigation = useNavigation();
  const isTab = useRouteTable().isTab(route.name);
  const isFirst = useNavigationState((state) => state.routes[0]?.key === routeKey) || isTab;
  const aboveTabBar = !useIsWide() && isTab;
  const focused = useIsFocused();
  // A desk has the bell in its sidebar.
  const hasBell = useAccountIfSignedIn() !== undefined && aboveTabBar;
  const place = useMemo(
    () => ({
      focused,
      aboveTabBar,
      lastAction: hasBell && <NotificationBell />,
      goBack: isFirst ? undefined : () => navigation.goBack(),
    }),
    [focused, aboveTabBar, hasBell, isFirst, navigation],
  );
  // A tab in the background stays mounted, and a browser's Tab key would otherwise walk through it.
  const hidden = Platform.OS === 'web' && !focused && { visibility: 'hidden' };
  return (
    <View testID={`screen-${route.name}`} style={{ flex: 1, ...hidden }}>
      <ScreenPlaceContext value={place}>
        <CrashBoundary>
          <LazyScreen route={route} />
        </CrashBoundary>
      </ScreenPlaceContext>
    </View>
  );
}
