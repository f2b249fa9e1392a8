import { CommonActions, type NavigationAction, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import type { Destination, ScreenName, ScreenParams } from './params.ts';
import { type RouteTable, TABS, type Target } from './route-table.ts';
import { wantScreen } from './wanted-screen.ts';

export const RouteTableContext = createContext<RouteTable | null>(null);

export function useRouteTable(): RouteTable {
  const table = useContext(RouteTableContext);
  if (!table) throw new Error('Navigation hooks work only inside the navigator.');
  return table;
}

export interface Navigator {
  /** Opens a screen. A visitor is asked to sign in first if it needs that. */
  navigate(...destination: Destination): void;
  /** Opens a screen in place of this one, so that Back skips this one. */
  replace(...destination: Destination): void;
  /** Closes screens until it reaches this one, which is opened in place of the current one if it was not below. */
  popTo(...destination: Destination): void;
  goBack(): void;
  /** Props that make a Button, ListRow, Card or Touchable a link. */
  link(...destination: Destination): { href: string; onPress: () => void };
  /** Opens a path, such as one that came with a notification. */
  openPath(path: string): void;
  /** Asks a visitor to sign in, and then opens the screen. */
  signInFor(...destination: Destination): void;
}

type StackMove = (name: string, params: Target['params']) => NavigationAction;

export function actionFor(
  table: RouteTable,
  { name, params }: Target,
  move: StackMove = CommonActions.navigate,
): NavigationAction {
  return table.isTab(name) ? CommonActions.navigate(TABS, { screen: name, params }, { pop: true }) : move(name, params);
}

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  const table = useRouteTable();
  return useMemo(() => {
    function signInFor(target: Target): void {
      wantScreen(target);
      navigation.dispatch(actionFor(table, table.home));
    }
    function go(target: Target, move?: StackMove): void {
      if (table.allows(target.name)) navigation.dispatch(actionFor(table, target, move));
      else signInFor(target);
    }
    const targetOf = ([name, params]: Destination): Target => ({ name, params });
    return {
      navigate: (...to) => go(targetOf(to)),
      replace: (...to) => go(targetOf(to), StackActions.replace),
      popTo: (...to) => go(targetOf(to), StackActions.popTo),
      goBack: () => navigation.goBack(),
      link: (...to) => ({ href: table.pathOf(targetOf(to)), onPress: () => go(targetOf(to)) }),
      openPath: (path) => go(table.targetOf(path)),
      signInFor: (...to) => signInFor(targetOf(to)),
    };
  }, [navigation, table]);
}

type ParamsOf<Name extends ScreenName> = NonNullable<ScreenParams[Name]>;

const NO_PARAMS = {};

/** The parameters of the screen that this component is on. They come from a URL, so trust none of them. */
export function useParams<Name extends ScreenName>(_screen: Name): ParamsOf<Name> {
  return (useRoute().params ?? NO_PARAMS) as ParamsOf<Name>;
}

/** Changes this screen's parameters, and so its URL, without a new entry in the history. */
export function useSetParams<Name extends ScreenName>(_screen: Name): (params: Partial<ParamsOf<Name>>) => void {
  return useNavigation().setParams as (params: object) => void;
}
