import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useAccount } from '../../../account/index.ts';
import { endSession, hasUnsentProfileChanges } from '../../../session/index.ts';
import { confirm, errorMessage, ListRow, toast } from '../../../ui/index.ts';

function consequences(unsynced: number): string {
  if (unsynced === 0) return 'Your log is synced. It is removed from this device, and comes back when you sign in.';
  const work =
    unsynced === 1
      ? '1 change has not synced. It stays'
      : `${unsynced.toLocaleString()} changes have not synced. They stay`;
  return `${work} on this device for this account only, and will sync when you sign in here again.`;
}

export function SignOutRow(): ReactNode {
  const account = useAccount();

  async function signOut(): Promise<void> {
    const lostSettings = hasUnsentProfileChanges()
      ? ' Changes to your profile and settings made offline will be lost.'
      : '';
    const unsynced = await account.unsyncedCount();
    const message = consequences(unsynced) + lostSettings;
    if (!(await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))) return;
    // Together, so that a slow or failed wipe never leaves the account signed in.
    await Promise.all([account.close({ wipe: unsynced === 0 }), endSession()]);
  }

  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      destructive
      onPress={() => signOut().catch((error: unknown) => toast(errorMessage(error), { tone: 'danger' }))}
    />
  );
}
