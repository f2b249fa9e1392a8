import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RouteTable } from '../navigation/route-table.ts';
import { actionFor } from '../navigation/use-navigator.ts';
import { wantScreen } from '../navigation/wanted-screen.ts';
import { focusedScreen } from './navigators.tsx';

/** A link in the app's own scheme has no host: its path starts right after the slashes. */
const ORIGIN = /^(https?:\/\/[^/?#]*|[a-z][\w+.-]*:\/\/)\/*/i;

function pathOfUrl(url: string): string {
  return url.replace(ORIGIN, '/').replace(/#.*/, '');
}

/** The path with which the app was opened. */
export async function readOpeningPath(): Promise<string> {
  return pathOfUrl((await Linking.getInitialURL()) ?? '/');
}

/** Keeps the address bar, the browser's history and a phone's incoming links in step with the navigator. */
export function linkingFor(table: RouteTable): LinkingOptions<ParamListBase> {
  return {
    prefixes: ['app://'],
    // The opening link is handled once by the gate, and not again each time that someone signs in.
    getInitialURL: () => null,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        const path = pathOfUrl(url);
        const target = table.targetOf(path);
        if (table.allows(target.name)) listener(`app://${path}`);
        else wantScreen(target);
      });
      return () => subscription.remove();
    },
    getStateFromPath: (path) => ({ routes: table.stackFor(table.targetOf(path)) }),
    getPathFromState: (state) => table.pathOf(focusedScreen(state)),
    getActionFromState: (state) => actionFor(table, focusedScreen(state)) as never,
  };
}
