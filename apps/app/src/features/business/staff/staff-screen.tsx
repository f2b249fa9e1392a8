import { MEMBER_ROLE_LABELS, type Member, type Operator } from '@scuba-social/core/operators';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { $api, api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { refreshSessionInBackground } from '../../../session/index.ts';
import {
  Button,
  confirm,
  formatInstant,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  Text,
} from '../../../ui/index.ts';
import { PersonAvatar } from '../../people/index.ts';
import { SHOP_QUERY, useShopAction } from '../queries.ts';
import { ShopGate } from '../shop-gate.tsx';
import { InviteSheet } from './invite-sheet.tsx';

function MemberRow({ shop, member }: { shop: Operator; member: Member }): ReactNode {
  const { id: userId, displayName, role, joinedAt } = member;
  const remove = useShopAction(async () => {
    const message = 'They lose access to bookings and customer messages at once.';
    if (
      !(await confirm({
        title: `Remove ${displayName}?`,
        message,
        confirmLabel: 'Remove from staff',
        destructive: true,
      }))
    )
      return;
    await api.DELETE('/api/operators/{operatorId}/members/{userId}', {
      params: { path: { operatorId: shop.id, userId } },
    });
  });
  return (
    <ListRow
      leading={<PersonAvatar person={member} size={44} />}
      title={displayName}
      subtitle={`${MEMBER_ROLE_LABELS[role]} since ${formatInstant(joinedAt, 'monthYear')}`}
      trailing={
        shop.role === 'owner' &&
        role === 'staff' && (
          <Button
            compact
            variant="dangerGhost"
            label="Remove"
            accessibilityLabel={`Remove ${displayName}`}
            onPress={() => remove.mutate()}
          />
        )
      }
    />
  );
}

function SentInvitations({ operatorId }: { operatorId: string }): ReactNode {
  const { data } = $api.useQuery(
    'get',
    '/api/operators/{operatorId}/invitations',
    { params: { path: { operatorId } } },
    SHOP_QUERY,
  );
  const withdraw = useShopAction((id: string) =>
    api.DELETE('/api/operators/{operatorId}/invitations/{id}', { params: { path: { operatorId, id } } }),
  );
  if (!data?.length) return null;
  return (
    <Section title="Invited">
      <ListGroup>
        {data.map(({ id, invitee, expiresAt }) => (
          <ListRow
            key={id}
            icon={Mail}
            title={invitee}
            subtitle={`Can answer until ${formatInstant(expiresAt, 'dayMonth')}`}
            trailing={
              <Button
                compact
                variant="ghost"
                label="Withdraw"
                accessibilityLabel={`Withdraw ${invitee}`}
                onPress={() => withdraw.mutate(id)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function LeaveButton({ shop }: { shop: Operator }): ReactNode {
  const { navigate } = useNavigator();
  const leave = useShopAction(async () => {
    const message = 'You would need a new invitation to come back.';
    if (!(await confirm({ title: `Leave ${shop.name}?`, message, confirmLabel: 'Leave', destructive: true }))) return;
    await api.DELETE('/api/me/memberships/{shopId}', { params: { path: { shopId: shop.id } } });
    refreshSessionInBackground();
    navigate('Profile');
  });
  return <Button variant="dangerGhost" label="Leave this shop" onPress={() => leave.mutate()} />;
}

function Team({ shop }: { shop: Operator }): ReactNode {
  const [inviting, setInviting] = useState(false);
  const operatorId = shop.id;
  const members = $api.useQuery(
    'get',
    '/api/operators/{operatorId}/members',
    { params: { path: { operatorId } } },
    SHOP_QUERY,
  );
  const isOwner = shop.role === 'owner';
  return (
    <Screen
      title="Staff"
      actions={
        isOwner && <Button compact label="Invite" icon={UserPlus} variant="primary" onPress={() => setInviting(true)} />
      }
    >
      <Text color="muted">
        Staff handle bookings, check-ins, rentals and customer messages. Only the owner sees revenue, payouts and
        marketing.
      </Text>
      <QueryView query={members}>
        {(team) => (
          <ListGroup>
            {team.map((member) => (
              <MemberRow key={member.id} shop={shop} member={member} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {isOwner ? <SentInvitations operatorId={operatorId} /> : <LeaveButton shop={shop} />}
      {inviting && <InviteSheet operatorId={operatorId} onClose={() => setInviting(false)} />}
    </Screen>
  );
}

export function StaffScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('Staff').operatorId} title="Staff">
      {(shop) => <Team shop={shop} />}
    </ShopGate>
  );
}
