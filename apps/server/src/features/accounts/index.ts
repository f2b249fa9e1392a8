import type { Feature } from '../../feature.ts';
import { migrations } from './tables.ts';

export { createAuthenticator } from './authenticator.ts';

export const accounts: Feature = { migrations };
