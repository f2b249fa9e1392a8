import {
  KIND_NAMES,
  NOTIFICATION_GROUPS,
  NOTIFICATION_KINDS,
  type NotificationKind,
} from '@scuba-social/core/notifications';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { $api, api } from '../../api/index.ts';
import { useMe } from '../../session/index.ts';
import { errorMessage, ListGroup, QueryView, Screen, Section, SwitchRow, Text, toast } from '../../ui/index.ts';
import { PushNotice } from './push-notice.tsx';

interface KindSwitchProps {
  kind: NotificationKind;
  on: boolean;
  onSaved: () => Promise<unknown>;
}

function KindSwitch({ kind, on, onSaved }: KindSwitchProps): ReactNode {
  const change = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `notification-kind-${kind}` },
    mutationFn: (wanted: boolean) =>
      api.PUT('/api/notification-settings/{kind}', { params: { path: { kind } }, body: { on: wanted } }).then(onSaved),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
  const value = change.isPending ? change.variables : on;
  return <SwitchRow inset label={NOTIFICATION_KINDS[kind].label} value={value} onChange={change.mutate} />;
}

export function NotificationSettingsScreen(): ReactNode {
  const worksAtShop = useMe().operatorId !== null;
  const settings = $api.useQuery('get', '/api/notification-settings', {}, { meta: { offline: true } });
  const sections = NOTIFICATION_GROUPS.filter((group) => group !== 'Business' || worksAtShop)
    .map((group) => ({
      group,
      kinds: KIND_NAMES.filter(
        (kind) => NOTIFICATION_KINDS[kind].group === group && !NOTIFICATION_KINDS[kind].required,
      ),
    }))
    .filter(({ kinds }) => kinds.length > 0);
  return (
    <Screen title="Notification settings">
      <PushNotice />
      <Text color="muted">What you switch off is not sent at all: not to your inbox, and not to your phone.</Text>
      <QueryView query={settings}>
        {({ muted }) =>
          sections.map(({ group, kinds }) => (
            <Section key={group} title={group}>
              <ListGroup>
                {kinds.map((kind) => (
                  <KindSwitch key={kind} kind={kind} on={!muted.includes(kind)} onSaved={settings.refetch} />
                ))}
              </ListGroup>
            </Section>
          ))
        }
      </QueryView>
    </Screen>
  );
}
