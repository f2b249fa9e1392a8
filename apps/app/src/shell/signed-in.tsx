import type { ReactNode } from 'react';
import { AccountProvider } from '../account/index.ts';
import { WalletKeeper } from '../features/certifications/index.ts';
import { NotificationHost } from '../features/notifications/index.ts';
import { deviceModules } from './device-modules.ts';

/** Wraps every signed-in screen, and is mounted anew for each account. */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  return (
    <AccountProvider modules={deviceModules}>
      {children}
      <NotificationHost />
      <WalletKeeper />
    </AccountProvider>
  );
}
