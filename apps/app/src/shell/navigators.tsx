import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationState, PartialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TABS, type Target } from '../navigation/route-table.ts';
import { useRouteTable } from '../navigation/use-navigator.ts';
import { useIsWide, useReducedMotion } from '../ui/index.ts';
import { RouteScreen } from './route-screen.tsx';
import { Sidebar, TabBar } from './tab-links.tsx';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

export function focusedScreen(state: NavigationState | PartialState<NavigationState>): Target {
  const route = state.routes[state.index ?? state.routes.length - 1];
  if (route?.state) return focusedScreen(route.state);
  return { name: route?.name ?? 'NotFound', params: route?.params as Target['params'] };
}

function TabNavigator(): ReactNode {
  const wide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <TabBar screen={focusedScreen(state).name} />}
    >
      {useRouteTable().tabs.map((definition) => (
        <Tab.Screen key={definition.name} name={definition.name}>
          {({ route }) => <RouteScreen route={definition} routeKey={route.key} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

/** One stack for the whole app. On a desk the sidebar stands outside it, so that it never leaves. */
export function StackNavigator(): ReactNode {
  const table = useRouteTable();
  const wide = useIsWide();
  const still = useReducedMotion();
  const hasTabs = table.tabs.length > 0;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: still || wide ? 'none' : 'default' }}
      layout={({ state, children }) => (
        <View style={{ flex: 1, flexDirection: 'row' }}>
          {wide && hasTabs && <Sidebar screen={focusedScreen(state).name} />}
          <View role="main" style={{ flex: 1 }}>
            {children}
          </View>
        </View>
      )}
    >
      {hasTabs && <Stack.Screen name={TABS} component={TabNavigator} />}
      {table.stacked.map((definition) => (
        <Stack.Screen key={definition.name} name={definition.name}>
          {({ route }) => <RouteScreen route={definition} routeKey={route.key} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
