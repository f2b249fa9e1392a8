import type { ComponentType } from 'react';
import type { IconGlyph } from '../ui/index.ts';
import type { ScreenName } from './params.ts';

export type Access = 'signedIn' | 'anyone' | 'signedOut' | 'onboarding';

export interface TabDefinition {
  label: string;
  icon: IconGlyph;
  /** A hook that says whether this account gets the tab. */
  useVisible?: () => boolean;
  /** A hook that counts what waits there. */
  useBadge?: () => number | undefined;
}

export interface ScreenDefinition {
  /** Such as `dives/:id`. Parameters that the path does not name go in the query. */
  path: string;
  /** Where Back leads when the screen was opened by a link. Following parents leads to its tab. */
  parent?: ScreenName;
  /** `signedIn` unless given. The registry's first `signedOut` and `onboarding` screens are where those visitors start. */
  access?: Access;
  tab?: TabDefinition;
}

export interface Route extends ScreenDefinition {
  name: ScreenName;
  load: () => Promise<ComponentType>;
}

interface FeatureRoutes<Name extends ScreenName> {
  screens: Record<Name, ScreenDefinition>;
  /** `() => import('./screens.ts')`: the feature's one lazy chunk, which exports `DiveScreen` for the screen `Dive`. */
  load: () => Promise<Record<`${NoInfer<Name>}Screen`, ComponentType>>;
}

export function defineRoutes<Name extends ScreenName>({ screens, load }: FeatureRoutes<Name>): Route[] {
  return (Object.keys(screens) as Name[]).map((name) => ({
    ...screens[name],
    name,
    load: async () => (await load())[`${name}Screen`],
  }));
}
