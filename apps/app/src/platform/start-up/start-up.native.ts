import { getRandomValues } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';

// Hermes has no `crypto`, and ids are made with it.
globalThis.crypto ??= { getRandomValues } as Crypto;

void preventAutoHideAsync();
