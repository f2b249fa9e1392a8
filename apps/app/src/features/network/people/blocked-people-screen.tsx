import { PEOPLE_TOPIC, type Person } from '@scuba-social/core/people';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { $api } from '../../../api/index.ts';
import { Button, EmptyState, ListGroup, ListRow, QueryView, Screen } from '../../../ui/index.ts';
import { PersonAvatar } from '../../people/index.ts';
import { useFriendActions } from './use-friend-actions.ts';

function BlockedRow({ person }: { person: Person }): ReactNode {
  const { unblock, busy } = useFriendActions(person);
  return (
    <ListRow
      title={person.displayName}
      leading={<PersonAvatar person={person} size={40} />}
      trailing={
        <Button
          compact
          label="Unblock"
          accessibilityLabel={`Unblock ${person.displayName}`}
          loading={busy}
          onPress={unblock}
        />
      }
    />
  );
}

export function BlockedPeopleScreen(): ReactNode {
  const query = $api.useQuery('get', '/api/blocks', {}, { meta: { live: [PEOPLE_TOPIC] } });
  return (
    <Screen title="Blocked people">
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Ban}
              title="Nobody is blocked"
              message="You can block someone from their profile or from a post."
            />
          ) : (
            <ListGroup>
              {items.map((person) => (
                <BlockedRow key={person.id} person={person} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Screen>
  );
}
