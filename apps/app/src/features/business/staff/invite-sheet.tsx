import { zodResolver } from '@hookform/resolvers/zod';
import { INVITATION_LIFE_DAYS, inviteInputSchema } from '@scuba-social/core/operators';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api, dataOf } from '../../../api/index.ts';
import { Banner, Button, FormTextField, Sheet, Text, TextField, toast, useSubmit } from '../../../ui/index.ts';
import { useRefreshShop } from '../queries.ts';

interface Sent {
  email: string;
  url: string;
  mailed: boolean;
}

function SentInvitation({ email, url, mailed }: Sent): ReactNode {
  const copy = async (): Promise<void> =>
    toast((await setStringAsync(url)) ? 'Link copied.' : 'Select the link to copy it.');
  return (
    <>
      <Banner
        tone={mailed ? 'success' : 'warning'}
        message={mailed ? `We have e-mailed ${email}.` : 'We could not send the e-mail. Pass this link on yourself.'}
      />
      <TextField
        label="Invitation link"
        hint={`Whoever opens it first can join, within ${INVITATION_LIFE_DAYS} days. It is shown only now.`}
        value={url}
        onChange={() => undefined}
        readOnly
        selectTextOnFocus
      />
      <Button label="Copy link" icon={Copy} onPress={copy} />
    </>
  );
}

export function InviteSheet({ operatorId, onClose }: { operatorId: string; onClose: () => void }): ReactNode {
  const refresh = useRefreshShop();
  const [sent, setSent] = useState<Sent | null>(null);
  const form = useForm({ resolver: zodResolver(inviteInputSchema), defaultValues: { email: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const request = api.POST('/api/operators/{operatorId}/invitations', { params: { path: { operatorId } }, body });
    setSent({ ...body, ...(await dataOf(request)) });
    void refresh();
  });
  return (
    <Sheet
      visible
      title="Invite to the staff"
      onClose={onClose}
      footer={
        <Button
          label={sent ? 'Done' : 'Send invitation'}
          variant="primary"
          loading={busy}
          onPress={sent ? onClose : submit}
        />
      }
    >
      {sent ? (
        <SentInvitation {...sent} />
      ) : (
        <>
          <FormTextField
            control={form.control}
            name="email"
            label="Their e-mail"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoFocus
            onSubmitEditing={submit}
          />
          <Text variant="small" color="muted">
            They need no account yet. You also get a link to send by chat.
          </Text>
          {failure}
        </>
      )}
    </Sheet>
  );
}
