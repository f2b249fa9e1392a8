import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import type { Target } from './route-table.ts';
import { useRouteTable } from './use-navigator.ts';

/** Gives a test of whether a path's screen is the one in front at that moment. */
export function useIsShowing(): (path: string) => boolean {
  const container = useContext(NavigationContainerRefContext);
  const table = useRouteTable();
  return (path) => {
    const route = container?.getCurrentRoute();
    return route !== undefined && table.pathOf(route as Target) === path;
  };
}
