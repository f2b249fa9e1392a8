import { zodResolver } from '@hookform/resolvers/zod';
import { accountDeletionSchema } from '@scuba-social/core/accounts';
import { useMutation } from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../../account/index.ts';
import { $api, api } from '../../../api/index.ts';
import { endSession, useMe } from '../../../session/index.ts';
import {
  Banner,
  Button,
  Column,
  confirm,
  errorMessage,
  FormTextField,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  SkeletonRows,
  toast,
  useSubmit,
} from '../../../ui/index.ts';
import { useMemberships } from '../../business/index.ts';
import { PASSWORD_FIELD } from '../sign-in/field-presets.ts';
import { sendPhoneCode } from '../sign-in/requests.ts';
import { DownloadDataRow } from './download-data-row.tsx';

const CODE_FIELD = { label: 'Code from the text', inputMode: 'numeric', autoComplete: 'one-time-code' } as const;

const LAST_QUESTION = {
  title: 'Delete your account for good?',
  message: 'Nobody can bring it back.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  destructive: true,
};

function Consequences(): ReactNode {
  const shop = useMemberships().data?.memberships.find(({ role }) => role === 'owner');
  return (
    <ListGroup>
      <ListRow
        icon={Trash}
        title="Your content is erased"
        subtitle="Your profile, dives, photos, posts, conversations, reports, reviews and certifications leave the server and this device."
      />
      <ListRow
        icon={Landmark}
        title="Money records stay with the operator"
        subtitle="Shops keep your bookings, payments and signed waivers, under your name. Upcoming bookings are not cancelled or refunded, so cancel them first."
      />
      <ListRow
        icon={MapPin}
        title="Listed sites stay in the guide"
        subtitle="Approved sites and corrections do not carry your name."
      />
      {shop && (
        <ListRow
          icon={Store}
          title={`${shop.name} closes`}
          subtitle="Its page and offerings go. Its money records are kept. Pay out its balance first: you cannot afterwards, and what is left in its marketing wallet is not refunded."
        />
      )}
    </ListGroup>
  );
}

function CodeButton({ phone }: { phone: string }): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendPhoneCode(phone),
    onSuccess: () => toast(`A code is on its way to ${phone}.`),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
  return <Button label="Text me a code" loading={isPending} onPress={() => mutate()} />;
}

function DeletionForm(): ReactNode {
  const account = useAccount();
  const { email, phone } = useMe();
  const form = useForm({ resolver: zodResolver(accountDeletionSchema), defaultValues: { secret: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    if (!(await confirm(LAST_QUESTION))) return;
    await api.POST('/api/me/deletion', { body });
    await Promise.all([account.erase(), endSession()]);
    toast('Your account is deleted.');
  });
  return (
    <Column gap="lg">
      {!email && phone && <CodeButton phone={phone} />}
      <FormTextField
        control={form.control}
        name="secret"
        {...(email ? PASSWORD_FIELD : CODE_FIELD)}
        onSubmitEditing={submit}
      />
      {failure}
      <Button label="Delete my account" variant="danger" loading={busy} onPress={submit} />
    </Column>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const query = $api.useQuery('get', '/api/me/deletion', {}, { staleTime: 0, meta: { live: ['bookings'] } });
  return (
    <Screen title="Delete account">
      <Section title="First, keep a copy">
        <ListGroup>
          <DownloadDataRow />
        </ListGroup>
      </Section>
      <Section title="What happens">
        <Consequences />
      </Section>
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {({ obstacles }) =>
          obstacles.length === 0 ? (
            <DeletionForm />
          ) : (
            obstacles.map((obstacle) => (
              <Banner key={obstacle} tone="warning" title="Before you can delete it" message={obstacle} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
