import { useMemo } from 'react';
import { useAccount } from '../../account/index.ts';
import { useLogbook } from '../logbook/index.ts';
import type { Device } from './device.ts';

export function useDevice(): Device {
  const account = useAccount();
  const logbook = useLogbook();
  return useMemo(() => ({ account, logbook }), [account, logbook]);
}
