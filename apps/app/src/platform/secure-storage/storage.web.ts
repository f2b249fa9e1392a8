import type { SecureStorage } from './types.ts';

/** A browser has no keychain, so its sign-in token stays in cookies and is never put here. */
export const secureStorage: SecureStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  watch(key, onChange) {
    const listener = (event: StorageEvent): void => {
      const cleared = event.key === null;
      if (cleared || event.key === key) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
