import type { RuleContext } from '@scuba-social/core/logbook';
import type { Account } from '../../account/account.ts';
import type { Logbook } from '../logbook/index.ts';

/** The part of an account on this device that dives move into and out of. */
export interface Device {
  account: Pick<Account, 'store' | 'photos' | 'now' | 'units' | 'sync'>;
  logbook: Logbook;
}

export function rulesOf({ account }: Pick<Device, 'account'>): RuleContext {
  return { now: account.now(), units: account.units() };
}
