import type { Environment } from '@scuba-social/server';
import { LOCAL_PROVIDERS } from '../support/local-providers.ts';
import { DEMO_ACCOUNTS } from './cast.ts';

/** Only these few settings pass, so the demo can never touch a real database, bucket or provider. */
export function demoSettings({ HOST, PORT, PUBLIC_URL, TRUST_PROXY, LOG_LEVEL = 'warn' }: Environment): Environment {
  const demo = { DEMO: '1', DEMO_ACCOUNTS: JSON.stringify(DEMO_ACCOUNTS) };
  return { ...LOCAL_PROVIDERS, ...demo, HOST, PORT, PUBLIC_URL, TRUST_PROXY, LOG_LEVEL };
}
