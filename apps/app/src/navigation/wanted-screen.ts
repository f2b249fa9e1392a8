import type { Target } from './route-table.ts';

const KEY = 'scuba.wanted-screen';

/** A browser tab keeps it through a reload of the sign-in page. A phone has no such storage, and no reload. */
const tabStorage: Storage | undefined = globalThis.sessionStorage;

let wanted: Target | null = JSON.parse(tabStorage?.getItem(KEY) ?? 'null');

/** The screen that a visitor asked for before signing in, which opens once they have. */
export function findWantedScreen(): Target | null {
  return wanted;
}

export function wantScreen(target: Target | null): void {
  wanted = target;
  tabStorage?.setItem(KEY, JSON.stringify(target));
}
