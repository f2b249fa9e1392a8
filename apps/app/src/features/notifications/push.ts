import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { findSavedValue, saveValue, useAccountIfSignedIn } from '../../account/index.ts';
import { api } from '../../api/index.ts';
import { type PushPermission, push } from '../../platform/push/index.ts';
import { useSession } from '../../session/index.ts';
import { confirm, errorMessage, toast } from '../../ui/index.ts';

const PERMISSION_KEY = ['push-permission'];
const OFFERED = 'push-offered';

/** Read again whenever the app comes to the front, since the system's settings can change it. */
export function usePushPermission(): { permission: PushPermission | undefined; ask(): void } {
  const queries = useQueryClient();
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: push.permission,
    networkMode: 'always',
    staleTime: 0,
  });
  const asking = useMutation({
    mutationFn: push.ask,
    onSuccess: (answer) => queries.setQueryData(PERMISSION_KEY, answer),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
  return { permission: data, ask: () => asking.mutate() };
}

/** Gives the server this phone's token for each sign-in. As a query, it waits for a signal and is tried again. */
export function usePushRegistration(): void {
  const { permission } = usePushPermission();
  const expired = useSession((session) => session.expired);
  useQuery({
    queryKey: ['push-token'],
    async queryFn() {
      const token = await push.findToken();
      if (token) await api.PUT('/api/push-token', { body: { token } });
      return token;
    },
    enabled: permission === 'granted' && !expired,
  });
}

/**
 * For a moment at which pushes plainly serve the user, with the reason in words. It is offered once on a device, and
 * the system's own question, which iOS never repeats, follows only a yes.
 */
export function useOfferPush(): (reason: string) => Promise<void> {
  const account = useAccountIfSignedIn();
  const { permission, ask } = usePushPermission();
  return async (message) => {
    if (!account || permission !== 'askable' || (await findSavedValue(account.store, OFFERED))) return;
    await account.store.transaction((tx) => saveValue(tx, OFFERED, true));
    const question = { title: 'Get notified on this phone?', confirmLabel: 'Turn on', cancelLabel: 'Not now' };
    if (await confirm({ ...question, message })) ask();
  };
}
