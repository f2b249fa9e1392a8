import type { Invitation, InvitationKey } from '@scuba-social/core/operators';
import { useQuery } from '@tanstack/react-query';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { refreshSessionInBackground } from '../../../session/index.ts';
import { Button, EmptyState, isMissing, QueryView, Screen } from '../../../ui/index.ts';
import { useShopAction } from '../queries.ts';

function Offer({ invitation, body }: { invitation: Invitation; body: InvitationKey }): ReactNode {
  const navigator = useNavigator();
  const { operatorId, operatorName } = invitation;
  const accept = useShopAction(() => api.POST('/api/invitations/accept', { body }));
  const decline = useShopAction(() => api.POST('/api/invitations/decline', { body }));

  function showShop(): void {
    refreshSessionInBackground();
    navigator.navigate('Business', { operatorId });
  }

  return (
    <EmptyState
      title={`Join ${operatorName}?`}
      message="You will handle its bookings, check-ins, rentals and customer messages. The shop does not see your log."
    >
      <Button
        label="Join the team"
        variant="primary"
        loading={accept.isPending}
        onPress={() => accept.mutate(undefined, { onSuccess: showShop })}
      />
      <Button
        label="Decline"
        loading={decline.isPending}
        onPress={() => decline.mutate(undefined, { onSuccess: navigator.goBack })}
      />
    </EmptyState>
  );
}

export function StaffInvitationScreen(): ReactNode {
  const { id, token = '' } = useParams('StaffInvitation');
  const body = id ? { id } : { token };
  const query = useQuery({
    queryKey: ['invitation', body],
    queryFn: () => dataOf(api.POST('/api/invitations/read', { body })),
    gcTime: 0,
  });
  return (
    <Screen title="Staff invitation" width="narrow">
      {isMissing(query.error) ? (
        <EmptyState
          icon={MailX}
          title="This invitation no longer works"
          message="It has expired or been used, or the link is incomplete. Ask the shop for a new one."
        />
      ) : (
        <QueryView query={query}>{(invitation) => <Offer invitation={invitation} body={body} />}</QueryView>
      )}
    </Screen>
  );
}
