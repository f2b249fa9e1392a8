import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useFocusEffect } from '../../../navigation/index.ts';
import { useOnline } from '../../../platform/network/index.ts';
import { refreshSession, useMe, useSession } from '../../../session/index.ts';
import { Banner, errorMessage, toast } from '../../../ui/index.ts';

/** Refreshes the profile whenever it comes into view, and says so if what is shown is only the saved copy. */
export function StaleProfileNotice(): ReactNode {
  const expired = useSession((session) => session.expired);
  const online = useOnline();
  const { mutate, error } = useMutation({ mutationFn: refreshSession });
  useFocusEffect(mutate);

  // Those two have notices of their own.
  if (!error || expired || !online) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message="We can't reach the server. You can still read your log and add dives."
      action={{ label: 'Retry', onPress: () => mutate() }}
    />
  );
}

export function UnconfirmedEmailNotice(): ReactNode {
  const { email, emailConfirmed } = useMe();
  const resend = useMutation({
    mutationFn: () => api.POST('/api/auth/send-confirmation'),
    networkMode: 'always',
    onSuccess: () => toast(`A link is on its way to ${email}.`),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });

  if (!email || emailConfirmed) return null;
  return (
    <Banner
      icon={Mail}
      title="Confirm your e-mail"
      message={`Open the link in our e-mail to ${email}.`}
      action={{ label: 'Send again', loading: resend.isPending, onPress: () => resend.mutate() }}
    />
  );
}
