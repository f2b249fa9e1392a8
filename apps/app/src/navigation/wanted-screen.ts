import { create } from 'zustand';
import type { Target } from './route-table.ts';

/** The screen that a visitor asked for before signing in, which opens once they have. */
export const useWantedScreen = create<{ target: Target | null }>(() => ({ target: null }));

export function wantScreen(target: Target | null): void {
  useWantedScreen.setState({ target });
}
