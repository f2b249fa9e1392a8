import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@scuba-social/core/common';
import { type DepartureAudience, departureMessageSchema } from '@scuba-social/core/messages';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { $api, api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  counted,
  EmptyState,
  FormTextField,
  formatInstant,
  QueryView,
  Screen,
  toast,
  useSubmit,
} from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';

type SlotPath = { operatorId: string; slotId: string };

const people = ({ recipients }: DepartureAudience): string => counted(recipients.length, 'person', 'people');

function MessageForm({ path, audience }: { path: SlotPath; audience: DepartureAudience }): ReactNode {
  const navigator = useNavigator();
  const form = useForm({
    resolver: zodResolver(departureMessageSchema),
    defaultValues: { requestId: newId(), text: '' },
  });
  const release = useLeaveGuard(Boolean(form.formState.dirtyFields.text));
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const sent = await dataOf(
      api.POST('/api/operators/{operatorId}/slots/{slotId}/messages', { params: { path }, body }),
    );
    toast(`Sent to ${people(sent)}.`);
    release();
    navigator.goBack();
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        label="Message"
        hint={`To ${audience.recipients.map(({ name }) => name).join(', ')}. Each reply comes to the shop’s inbox alone.`}
        multiline
        numberOfLines={6}
      />
      {failure}
      <Button label={`Send to ${people(audience)}`} variant="primary" loading={busy} onPress={submit} />
    </>
  );
}

export function DepartureMessageScreen(): ReactNode {
  const path = useParams('DepartureMessage');
  const query = $api.useQuery(
    'get',
    '/api/operators/{operatorId}/slots/{slotId}/messages/audience',
    { params: { path } },
    { meta: { live: ['bookings'] }, staleTime: 0 },
  );
  const { data } = query;
  return (
    <ShopGate operatorId={path.operatorId} title="Message everyone">
      {({ timeZone }) => (
        <Screen
          title="Message everyone"
          subtitle={data && `${data.title} · ${formatInstant(data.startAt, 'dateTime', timeZone)}`}
        >
          <QueryView query={query}>
            {(audience) => (
              <>
                {audience.unreachable.length > 0 && (
                  <Banner tone="warning" title="Tell these people yourself" message={audience.unreachable.join(', ')} />
                )}
                {audience.recipients.length > 0 ? (
                  <MessageForm path={path} audience={audience} />
                ) : (
                  <EmptyState
                    icon={Users}
                    title="Nobody to message"
                    message="Nobody on this departure booked with an account."
                  />
                )}
              </>
            )}
          </QueryView>
        </Screen>
      )}
    </ShopGate>
  );
}
