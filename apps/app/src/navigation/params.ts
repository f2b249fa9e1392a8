/**
 * Every screen's name, with its parameters or `undefined`. Each feature adds its own in its `routes.ts`.
 * Parameters live in the URL, so they are strings.
 */
export interface ScreenParams {
  NotFound: undefined;
}

export type ScreenName = keyof ScreenParams;

export type Params = Record<string, string | undefined>;

/** A screen's name followed by its parameters, which may be left out when none is required. */
export type Destination = {
  [Name in ScreenName]: Record<never, never> extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : undefined extends ScreenParams[Name]
      ? [name: Name, params?: ScreenParams[Name]]
      : [name: Name, params: ScreenParams[Name]];
}[ScreenName];
