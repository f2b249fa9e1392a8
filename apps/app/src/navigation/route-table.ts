import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import type { Access, Route } from './define-routes.ts';
import type { Params, ScreenName } from './params.ts';

/** Who is using the app. */
export type Audience = Exclude<Access, 'anyone'>;

export interface Target {
  name: string;
  params?: Params | undefined;
}

export interface StackEntry extends Target {
  state?: { routes: Target[] };
}

/** The stack's entry that holds the tabs. */
export const TABS = 'Tabs';

/** The screens that one audience may open, and the translation between them and URLs. */
export class RouteTable {
  readonly tabs: Route[];
  readonly stacked: Route[];
  readonly home: Target;
  readonly #open: Map<string, Route>;
  readonly #paths: { screens: Record<string, string> };

  constructor(routes: readonly Route[], audience: Audience) {
    const open = routes.filter(({ access = 'signedIn' }) => access === audience || access === 'anyone');
    this.tabs = audience === 'signedIn' ? open.filter((route) => route.tab) : [];
    this.stacked = open.filter((route) => !this.tabs.includes(route));
    this.home = { name: (this.tabs[0] ?? open.find((route) => route.access === audience))?.name ?? 'NotFound' };
    this.#open = new Map(open.map((route) => [route.name, route]));
    this.#paths = { screens: Object.fromEntries(routes.map((route) => [route.name, route.path])) };
  }

  allows(name: string): boolean {
    return this.#open.has(name);
  }

  isTab(name: string): boolean {
    return this.tabs.some((tab) => tab.name === name);
  }

  pathOf({ name, params = {} }: Target): string {
    const given = Object.entries(params).filter(([, value]) => value !== undefined);
    return getPathFromState({ routes: [{ name, params: Object.fromEntries(given) }] }, this.#paths);
  }

  /** The screen that a path names, whoever it is for. */
  targetOf(path: string): Target {
    if (/^\/?(\?|$)/.test(path)) return this.home;
    const route = getStateFromPath(path, this.#paths)?.routes[0];
    return route ? { name: route.name, params: route.params as Params | undefined } : { name: 'NotFound' };
  }

  /** The tab under which a screen stands. */
  tabOf(name: string): ScreenName | undefined {
    const route = this.#open.get(name);
    if (route?.tab) return route.name;
    return route?.parent && this.tabOf(route.parent);
  }

  /** The stack that a link opens: the screen on top of its parents, or the home screen if it is closed to this audience. */
  stackFor(target: Target): StackEntry[] {
    const route = this.#open.get(target.name);
    if (!route) return this.stackFor(this.home);
    if (this.isTab(target.name)) return [{ name: TABS, state: { routes: [target] } }];
    if (target.name === this.home.name) return [target];
    return [...this.stackFor(this.#parentOf(route, target.params)), target];
  }

  /** A parent takes the parameters that its path names from its child, and is skipped if the child lacks one. */
  #parentOf(route: Route, params: Params = {}): Target {
    const parent = route.parent && this.#open.get(route.parent);
    if (!parent) return this.home;
    const names = parent.path.match(/(?<=:)\w+/g) ?? [];
    if (!names.every((name) => params[name])) return this.#parentOf(parent, params);
    return { name: parent.name, params: Object.fromEntries(names.map((name) => [name, params[name]])) };
  }
}
