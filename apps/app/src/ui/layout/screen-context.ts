import { createContext, type ReactNode } from 'react';

/** What a Screen needs to know about where it is shown. The navigator provides it. */
export interface ScreenPlace {
  /** Absent on a first screen. */
  goBack?: (() => void) | undefined;
  /** A tab bar below already clears the home indicator. */
  aboveTabBar?: boolean;
  /** Ends the header, after the screen's own actions. */
  lastAction?: ReactNode;
  focused?: boolean;
  /** Inside the detail pane of a SplitView, where the list owns the page's title and notices. */
  inPane?: boolean;
}

export const ScreenPlaceContext = createContext<ScreenPlace>({});
